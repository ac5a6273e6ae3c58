import { parseMessageId, routes } from '@kith/protocol';
import { visibleAmong } from '../access/chats';
import { messageViews } from '../chats/messageView';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { deleteForEveryone, editMessage, hideMessage, react } from './changes';
import { expireOnTime } from './expiry';
import { listChanges, listMessages } from './history';
import { listPins, setPinned } from './pins';
import { endPoll, vote } from './polls';
import { acceptReceipts, listReceipts } from './receipts';
import { addToSaved, listSavedMessages, removeFromSaved } from './saved';
import { changeSealed } from './sealed';
import { acceptSends } from './sending';
import { listPictures, listShared } from './shared';
import { relayTyping } from './typing';
import { announceVotesTogether } from './voteAnnouncer';

export async function registerMessages({ ctx, handle }: Api): Promise<void> {
  await acceptSends(ctx);
  acceptReceipts(ctx);
  relayTyping(ctx);
  expireOnTime(ctx);
  announceVotesTogether(ctx);

  handle(routes.listMessages, ({ userId, params, query }) =>
    listMessages(ctx.db, userId, params.id, query),
  );

  handle(routes.listChanges, ({ userId, params, query }) =>
    listChanges(ctx.db, userId, params.id, query),
  );

  handle(routes.listShared, ({ userId, params, query }) =>
    listShared(ctx.db, userId, params.id, query),
  );

  handle(routes.listPictures, ({ userId, params }) =>
    listPictures(ctx.db, userId, params.id),
  );

  handle(routes.lookUpMessages, async ({ userId, body }) => {
    const keys = body.ids.map(parseMessageId);
    const rows = await visibleAmong(ctx.db, userId, keys);
    return { messages: await messageViews(ctx.db, rows) };
  });

  handle(routes.listReceipts, async ({ userId, params }) => ({
    receipts: await listReceipts(ctx.db, userId, params.id),
  }));

  handle(routes.editMessage, ({ userId, params, body }) =>
    transact(ctx, tx => editMessage(tx, userId, params.id, body)),
  );

  handle(routes.react, ({ userId, params, body }) =>
    transact(ctx, tx => react(tx, userId, params.id, body.emoji)),
  );

  handle(routes.vote, ({ userId, params, body }) =>
    transact(ctx, tx => vote(tx, userId, params.id, body.options)),
  );

  handle(routes.endPoll, ({ userId, params }) =>
    transact(ctx, tx => endPoll(tx, userId, params.id)),
  );

  handle(routes.changeSealed, ({ userId, params, body }) =>
    transact(ctx, tx => changeSealed(tx, userId, params.id, body)),
  );

  handle(routes.pinMessage, ({ userId, params }) =>
    transact(ctx, tx => setPinned(tx, userId, params.id, true)),
  );

  handle(routes.unpinMessage, ({ userId, params }) =>
    transact(ctx, tx => setPinned(tx, userId, params.id, false)),
  );

  handle(routes.listPins, async ({ userId, params }) => ({
    messages: await listPins(ctx.db, userId, params.id),
  }));

  handle(routes.addToSaved, ({ userId, params }) =>
    transact(ctx, tx => addToSaved(tx, userId, params.id)),
  );

  handle(routes.removeFromSaved, ({ userId, params }) =>
    transact(ctx, tx => removeFromSaved(tx, userId, params.id)),
  );

  handle(routes.listSavedMessages, async ({ userId }) => ({
    messages: await listSavedMessages(ctx.db, userId),
  }));

  handle(routes.deleteMessage, ({ userId, params, query }) => {
    const remove = query.for === 'everyone' ? deleteForEveryone : hideMessage;
    return transact(ctx, tx => remove(tx, userId, params.id));
  });
}
