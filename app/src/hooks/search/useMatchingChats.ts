import { matchesTerms, searchTerms } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import { selectChatsByActivity } from '../../redux/features/chats/chatSelectors';
import { useNameOf } from '../circle/useShownName';
import { useAppSelector } from '../redux';

const SHOWN = 6;

/** The latest chats whose shown titles hold the query. */
export function useMatchingChats(query: string): string[] {
  const nameOf = useNameOf();
  const terms = searchTerms(query);
  return useAppSelector(state => {
    if (terms.length === 0) return [];
    return selectChatsByActivity(state)
      .filter(
        ({ peer, title, request }) =>
          !request &&
          matchesTerms({ text: peer ? nameOf(peer.id, peer) : title }, terms),
      )
      .slice(0, SHOWN)
      .map(chat => chat.id);
  }, shallowEqual);
}
