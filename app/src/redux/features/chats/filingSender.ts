import { routes } from '@kith/protocol';
import {
  isFault,
  isRetryable,
  MAX_ATTEMPTS,
  toFailure,
} from '../../../services/failure';
import { backoffMs, inBackground } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import { type Filing, unsentFilings } from './filing';
import type { SummarySync } from './summarySync';

/** Tells the server what the user has archived or marked unread, whenever it can be reached. */
export function sendFilings(
  context: SyncContext,
  summaries: SummarySync,
): void {
  const { dispatch, getState, http, signal } = context;
  let sending = false;
  let faults = 0;

  function next(): [string, Filing] | undefined {
    const state = getState();
    if (signal.aborted || state.connection.status !== 'online') {
      return undefined;
    }
    return Object.entries(unsentFilings.select(state))[0];
  }

  /** Answers false if it must be tried again. */
  async function send(id: string, body: Filing): Promise<boolean> {
    try {
      const chat = await http.call(routes.updateChatSettings, {
        params: { id },
        body,
      });
      if (id in getState().chats.byId) summaries.accept([chat]);
    } catch (error) {
      const failure = toFailure(error);
      if (isFault(failure)) faults++;
      if (isRetryable(failure) && faults < MAX_ATTEMPTS) return false;
    }
    faults = 0;
    const { [id]: latest, ...others } = unsentFilings.select(getState());
    if (latest === body) dispatch(unsentFilings.set(others));
    return true;
  }

  async function sendAll(): Promise<void> {
    sending = true;
    for (let failures = 0, filing; (filing = next());) {
      if (!(await send(...filing))) await context.wait(backoffMs(failures++));
    }
    sending = false;
  }

  context.onEnd(
    context.subscribe(() => {
      if (!sending && next()) inBackground(sendAll());
    }),
  );
}
