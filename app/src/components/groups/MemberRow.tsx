import type { Chat, Member } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LockOpen from 'lucide-react-native/icons/lock-open';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../hooks/circle/useBlocking';
import { useShownName } from '../../hooks/circle/useShownName';
import { useMemberActions } from '../../hooks/groups/useMemberActions';
import { toastError } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { useSealing } from '../../hooks/sealing/useSealing';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { type Action, ActionSheet } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { Tag } from '../ui/Badge';
import { Row } from '../ui/Row';

export function MemberRow({
  chat,
  member,
  outsider,
}: {
  chat: Chat;
  member: Member;
  /** Of a sealed group, who has no key to it. */
  outsider: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, avatarUrl } = member;
  const me = useAppSelector(selectUserId) === userId;
  const name = useShownName(userId, member);
  const { toggleAdmin, remove } = useMemberActions(chat.id, member, name);
  const block = useBlockAction(userId, name);
  const act = useSealing();
  const [choosing, setChoosing] = useState(false);

  const admin = member.role === 'admin';
  const managed = chat.role === 'admin' && !me;
  const role: Action = {
    title: t(admin ? 'groups.demote' : 'groups.promote'),
    icon: Crown,
    tint: 'amber',
    onPress: toggleAdmin,
  };
  const removal = {
    title: t('groups.remove.action'),
    icon: UserMinus,
    destructive: true,
    onPress: remove,
  };
  const admission: Action | false = outsider && {
    title: t('sealing.strip.letIn'),
    icon: LockOpen,
    tint: 'green',
    onPress: () => act(all => all.letIn(chat.id, [userId])).catch(toastError),
  };
  const profile: Action = {
    title: t('groups.viewProfile'),
    icon: User,
    tint: 'blue',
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
          outsider ? (
            <Tag color="amber" title={t('sealing.outsider')} />
          ) : member.invited ? (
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
            me
              ? [role]
              : [
                  profile,
                  managed && admission,
                  managed && role,
                  managed && removal,
                  block,
                ]
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
