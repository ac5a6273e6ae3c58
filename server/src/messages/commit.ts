import type { Message, MessageAck } from '@kith/protocol';
import type { Context } from '../platform/context';
import { type EventText, eventText } from '../platform/eventText';
import { Refusal, refusalFor } from '../platform/refusal';
import { commit, type Committed } from '../platform/transaction';
import { type Send, storeSends } from './store';

const FAULT_RETRY_SECONDS = 2;

/** An ack for each send of a batch, with the effects that are still to be carried out. */
export type Acked = Committed<EventText<MessageAck>[]>;

export const ackText = (
  send: Send,
  outcome: Message | Refusal,
): EventText<MessageAck> => eventText(ackOf(send, outcome));

function ackOf(send: Send, outcome: Message | Refusal): MessageAck {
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

/** Commits a batch, and answers an ack for each send, whatever went wrong. */
export async function commitSends(ctx: Context, sends: Send[]): Promise<Acked> {
  if (sends.length === 0) return { result: [], effects: [] };
  try {
    return await commit(ctx, async tx => {
      const outcomes = await storeSends(tx, sends);
      return outcomes.map((outcome, at) => ackText(sends[at] as Send, outcome));
    });
  } catch (err) {
    const refusal = refusalFor(err);
    if (sends.length === 1 || refusal.body.code !== 'internal') {
      ctx.log.error({ err }, 'Messages could not be stored');
      return refuseAll(sends, refusal);
    }
    // One bad message must fail no other.
    const singly = [];
    for (const send of sends) singly.push(await commitSends(ctx, [send]));
    return {
      result: singly.flatMap(one => one.result),
      effects: singly.flatMap(one => one.effects),
    };
  }
}

export const refuseAll = (sends: Send[], refusal: Refusal): Acked => ({
  result: sends.map(send => ackText(send, refusal)),
  effects: [],
});
