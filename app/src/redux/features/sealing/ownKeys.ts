import { type OwnKeys, routes } from '@kith/protocol';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import * as crypto from '../../../crypto';
import { FailureError, reportIfFault } from '../../../services/failure';
import type { SyncContext } from '../../context';
import { selectOwnKeys, selectTrust } from './sealingSelectors';
import { keysHeld, ownKeysFetched, trustReceived } from './sealingSlice';
import { merged, type Trust } from './trust';

/** Another device may write the vault between our reading and our writing. */
const VAULT_TRIES = 3;

const NO_TRUST: Trust = { pins: {}, chats: {}, choices: {} };

export function requireOwnKeys({ getState }: SyncContext): crypto.AccountKeys {
  const keys = selectOwnKeys(getState());
  if (!keys) throw new FailureError('keys_locked');
  return keys;
}

/** Keys are on the device before the server hears of them, so that it never names keys that no one has. */
export async function holdKeys(
  context: SyncContext,
  keys: crypto.AccountKeys[],
): Promise<void> {
  context.dispatch(keysHeld(keys));
  await context.save();
}

export async function makeKeys(
  context: SyncContext,
  replaces: string | null,
): Promise<crypto.AccountKeys> {
  const keys = await crypto.newAccountKeys(replaces);
  await holdKeys(context, [keys]);
  return keys;
}

/** The keys that this device would have the server name, if any. */
async function keysToPublish(
  context: SyncContext,
  own: OwnKeys,
): Promise<crypto.AccountKeys | undefined> {
  const held = Object.values(context.getState().sealing.keys);
  const successorOf = (identity: string | null) =>
    held.findLast(keys => keys.replaces === identity);
  // A restore can bring back keys that the user has replaced, or none.
  let newest =
    held.find(keys => keys.identity === own.identity) ??
    successorOf(own.identity);
  if (!own.identity) newest ??= held.at(-1);
  for (let next; newest && (next = successorOf(newest.identity));) {
    newest = next;
  }
  if (newest) return newest;
  // Keys that are lost, and that nothing was ever sealed for, are replaced without a question.
  const unused = !own.inUse && !own.backup && own.otherHolders === 0;
  return !own.identity || unused ? makeKeys(context, own.identity) : undefined;
}

async function syncVault(
  context: SyncContext,
  keys: crypto.AccountKeys,
  own: OwnKeys,
): Promise<void> {
  const { dispatch, getState, http } = context;
  for (
    let tries = 0;
    tries < VAULT_TRIES && own.identity === keys.identity;
    tries++
  ) {
    // One that does not open is written anew.
    const opened =
      own.vault &&
      (await crypto.decryptVault(keys, own.vault).catch(reportIfFault));
    const vault = (opened || NO_TRUST) as Trust;
    dispatch(trustReceived(vault));
    const trust = merged(selectTrust(getState()), vault);
    if (copyWithStructuralSharing(vault, trust) === vault) return;
    const box = await crypto.encryptVault(keys, trust);
    const body = { identity: keys.identity, vault: { box, rev: own.vaultRev } };
    own = await http.call(routes.updateOwnKeys, { body });
    if (own.vault === box) return;
  }
}

/** Brings the device and the server in line: makes keys if there are none, and shares what the account trusts. */
export async function reconcileKeys(
  context: SyncContext,
  own: OwnKeys,
): Promise<void> {
  const wanted = await keysToPublish(context, own);
  if (wanted && (wanted.identity !== own.identity || !own.held)) {
    const body = { identity: wanted.identity, replaces: own.identity };
    own = await context.http.call(routes.registerKeys, { body });
  }
  // No answer brings back keys that the user has replaced.
  const isHeld = (own.identity ?? '') in context.getState().sealing.keys;
  const { identity } = isHeld && wanted ? wanted : own;
  context.dispatch(ownKeysFetched({ ...own, identity }));
  const keys = selectOwnKeys(context.getState());
  if (keys) await syncVault(context, keys, own);
}
