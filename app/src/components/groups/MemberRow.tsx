import type { Chat, Member } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../hooks/chats/useBlockAction';
import { useShownName } from '../../hooks/circle/useShownName';
import { useMemberActions } from '../../hooks/groups/useMemberActions';
import { useAppSelector } from '../../hooks/redux';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { ActionSheet } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Badge';
import { Row } from '../ui/Row';

export function MemberRow({
  chat,
  member,
}: {
  chat: Chat;
  member: Member;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, avatarUrl } = member;
  const me = useAppSelector(selectUserId) === userId;
  const name = useShownName(userId, member);
  const { toggleAdmin, remove } = useMemberActions(chat.id, member, name);
  const block = useBlockAction(userId, name);
  const [choosing, setChoosing] = useState(false);

  const admin = member.role === 'admin';
  const managed = chat.role === 'admin' && !me;
  const role = {
    title: t(admin ? 'groups.demote' : 'groups.promote'),
    icon: Crown,
    onPress: toggleAdmin,
  };
  const removal = {
    title: t('groups.remove.action'),
    icon: UserMinus,
    destructive: true,
    onPress: remove,
  };
  const profile = {
    title: t('groups.viewProfile'),
    icon: User,
    onPress: () => navigation.navigate('Person', { userId }),
  };
  const openMenu = me && !admin ? undefined : () => setChoosing(true);

  return (
    <>
      <Row
        leading={
          <Avatar
            id={userId}
            name={name}
            url={chat.request ? null : avatarUrl}
            size={32}
          />
        }
        title={me ? t('common.you') : name}
        trailing={
          member.invited ? (
            <Tag color="quiet" title={t('groups.invited')} />
          ) : (
            admin && <Tag title={t('groups.admin')} />
          )
        }
        onPress={openMenu}
        onLongPress={openMenu}
      />
      {choosing && (
        <ActionSheet
          title={name}
          actions={
            me ? [role] : [profile, managed && role, managed && removal, block]
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
