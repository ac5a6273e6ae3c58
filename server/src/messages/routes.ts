import { parseMessageId, routes } from '@kith/protocol';
import { visibleAmong } from '../access/chats';
import { messageViews } from '../chats/messageView';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { deleteForEveryone, editMessage, react } from './changes';
import { hideMessage } from './hiding';
import { listChanges, listMessages, listShared } from './history';
import { acceptReceipts, listReceipts } from './receipts';
import { acceptSends } from './sending';
import { relayTyping } from './typing';

export async function registerMessages({ ctx, handle }: Api): Promise<void> {
  await acceptSends(ctx);
  acceptReceipts(ctx);
  relayTyping(ctx);

  handle(routes.listMessages, ({ userId, params, query }) =>
    listMessages(ctx.db, userId, params.id, query),
  );

  handle(routes.listChanges, ({ userId, params, query }) =>
    listChanges(ctx.db, userId, params.id, query),
  );

  handle(routes.listShared, ({ userId, params, query }) =>
    listShared(ctx.db, userId, params.id, query),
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

  handle(routes.deleteMessage, ({ userId, params, query }) => {
    const remove = query.for === 'everyone' ? deleteForEveryone : hideMessage;
    return transact(ctx, tx => remove(tx, userId, params.id));
  });
}
