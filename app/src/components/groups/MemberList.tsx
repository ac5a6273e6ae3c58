import type { Chat } from '@kith/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useReaders } from '../../hooks/sealing/useReaders';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { inListOrder } from '../../utils/chats/memberOrder';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { AdminRows } from './AdminRows';
import { MemberRow } from './MemberRow';

const AT_FIRST = 6;

/** The first few members, and a row that shows them all. */
export function MemberList({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const myId = useAppSelector(selectUserId);
  const query = groupsApi.useListMembersQuery({ params: { id: chat.id } });
  const [unfolded, setUnfolded] = useState(false);
  const readers = useReaders(chat.id, query.currentData?.members);
  const members = inListOrder(readers.members, myId);
  // The row that shows the rest would take the place of a single one.
  const folded = !unfolded && members.length > AT_FIRST + 1;
  return (
    <Section title={t('groups.members')}>
      {chat.role === 'admin' && <AdminRows chat={chat} />}
      <Loaded query={query}>{() => null}</Loaded>
      {(folded ? members.slice(0, AT_FIRST) : members).map(member => (
        <MemberRow
          key={member.id}
          chat={chat}
          member={member}
          outsider={readers.isOutsider(member.id)}
        />
      ))}
      {folded && (
        <Row
          icon={ChevronDown}
          color="pink"
          title={t('groups.showAll', { size: members.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Section>
  );
}
