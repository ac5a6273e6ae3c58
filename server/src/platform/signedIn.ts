// A call may wait long for its body or its turn, and its sign-in may end meanwhile.
// So it is checked when its work starts, and again in each of its transactions.
import { AsyncLocalStorage } from 'node:async_hooks';
import { pipeline, type Readable, Transform } from 'node:stream';
import { idQuery } from './database/builtOnce';
import type { Db } from './database/tables';
import type { Caller } from './realtime';
import { Refusal } from './refusal';

const acting = new AsyncLocalStorage<Caller | undefined>();

const liveSession = (db: Db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select('sessions.user_id')
    .where('sessions.id', '=', sessionId)
    .where('sessions.ended_at', 'is', null)
    .where('users.deletion_requested_at', 'is', null);
const findSession = idQuery(liveSession);
const lockSession = idQuery((db, id) =>
  liveSession(db, id).forUpdate('sessions'),
);

/** Refuses a sign-in that has ended. With `lock`, it cannot end before this transaction does. */
export async function requireSignIn(
  db: Db,
  sessionId: string,
  { lock = false } = {},
): Promise<Caller> {
  const [session] = await (lock ? lockSession : findSession)(db, sessionId);
  if (!session) throw new Refusal('unauthorized');
  return { userId: session.user_id, sessionId };
}

/** Does a call's work, for its caller if it has one. */
export async function actFor<T>(
  db: Db,
  caller: Caller | undefined,
  job: () => Promise<T>,
): Promise<T> {
  if (caller) await requireSignIn(db, caller.sessionId);
  return acting.run(caller, job);
}

/** For work that a call sets off, and that must go on after its sign-in has ended. */
export const actForNoOne = <T>(job: () => T): T => acting.run(undefined, job);

/** Starts a transaction: the caller whom it is for, if any, stays signed in until it ends. */
export async function holdSignIn(db: Db): Promise<void> {
  const caller = acting.getStore();
  if (caller) await requireSignIn(db, caller.sessionId, { lock: true });
}

/** For an answer that is made as it is read. It breaks off when the sign-in ends. */
export function whileSignedIn(
  db: Db,
  sessionId: string,
  answer: Readable,
): Readable {
  const checked = new Transform({
    transform(chunk, _, done) {
      requireSignIn(db, sessionId).then(() => done(null, chunk), done);
    },
  });
  // An error reaches whoever reads the result.
  return pipeline(answer, checked, () => {});
}
