// What a user can do about sealed chats. Import it where it is needed: it brings the cryptography.
import { routes } from '@kith/protocol';
import * as crypto from '../../../crypto';
import { FailureError, reportIfFault } from '../../../services/failure';
import type { SyncContext } from '../../context';
import type { LiveSession } from '../../liveSession';
import type { AppThunk } from '../../thunk';
import { changeReaders } from './membership';
import { holdKeys, makeKeys, requireOwnKeys } from './ownKeys';
import type { Sealer } from './sealer';
import { selectIdentities, selectStanding } from './sealingSelectors';
import { ownKeysFetched, pinned } from './sealingSlice';
import { withNewcomers } from './trust';

const act =
  <T>(
    job: (
      context: SyncContext,
      sealer: Sealer,
      live: LiveSession,
    ) => Promise<T>,
  ): AppThunk<Promise<T>> =>
  async (_dispatch, _getState, { live }) => {
    if (!live) throw new FailureError('unauthorized');
    return job(live.context, await live.sealing.sealer(), live);
  };

export const sealChat = (chatId: string): AppThunk<Promise<void>> =>
  act(async (_, sealer, live) => {
    await sealer.keyrings.seal(chatId);
    await live.summaries.refresh(chatId).catch(reportIfFault);
  });

/** For an admin: gives the key to members who came in by a way that no roster shows, such as an invitation. */
export const letIn = (
  chatId: string,
  userIds: string[],
): AppThunk<Promise<void>> =>
  act(async (context, sealer) => {
    await changeReaders(context, sealer, chatId, trust =>
      withNewcomers(trust, userIds),
    );
    await sealer.keyrings.keyForSending(chatId);
  });

/** Takes `identity`, which the user was shown, for someone's present keys. `verified` if they compared its safety number. */
export const acceptKeys = (
  userId: string,
  identity: string,
  { verified = false } = {},
): AppThunk<Promise<void>> =>
  act(async (context, sealer) => {
    const { dispatch, getState } = context;
    const known = selectIdentities(getState(), userId);
    const identities = known[0] === identity ? known : [identity, ...known];
    dispatch(pinned({ [userId]: { identities, verified } }));
    await context.save();
    const chatIds = Object.keys(getState().sealing.keyrings).filter(id =>
      selectStanding(getState(), id)?.readerIds.includes(userId),
    );
    // So that they need not wait for the next message. What stands in the way shows in that chat.
    await Promise.all(
      chatIds.map(id => sealer.keyrings.rotate(id).catch(reportIfFault)),
    );
  });

/** For someone's keys as the server has them now. */
export const safetyNumberWith = (
  userId: string,
): AppThunk<Promise<{ identity: string; groups: string[] }>> =>
  act(async context => {
    const own = {
      userId: context.userId,
      identity: requireOwnKeys(context).identity,
    };
    const { people } = await context.http.call(routes.lookUpKeys, {
      body: { ids: [userId] },
    });
    const identity = people[0]?.identity;
    if (!identity) throw new FailureError('keys_missing', [userId]);
    return {
      identity,
      groups: await crypto.safetyDigits(own, { userId, identity }),
    };
  });

export const makeRecoveryCode = (): AppThunk<Promise<string>> =>
  crypto.newRecoveryCode;

/** Call it once the user has kept the code. It takes the place of any earlier one. */
export const saveRecoveryCode = (code: string): AppThunk<Promise<void>> =>
  act(async context => {
    const { identity } = requireOwnKeys(context);
    const key = (await crypto.recoveryKeyOf(code)) as string;
    const keys = Object.values(context.getState().sealing.keys);
    const body = {
      identity,
      backup: await crypto.sealBackup(key, context.userId, keys),
    };
    context.dispatch(
      ownKeysFetched(await context.http.call(routes.updateOwnKeys, { body })),
    );
  });

export const unlockWithCode = (typed: string): AppThunk<Promise<void>> =>
  act(async (context, _, live) => {
    const key = await crypto.recoveryKeyOf(typed);
    if (!key) throw new FailureError('recovery_mistyped');
    const { backup } = await context.http.call(routes.getOwnKeys);
    const keys = await crypto
      .openBackup(key, context.userId, backup ?? '')
      .catch(() => {
        throw new FailureError('recovery_wrong');
      });
    await holdKeys(context, keys);
    await live.sealing.keysChanged();
  });

/** Makes new keys. Other devices are locked, and other people must accept them. */
export const replaceKeys = (): AppThunk<Promise<void>> =>
  act(async (context, _, live) => {
    const { identity } = await context.http.call(routes.getOwnKeys);
    await makeKeys(context, identity);
    await live.sealing.keysChanged();
  });
