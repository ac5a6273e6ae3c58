// Each vote is stored and answered at once, but those that come together share
// one event. Otherwise a hundred voters would cost ten thousand.
import { parseMessageId } from '@kith/protocol';
import { lockChats } from '../chats/lock';
import { oneMessageView } from '../chats/messageView';
import type { Context } from '../platform/context';
import { transact, type Transaction } from '../platform/transaction';
import { announceRevision } from './revision';

/** A poll is announced once it has been quiet this long, or has waited the longest. */
const QUIET_MS = 500;
const LONGEST_MS = 3000;

interface Waiting {
  /** The revs that votes took. */
  revs: Set<number>;
  quiet: NodeJS.Timeout;
  longest: NodeJS.Timeout;
}

async function announceVotes(
  tx: Transaction,
  messageId: string,
  revs: Set<number>,
): Promise<void> {
  const { chatId, seq } = parseMessageId(messageId);
  const chat = (await lockChats(tx, [chatId])).get(chatId);
  const row = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where('chat_id', '=', chatId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  // A later change has an event of its own, and a device that finds a gap before it catches up.
  if (!chat || !row || !revs.has(row.rev)) return;
  let fromRev = row.rev;
  while (revs.has(fromRev)) fromRev--;
  await announceRevision(tx, chat, await oneMessageView(tx.db, row), fromRev);
}

export function announceVotesTogether(ctx: Context): void {
  const polls = new Map<string, Waiting>();

  async function flush(messageId: string): Promise<void> {
    const { revs, quiet, longest } = polls.get(messageId) as Waiting;
    polls.delete(messageId);
    clearTimeout(quiet);
    clearTimeout(longest);
    await transact(ctx, tx => announceVotes(tx, messageId, revs)).catch(
      (err: unknown) => ctx.log.error({ err }, 'Votes could not be announced'),
    );
  }

  ctx.effects.on('voted', ({ messageId, rev }) => {
    const after = (ms: number) => setTimeout(() => void flush(messageId), ms);
    const waiting = polls.get(messageId);
    clearTimeout(waiting?.quiet);
    polls.set(messageId, {
      revs: (waiting?.revs ?? new Set<number>()).add(rev),
      quiet: after(QUIET_MS),
      longest: waiting?.longest ?? after(LONGEST_MS),
    });
  });
  ctx.onClose(() => Promise.all([...polls.keys()].map(flush)));
}
