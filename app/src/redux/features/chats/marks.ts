import { messageIdOf, type Chat } from '@kith/protocol';
import type { SyncContext } from '../../context';
import type { Link } from '../connection/link';
import { selectBlockedIds } from '../session/sessionSelectors';

/** Marks that rise within this time go out as one. */
const GATHER_MS = 150;

/** Tells the server what this device has received and what its user has read. */
export class Marks {
  private readonly sent = new Map<string, number>();
  private gathering = false;

  constructor(
    private readonly context: SyncContext,
    private readonly link: Link,
  ) {
    let seen = context.getState().chats;
    context.onEnd(
      context.subscribe(() => {
        const { chats } = context.getState();
        if (chats !== seen) void this.sendSoon();
        seen = chats;
      }),
    );
  }

  /** Chats whose delivered mark the server has not shown yet. */
  unconfirmed(): Chat[] {
    const { userId, getState } = this.context;
    return Object.values(getState().chats.byId).filter(
      chat =>
        !chat.request &&
        this.mayRise(chat) &&
        chat.lastSeq > Math.max(chat.lastDeliveredSeq, chat.lastReadSeq) &&
        (chat.unreadCount > 0 ||
          (chat.lastMessage && chat.lastMessage.senderId !== userId)),
    );
  }

  /** Whether the server has yet to show some mark. */
  inDoubt(): boolean {
    return this.unconfirmed().length + this.unconfirmedReads().length > 0;
  }

  /** Any mark may have been lost until the server shows it. */
  resend(): void {
    this.sent.clear();
    void this.sendSoon();
  }

  private async sendSoon() {
    if (this.gathering) return;
    this.gathering = true;
    await this.context.wait(GATHER_MS);
    this.gathering = false;
    const { connection, chats } = this.context.getState();
    // Until the sync has answered, the server's seqs may name other messages.
    if (!this.link.isOpen || connection.status !== 'online') return;
    const { reading } = chats;
    for (const [chatId, seq] of this.unconfirmedReads()) {
      if (!this.rises(`read ${chatId}`, seq)) continue;
      const lastReadMessageId = messageIdOf(chatId, seq);
      this.link.emit('read', { chatId, lastReadMessageId });
    }
    for (const { id: chatId, lastSeq: seq } of this.unconfirmed()) {
      // Reading a message says that it was delivered.
      if (seq > (reading[chatId] ?? 0) && this.rises(chatId, seq)) {
        this.link.emit('delivered', { chatId, seq });
      }
    }
  }

  private unconfirmedReads() {
    const { reading, byId } = this.context.getState().chats;
    return Object.entries(reading).filter(([id]) => this.mayRise(byId[id]));
  }

  /** The server holds marks still while the user blocks the other person. */
  private mayRise(chat: Chat | undefined) {
    const blockedIds = selectBlockedIds(this.context.getState());
    return chat && !(chat.peer && blockedIds.includes(chat.peer.id));
  }

  private rises(mark: string, seq: number) {
    if (seq <= (this.sent.get(mark) ?? 0)) return false;
    this.sent.set(mark, seq);
    return true;
  }
}
