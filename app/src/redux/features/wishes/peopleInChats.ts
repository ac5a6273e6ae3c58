import type { Person } from '@kith/protocol';
import type { AppThunk } from '../../thunk';
import { selectChat } from '../chats/chatSelectors';
import { groupsApi } from '../groups/groupsApi';
import { selectUserId } from '../session/sessionSelectors';

/** Everyone else in these chats, or null if a group's members cannot be fetched. */
export const peopleInChats =
  (chatIds: string[]): AppThunk<Promise<Person[] | null>> =>
  async (dispatch, getState) => {
    const people = new Map<string, Person>();
    for (const id of chatIds) {
      const peer = selectChat(getState(), id)?.peer;
      const members = peer
        ? [peer]
        : (
            await dispatch(
              groupsApi.endpoints.listMembers.initiate(
                { params: { id } },
                { subscribe: false, forceRefetch: true },
              ),
            )
          ).data?.members;
      if (!members) return null;
      for (const member of members) people.set(member.id, member);
    }
    people.delete(selectUserId(getState()) ?? '');
    return [...people.values()];
  };
