import { SECRET, type World } from '../world';
import { hidden, own } from './kinds';

export function messagesCalls(world: World) {
  const { group, message, poll } = world;
  return {
    listMessages: hidden(group, { query: { limit: 5, around: 1 } }),
    listChanges: hidden(group, { query: { rev: 0, memberRev: 0 } }),
    listShared: hidden(group, { query: { kind: 'media', before: 9 } }),
    lookUpMessages: own({ body: { ids: [message.id] } }),
    search: own({
      query: { q: SECRET.slice(1), cursor: `9999999999999_${group.id}_1` },
    }),
    editMessage: hidden(message, { body: { text: 'Mine', mentions: [] } }),
    react: hidden(message, { body: { emoji: '👍' } }),
    vote: hidden(poll, { body: { options: [0] } }),
    endPoll: hidden(poll),
    pinMessage: hidden(poll),
    unpinMessage: hidden(message),
    listPins: hidden(group),
    listSavedMessages: own(),
    addToSaved: hidden(message),
    removeFromSaved: own({ params: { id: message.id } }),
    listReceipts: hidden(message),
    deleteMessage: hidden(message, { query: { for: 'everyone' } }),
  };
}
