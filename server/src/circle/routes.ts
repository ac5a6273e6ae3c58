import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { listBlocked, unblock } from './blocks';
import {
  previewConnectCode,
  redeemConnectCode,
  showConnectCode,
} from './connectCodes';
import { listContacts, matchContacts, updateContact } from './contacts';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';
import { addNumber, listWaitingNumbers, removeWaitingNumber } from './numbers';
import { removeContact, restoreContact } from './removal';
import {
  acceptConnection,
  askToConnect,
  declineConnection,
  listConnections,
} from './requests';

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

  handle(routes.removeContact, ({ userId, params }) =>
    transact(ctx, tx => removeContact(tx, userId, params.userId)),
  );

  handle(routes.restoreContact, ({ userId, params }) =>
    transact(ctx, tx => restoreContact(tx, userId, params.userId)),
  );

  handle(routes.getConnections, ({ userId }) => listConnections(ctx, userId));

  handle(routes.askToConnect, ({ userId, params }) =>
    transact(ctx, tx => askToConnect(tx, userId, params.userId)),
  );

  handle(routes.acceptConnection, ({ userId, params }) =>
    transact(ctx, async tx => {
      const accepted = await acceptConnection(tx, userId, params.userId);
      if (!accepted) throw new Refusal('not_found');
    }),
  );

  handle(routes.declineConnection, ({ userId, params }) =>
    transact(ctx, tx => declineConnection(tx, userId, params.userId)),
  );

  handle(routes.showConnectCode, ({ userId }) =>
    transact(ctx, tx => showConnectCode(tx, userId)),
  );

  handle(routes.previewConnectCode, ({ userId, body }) =>
    previewConnectCode(ctx, userId, body.code),
  );

  handle(routes.redeemConnectCode, ({ userId, body }) =>
    redeemConnectCode(ctx, userId, body.code),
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
