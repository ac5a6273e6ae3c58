import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContacts } from '../../hooks/circle/useContacts';
import {
  searchContacts,
  type NamedContact,
} from '../../redux/features/circle/circleSelectors';
import { space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { ChoiceRow } from '../ui/ChoiceRow';
import { List } from '../ui/List';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Empty } from '../ui/Empty';

interface Props {
  /** Given the user ids that are ticked after a tap, or else the one that was tapped. */
  onChange(userIds: string[]): void;
  /** User ids. Given, it makes the rows check circles. */
  chosen?: readonly string[];
  /** User ids to leave out, such as a group's members. */
  except?: readonly string[];
  /** Rows above the people, such as "New group". */
  header?: ReactElement;
}

/** A searchable list of the Circle, less the blocked. Archived people show only when searched for or chosen. */
export function ContactPicker({
  onChange,
  chosen,
  except,
  header,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = useContacts();
  const [text, setText] = useState('');
  const searching = text.trim() !== '';
  const ticked = useMemo(() => new Set(chosen), [chosen]);
  const shown = useMemo(() => {
    const left = new Set(except);
    return searchContacts(query.currentData ?? [], text).filter(
      ({ userId, blocked, archived }) =>
        !left.has(userId) &&
        (ticked.has(userId) || (!blocked && (searching || !archived))),
    );
  }, [query.currentData, text, searching, except, ticked]);

  function renderItem({ item }: { item: NamedContact }) {
    const row = {
      title: item.name,
      leading: (
        <Avatar
          id={item.userId}
          name={item.name}
          url={item.avatarUrl}
          size={48}
        />
      ),
      onPress: () =>
        onChange(
          ticked.has(item.userId)
            ? [...ticked].filter(id => id !== item.userId)
            : [...ticked, item.userId],
        ),
    };
    if (!chosen) return <Row {...row} />;
    return (
      <ChoiceRow {...row} role="checkbox" checked={ticked.has(item.userId)} />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchBox
          label={t('circle.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <Loaded query={query}>
        {() => (
          <List
            data={shown}
            renderItem={renderItem}
            keyExtractor={contact => contact.userId}
            ListHeaderComponent={searching ? null : header}
            ListEmptyComponent={
              <Empty
                icon={Users}
                title={t(searching ? 'circle.noMatch' : 'circle.noOneToPick')}
                text={t(
                  query.currentData?.length
                    ? 'circle.noOneToPickText'
                    : 'circle.emptyText',
                )}
              />
            }
          />
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
