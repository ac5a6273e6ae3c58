import type { Message, MessageAck } from '@kith/protocol';
import type { Context } from '../platform/context';
import type { Realtime } from '../platform/realtime';
import { Refusal, refusalFor } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { type Send, storeSends } from './store';

const FAULT_RETRY_SECONDS = 2;

export interface Committed {
  acks: MessageAck[];
  /** Held back, so that those of all batches go out in order, whichever thread stored them. */
  events: Parameters<Realtime['emit']>[];
}

export function ackOf(send: Send, outcome: Message | Refusal): MessageAck {
  const { clientId } = send.payload;
  if (!(outcome instanceof Refusal)) {
    return { clientId, status: 'sent', message: outcome };
  }
  const error = outcome.body;
  if (outcome.status !== 429 && outcome.status < 500) {
    return { clientId, status: 'failed', error };
  }
  const retryAfter = error.retryAfter ?? FAULT_RETRY_SECONDS;
  return { clientId, status: 'retry', retryAfter, error };
}

async function commit(ctx: Context, sends: Send[]): Promise<MessageAck[]> {
  if (sends.length === 0) return [];
  try {
    const outcomes = await transact(ctx, tx => storeSends(tx, sends));
    return outcomes.map((outcome, at) => ackOf(sends[at] as Send, outcome));
  } catch (err) {
    const refusal = refusalFor(err);
    if (sends.length > 1 && refusal.body.code === 'internal') {
      // One bad message must fail no other.
      const acks = [];
      for (const send of sends) acks.push(...(await commit(ctx, [send])));
      return acks;
    }
    ctx.log.error({ err }, 'Messages could not be stored');
    return sends.map(send => ackOf(send, refusal));
  }
}

/** Commits a batch, and answers an ack for each send, whatever went wrong. */
export async function commitSends(
  ctx: Context,
  sends: Send[],
): Promise<Committed> {
  const events: Committed['events'] = [];
  const realtime = Object.create(ctx.realtime) as Realtime;
  realtime.emit = (...event) => void events.push(event);
  return { acks: await commit({ ...ctx, realtime }, sends), events };
}
