import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useReaders } from '../../hooks/sealing/useReaders';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { inListOrder } from '../../utils/chats/memberOrder';
import { InviteRow } from '../invitations/InviteRow';
import { Badge } from '../ui/Badge';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { MemberRow } from './MemberRow';

function AdminRows({
  chat: { id: chatId, applicantCount: count },
}: {
  chat: Chat;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInvite = useServerHasLevel(2);
  return (
    <>
      <Row
        chevron
        icon={UserPlus}
        tint="pink"
        title={t('groups.addMembers')}
        onPress={() => navigation.navigate('AddMembers', { chatId })}
      />
      {canInvite && <InviteRow chatId={chatId} />}
      <Row
        chevron
        icon={Link}
        tint="blue"
        title={t('groups.invite.title')}
        note={count > 0 && t('chats.row.applicants', { count })}
        trailing={<Badge count={count} />}
        onPress={() => navigation.navigate('InviteLink', { chatId })}
      />
    </>
  );
}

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
