import { mayMention, mentionsAmong, routes } from '@kith/protocol';
import type { SyncContext } from '../../context';
import { peopleLookedUp, selectPerson } from '../people/peopleSlice';
import type { SealedContent } from './content';
import { selectStanding } from './sealingSelectors';

/** Finds the names that are typed out, as the server does for a text that it can read. */
export async function withMentions(
  { getState, dispatch, http }: SyncContext,
  chatId: string,
  content: SealedContent,
): Promise<SealedContent> {
  const chat = getState().chats.byId[chatId] ?? { type: 'group' };
  const text = content.text ?? '';
  if (content.forwarded || !mayMention(chat, text)) {
    return { ...content, mentions: undefined };
  }
  const readerIds = selectStanding(getState(), chatId)?.readerIds ?? [];
  const ids = readerIds.filter(id => !selectPerson(getState(), id));
  if (ids.length > 0) {
    const { people } = await http.call(routes.lookUpPeople, { body: { ids } });
    dispatch(peopleLookedUp({ ids, people }));
  }
  const readers = readerIds.map(id => ({
    id,
    name: selectPerson(getState(), id)?.displayName ?? '',
  }));
  const mentions = mentionsAmong(readers, text, content.mentions);
  return { ...content, mentions: mentions.length > 0 ? mentions : undefined };
}
