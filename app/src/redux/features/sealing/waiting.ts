// How an item of the outbox waits for a sealed chat's key.
import type { Failure, FailureCode } from '../../../services/failure';
import type { SyncContext } from '../../context';
import { selectIsSealed } from './sealingSelectors';
import { keyRefused, sealSeen } from './sealingSlice';

const WAITS: readonly FailureCode[] = [
  'stale_key',
  'chat_not_sealed',
  'keys_locked',
  'keys_missing',
  'keys_changed',
  'not_let_in',
];

/** Takes note of a refusal. Answers whether the item keeps its clock, and goes out once there is a key. */
export function waitsForKey(
  { dispatch, getState }: SyncContext,
  chatId: string,
  { code }: Failure,
): boolean {
  if (code === 'chat_sealed' && !selectIsSealed(getState(), chatId)) {
    dispatch(sealSeen(chatId));
    return true;
  }
  if (code === 'stale_key' || code === 'chat_not_sealed') {
    dispatch(keyRefused(chatId));
  }
  return WAITS.includes(code);
}

/** Resolves after the time, when the signal aborts, or as soon as the chat's keys have changed. */
export async function waitOrNewKeys(
  context: SyncContext,
  chatId: string,
  ms: number,
  signal: AbortSignal,
): Promise<void> {
  const keysNow = () => {
    const { account, pins, keyrings } = context.getState().sealing;
    return [account.own?.identity, pins, keyrings[chatId]];
  };
  const before = keysNow();
  const changed = new AbortController();
  const wake = () => changed.abort();
  const unsubscribe = context.subscribe(() => {
    if (keysNow().some((part, at) => part !== before[at])) wake();
  });
  signal.addEventListener('abort', wake);
  if (!signal.aborted) await context.wait(ms, changed.signal);
  signal.removeEventListener('abort', wake);
  unsubscribe();
}
