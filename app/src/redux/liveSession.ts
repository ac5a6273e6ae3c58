import type { Message, MessageAck } from '@kith/protocol';
import { inBackground } from '../services/scheduling';
import type { Tokens } from '../services/tokens';
import type { SyncContext } from './context';
import { joiningHeard, sessionStarted } from './events';
import { sendFilings } from './features/chats/filingSender';
import { Marks } from './features/chats/marks';
import type { LiveBatch } from './features/chats/summaryRules';
import { SummarySync } from './features/chats/summarySync';
import { AccountSync } from './features/connection/accountSync';
import { Link } from './features/connection/link';
import { Expiry } from './features/messages/expiry';
import { HistorySync } from './features/messages/historySync';
import { historyChanged } from './features/messages/messagesSlice';
import { RecentBatches } from './features/messages/recentBatches';
import { OutboxSender } from './features/outbox/outboxSender';
import { removeItems } from './features/outbox/removeItems';
import { PeopleSync } from './features/people/peopleSync';
import { Sealing } from './features/sealing/sealing';
import { TypingSync } from './features/typing/typingSync';

/** All that runs while a user is signed in. */
export interface LiveSession {
  context: SyncContext;
  sealing: Sealing;
  link: Link;
  account: AccountSync;
  summaries: SummarySync;
  histories: HistorySync;
  expiry: Expiry;
  people: PeopleSync;
  typing: TypingSync;
}

const hasChanged = ({ editedAt, deleted, reactions }: Message) =>
  Boolean(editedAt || deleted || reactions.length);

/** Builds the parts and routes each of the server's events to them. */
export function startLiveSession(
  plain: SyncContext,
  tokens: Tokens,
): LiveSession {
  const sealing = new Sealing(plain, chatId => summaries.refresh(chatId));
  const context = { ...plain, http: sealing.http };
  const { dispatch, getState, platform, userId } = context;

  /** However one's own message arrives, it has left the outbox. */
  function removeEchoed(messages: Message[]) {
    const own = messages.filter(({ senderId }) => senderId === userId);
    removeItems(
      context,
      platform,
      own.flatMap(({ clientId }) => clientId ?? []),
    );
  }

  const link = new Link(context, tokens);
  const recent = new RecentBatches();
  const histories = new HistorySync(context, recent, removeEchoed);
  const summaries: SummarySync = new SummarySync(context, recent, histories);
  const outbox = new OutboxSender(context, link, summaries, sealing);
  const marks = new Marks(context, link);
  const people = new PeopleSync(context);
  const typing = new TypingSync(context, link);
  const expiry = new Expiry(context);
  sendFilings(context, summaries);
  const parts = { link, expiry, summaries, histories, marks, people, sealing };
  const account = new AccountSync(context, parts);

  function receiveBatch(batch: LiveBatch) {
    summaries.receiveBatch(batch);
    if (!getState().chats.byId[batch.chatId]) inBackground(account.sync());
  }

  function receiveSent({ message }: MessageAck & { status: 'sent' }) {
    const { chatId, rev } = message;
    const messages = [message];
    // A repeated ack can hold a message that has changed since it was stored.
    if (hasChanged(message)) inBackground(summaries.refresh(chatId));
    else {
      const batch = { chatId, messages, fromRev: rev - 1, rev };
      receiveBatch({ ...batch, kind: 'new' });
      // Its bubble stays, also while the messages before it are still missing.
      if (rev > (getState().messages.byChat[chatId]?.rev ?? rev)) {
        dispatch(historyChanged({ chatId, messages, insert: true }));
      }
    }
    removeEchoed(messages);
  }

  /** What opens only after its connection has closed is left to the next sync. */
  function whenOpened(
    chatId: string,
    messages: Message[],
    receive: () => void,
  ) {
    const { signal } = link;
    sealing.receive(chatId, messages, () => signal.aborted || receive());
  }

  // A socket takes two round trips to open, in which the chats can be brought up to date.
  link.on('returned', () => inBackground(account.sync()));
  link.on('opened', () => {
    // They may be of a past that the server has lost since.
    recent.clear();
    account.connected();
    outbox.pump();
  });
  link.on('message.ack', ack =>
    ack.status === 'sent'
      ? whenOpened(ack.message.chatId, [ack.message], () => receiveSent(ack))
      : outbox.receiveAck(ack),
  );
  link.on('message.new', batch =>
    whenOpened(batch.chatId, batch.messages, () => {
      receiveBatch({ ...batch, kind: 'new' });
      removeEchoed(batch.messages);
      for (const { chatId, senderId } of batch.messages) {
        typing.stop({ chatId, userId: senderId });
      }
    }),
  );
  link.on('message.changed', batch =>
    whenOpened(batch.chatId, batch.messages, () =>
      receiveBatch({ ...batch, kind: 'changed' }),
    ),
  );
  link.on('read.update', ticks => summaries.receiveTicks(ticks));
  link.on('read.own', mark => summaries.receiveOwnMark(mark));
  link.on('member.changed', () => inBackground(account.sync()));
  link.on('account.changed', change => account.changed(change));
  link.on('heartbeat', state => account.compare(state));
  link.on('session.started', session => dispatch(sessionStarted(session)));
  link.on('joining', step => dispatch(joiningHeard(step)));
  link.on('typing', typist => void typing.receive(typist));
  link.start();

  return {
    context,
    sealing,
    link,
    expiry,
    account,
    summaries,
    histories,
    people,
    typing,
  };
}
