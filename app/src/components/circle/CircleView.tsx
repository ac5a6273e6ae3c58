import type { ContactGroup } from '@kith/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  searchContacts,
  type NamedContact,
} from '../../redux/features/circle/circleSelectors';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { SearchBox } from '../ui/SearchBox';
import { BookAccessCard } from './BookAccessCard';
import { ContactList } from './ContactList';
import { GroupChips } from './GroupChips';
import { GroupMenu, GroupPeopleSheet } from './GroupSheets';

interface Props {
  contacts: NamedContact[];
  groups: ContactGroup[];
  groupId: string | undefined;
  onGroup(id: string | undefined): void;
}

/** The Circle's people who are not archived, narrowed by a group and by search. */
export function CircleView({
  contacts,
  groups,
  groupId,
  onGroup,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  const [sheet, setSheet] = useState<'menu' | 'people' | null>(null);
  const group = groups.find(({ id }) => id === groupId);
  const shown = useMemo(
    () =>
      searchContacts(contacts, text).filter(
        ({ archived, groupIds }) =>
          !archived && (!group || groupIds.includes(group.id)),
      ),
    [contacts, text, group],
  );
  const GroupSheet = sheet === 'menu' ? GroupMenu : GroupPeopleSheet;

  function empty() {
    if (text.trim()) return <Empty icon={Users} title={t('circle.noMatch')} />;
    if (!group) {
      return (
        <Empty
          icon={Users}
          title={t('circle.allArchived')}
          text={t('circle.archivedText')}
        />
      );
    }
    const action = {
      title: t('circle.choosePeople'),
      onPress: () => setSheet('people'),
    };
    return (
      <Empty icon={Users} title={t('circle.emptyGroup')} action={action} />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('circle.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <GroupChips groups={groups} activeId={group?.id} onChoose={onGroup} />
      {group && (
        <Button
          kind="link"
          small
          icon={Pencil}
          title={t('circle.editGroup')}
          style={styles.edit}
          onPress={() => setSheet('menu')}
        />
      )}
      <ContactList
        contacts={shown}
        groups={groups}
        header={<BookAccessCard />}
        empty={empty()}
      />
      {group && sheet && (
        <GroupSheet
          group={group}
          contacts={contacts}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  edit: { alignSelf: 'flex-end', marginHorizontal: space.sm },
});
