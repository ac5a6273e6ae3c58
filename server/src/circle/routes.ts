import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { block, listBlocked, unblock } from './blocks';
import { listContacts, matchContacts, updateContact } from './contacts';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';

export function registerCircle({ ctx, handle }: Api): void {
  handle(routes.matchContacts, ({ userId, body }) =>
    transact(ctx, work => matchContacts(work, userId, body.hashes)),
  );

  handle(routes.getCircle, async ({ userId }) => ({
    contacts: await listContacts(ctx.db, userId),
    groups: await listGroups(ctx.db, userId),
  }));

  handle(routes.updateContact, ({ userId, params, body }) =>
    transact(ctx, work => updateContact(work, userId, params.userId, body)),
  );

  handle(routes.createContactGroup, ({ userId, body }) =>
    transact(ctx, work => createGroup(work, userId, body.name)),
  );

  handle(routes.updateContactGroup, ({ userId, params, body }) =>
    transact(ctx, work => updateGroup(work, userId, params.id, body)),
  );

  handle(routes.deleteContactGroup, ({ userId, params }) =>
    transact(ctx, work => deleteGroup(work, userId, params.id)),
  );

  handle(routes.listBlocks, async ({ userId }) => ({
    people: await listBlocked(ctx.db, userId),
  }));

  handle(routes.block, ({ userId, params }) =>
    transact(ctx, work => block(work, userId, params.userId)),
  );

  handle(routes.unblock, ({ userId, params }) =>
    transact(ctx, work => unblock(work, userId, params.userId)),
  );
}
