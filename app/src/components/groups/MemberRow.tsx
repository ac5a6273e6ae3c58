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
import { IconButton } from '../ui/IconButton';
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
  const [menuFor, setMenuFor] = useState<string | null>(null);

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
  const labelOf = (action: string): string =>
    t('groups.actionFor', { action, name });
  const openMenu = me && !admin ? undefined : () => setMenuFor(userId);

  return (
    <>
      <Row
        leading={
          <Avatar name={name} url={chat.request ? null : avatarUrl} size={44} />
        }
        title={me ? t('common.you') : name}
        note={admin && managed && t('groups.admin')}
        trailing={
          admin && !managed && <Tag icon={Crown} title={t('groups.admin')} />
        }
        onPress={openMenu}
        onLongPress={openMenu}
        actions={
          managed && (
            <>
              <IconButton
                icon={Crown}
                size={18}
                color={admin ? 'pink' : 'quiet'}
                filled={admin}
                label={labelOf(role.title)}
                onPress={toggleAdmin}
              />
              <IconButton
                icon={UserMinus}
                size={18}
                color="red"
                label={labelOf(removal.title)}
                onPress={remove}
              />
            </>
          )
        }
      />
      {menuFor === userId && (
        <ActionSheet
          title={name}
          actions={
            me ? [role] : [profile, managed && role, managed && removal, block]
          }
          onClose={() => setMenuFor(null)}
        />
      )}
    </>
  );
}
