import type { Chat } from '@kith/protocol';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { confirm, succeeds } from '../prompts';
import { useAppSelector } from '../redux';

/** Asks first. Resolves to whether the user has left. */
export function useLeaveGroup(): (chat: Chat) => Promise<boolean> {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId) ?? '';
  const [remove] = groupsApi.useRemoveMemberMutation();
  return async ({ id, title, role, memberCount }) =>
    (await confirm({
      title: t('groups.leave.title', { title }),
      text: t(
        role === 'admin' && memberCount > 1
          ? 'groups.leave.adminText'
          : 'groups.leave.text',
      ),
      action: t('groups.leave.confirm'),
      destructive: true,
    })) && succeeds(remove({ params: { id, userId } }));
}
