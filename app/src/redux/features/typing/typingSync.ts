import { RATES, type ServerEvent } from '@kith/protocol';
import type { SyncContext } from '../../context';
import type { Link } from '../connection/link';
import { typingStarted, typingStopped } from './typingSlice';

type Typist = ServerEvent<'typing'>;

/** A little slower than the server allows. */
const NOTIFY_EVERY_MS = RATES.typing.seconds * 1000 + 1000;
const SHOWN_FOR_MS = 2 * NOTIFY_EVERY_MS;

const keyOf = ({ chatId, userId }: Typist) => `${chatId} ${userId}`;

export class TypingSync {
  private readonly resting = new Set<string>();
  /** Each typist's latest event. */
  private readonly latest = new Map<string, Typist>();

  constructor(
    private readonly context: SyncContext,
    private readonly link: Link,
  ) {}

  async notify(chatId: string): Promise<void> {
    if (this.resting.has(chatId) || !this.link.isOpen) return;
    this.link.emit('typing', { chatId });
    this.resting.add(chatId);
    await this.context.wait(NOTIFY_EVERY_MS);
    this.resting.delete(chatId);
  }

  async receive(typist: Typist): Promise<void> {
    const key = keyOf(typist);
    if (!this.latest.has(key)) this.context.dispatch(typingStarted(typist));
    this.latest.set(key, typist);
    await this.context.wait(SHOWN_FOR_MS);
    if (this.latest.get(key) === typist) this.stop(typist);
  }

  stop(typist: Typist): void {
    if (this.latest.delete(keyOf(typist))) {
      this.context.dispatch(typingStopped(typist));
    }
  }
}
