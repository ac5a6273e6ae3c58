import type { Member } from '@kith/protocol';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { confirm, succeeds } from '../prompts';

/** What an admin can do to a member. */
export function useMemberActions(
  chatId: string,
  member: Member,
  name: string,
): { toggleAdmin(): void; remove(): void } {
  const { t } = useTranslation();
  const [setRole] = groupsApi.useSetRoleMutation();
  const [removeMember] = groupsApi.useRemoveMemberMutation();
  const params = { id: chatId, userId: member.id };
  const role = member.role === 'admin' ? 'member' : 'admin';
  return {
    async toggleAdmin() {
      const sure =
        role === 'member' ||
        (await confirm({
          title: t('groups.promoteTitle', { name }),
          text: t('groups.promoteText'),
          action: t('groups.promote'),
        }));
      if (sure) await succeeds(setRole({ params, body: { role } }));
    },
    async remove() {
      const sure = await confirm({
        title: t('groups.remove.title', { name }),
        text: t('groups.remove.text'),
        action: t('groups.remove.confirm'),
        destructive: true,
      });
      if (sure) await succeeds(removeMember({ params }));
    },
  };
}
