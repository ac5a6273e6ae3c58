import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { InviteRow } from '../invitations/InviteRow';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';

export function AdminRows({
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
