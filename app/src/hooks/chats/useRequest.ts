import type { Chat } from '@kith/protocol';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { useBlocking } from '../circle/useBlocking';
import { useShownName } from '../circle/useShownName';
import { confirm, succeeds } from '../prompts';

interface Request {
  /** Its sender, or whoever added the user to the group. */
  name: string | null;
  accepting: boolean;
  /** Null once its sender has deleted their account. */
  accept: (() => void) | null;
  remove(): void;
  block: (() => void) | null;
}

export function useRequest({ id, peer, addedBy }: Chat): Request {
  const { t } = useTranslation();
  const fromId = peer?.id ?? addedBy;
  const name = useShownName(fromId, peer);
  const [acceptRequest, { isLoading }] = groupsApi.useAcceptRequestMutation();
  const [deleteRequest] = groupsApi.useDeleteRequestMutation();
  const blocking = useBlocking();
  const call = { params: { id } };

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('chats.requests.deleteTitle'),
      text: t(
        peer ? 'chats.requests.deleteDirect' : 'chats.requests.deleteGroup',
      ),
      action: t('common.delete'),
      destructive: true,
    });
    if (sure) await succeeds(deleteRequest(call));
  }

  async function block(userId: string): Promise<void> {
    if (await blocking.block(userId, name)) await succeeds(deleteRequest(call));
  }

  return {
    name: fromId && name,
    accepting: isLoading,
    accept: peer?.deleted ? null : () => succeeds(acceptRequest(call)),
    remove,
    block: fromId ? () => block(fromId) : null,
  };
}
