import {
  choiceOf,
  choiceProblem,
  mayClosePoll,
  type Message,
  type Poll,
} from '@kith/protocol';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import {
  acceptByActing,
  lockTarget,
  revise,
  rewriteProblem,
  storeRevision,
  type Target,
} from './revision';

function pollIn({ message: { poll, deleted } }: Target): Poll {
  if (!poll) throw new Refusal(deleted ? 'message_unavailable' : 'not_a_poll');
  return poll;
}

export async function vote(
  tx: Transaction,
  userId: string,
  messageId: string,
  options: number[],
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const poll = pollIn(target);
  // A vote whose answer was lost may come again, even after the poll has closed.
  if (choiceOf(poll, userId).join() === options.join()) return target.message;
  const problem =
    rewriteProblem(target) ??
    (poll.closed ? 'poll_closed' : choiceProblem(poll, options));
  if (problem) throw new Refusal(problem);

  const key = {
    chat_id: target.row.chat_id,
    seq: target.row.seq,
    user_id: userId,
  };
  await tx.db
    .deleteFrom('votes')
    .where(eb => eb.and(key))
    .execute();
  if (options.length > 0) {
    await tx.db
      .insertInto('votes')
      .values({ ...key, choice: JSON.stringify(options) })
      .execute();
  }
  const message = await storeRevision(tx, target, {});
  tx.afterCommit({ kind: 'voted', messageId: message.id, rev: message.rev });
  await acceptByActing(tx, target);
  return message;
}

export async function endPoll(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { closed } = pollIn(target);
  if (!mayClosePoll(target.message, userId, target.member)) {
    throw new Refusal('cannot_close');
  }
  if (closed) return target.message;
  const problem = rewriteProblem(target);
  if (problem) throw new Refusal(problem);
  return revise(tx, target, { closed_at: tx.now() });
}
