import type { MuteSpan } from '@kith/protocol';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { succeeds } from '../prompts';

export function useChatSettings(
  id: string,
): (body: { pinned?: boolean; mute?: MuteSpan }) => Promise<boolean> {
  const [update] = groupsApi.useUpdateChatSettingsMutation();
  return body => succeeds(update({ params: { id }, body }));
}
