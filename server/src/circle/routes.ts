import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { listBlocked, unblock } from './blocks';
import { listContacts, matchContacts, updateContact } from './contacts';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';
import { addNumber, listWaitingNumbers, removeWaitingNumber } from './numbers';

export function registerCircle({ ctx, handle }: Api): void {
  handle(routes.matchContacts, ({ userId, body }) =>
    transact(ctx, tx => matchContacts(tx, userId, body.hashes)),
  );

  handle(routes.getCircle, async ({ userId }) => ({
    contacts: await listContacts(ctx.db, userId),
    groups: await listGroups(ctx.db, userId),
    waiting: await listWaitingNumbers(ctx.db, userId),
  }));

  handle(routes.addNumber, async ({ userId, body }) => ({
    contact: await transact(ctx, tx => addNumber(tx, userId, body)),
  }));

  handle(routes.removeWaitingNumber, ({ userId, params }) =>
    transact(ctx, tx => removeWaitingNumber(tx, userId, params.id)),
  );

  handle(routes.updateContact, ({ userId, params, body }) =>
    transact(ctx, tx => updateContact(tx, userId, params.userId, body)),
  );

  handle(routes.createContactGroup, ({ userId, body }) =>
    transact(ctx, tx => createGroup(tx, userId, body.name)),
  );

  handle(routes.updateContactGroup, ({ userId, params, body }) =>
    transact(ctx, tx => updateGroup(tx, userId, params.id, body)),
  );

  handle(routes.deleteContactGroup, ({ userId, params }) =>
    transact(ctx, tx => deleteGroup(tx, userId, params.id)),
  );

  handle(routes.listBlocks, async ({ userId }) => ({
    people: await listBlocked(ctx.db, userId),
  }));

  handle(routes.unblock, ({ userId, params }) =>
    transact(ctx, tx => unblock(tx, userId, params.userId)),
  );
}
