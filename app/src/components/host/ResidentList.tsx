import { foldText, normaliseDigits, type Resident } from '@kith/protocol';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBytes, formatCalendarDate } from '../../i18n/format';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { space } from '../../theme';
import { formatPhone } from '../../utils/formatPhone';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Badge';
import { columns } from '../ui/Column';
import { Empty } from '../ui/Empty';
import { List } from '../ui/List';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { ResidentSheet } from './ResidentSheet';

function matching(people: Resident[], typed: string): Resident[] {
  const [letters, digits] = [foldText(typed.trim()), normaliseDigits(typed)];
  return people.filter(
    ({ displayName, phone }) =>
      foldText(displayName ?? '').includes(letters) ||
      (digits !== '' && phone.includes(digits)),
  );
}

export function ResidentList(): ReactElement {
  const { t } = useTranslation();
  const query = hostApi.useListResidentsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const chosen = query.data?.people.find(({ id }) => id === chosenId);

  function rowOf({ item }: { item: Resident }): ReactElement {
    const { id, displayName, lastSeenOn, host, suspended } = item;
    const phone = formatPhone(item.phone);
    const seen = lastSeenOn
      ? t('host.people.seen', { date: formatCalendarDate(lastSeenOn) })
      : t('host.people.signedOut');
    return (
      <Row
        leading={<Avatar id={id} name={displayName} size={48} />}
        title={displayName ?? phone}
        note={`${phone}\n${seen} · ${formatBytes(item.storedBytes)}`}
        trailing={
          suspended ? (
            <Tag color="red" title={t('host.people.suspended')} />
          ) : (
            host && <Tag title={t('host.title')} />
          )
        }
        onPress={() => setChosenId(id)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('host.people.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <Loaded query={query}>
        {({ people }) => (
          <List
            data={matching(people, typed)}
            keyExtractor={person => person.id}
            renderItem={rowOf}
            contentContainerStyle={columns.rows}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <Empty icon={SearchX} title={t('host.people.none')} />
            }
          />
        )}
      </Loaded>
      {chosen && (
        <ResidentSheet person={chosen} onClose={() => setChosenId(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...columns.rows,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
