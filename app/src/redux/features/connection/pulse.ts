import { LIMITS, type HeldState } from '@kith/protocol';
import type { Socket } from '../../../services/socket';
import type { SyncContext } from '../../context';

const IN_USE_SECONDS = 10;
/** In the background, and once five minutes have passed with nothing but heartbeats. */
const IDLE_SECONDS = LIMITS.silentSeconds;
const IDLE_AFTER_BEATS = 30;
/** A heartbeat this late is asked for, as each must be from a server of release 0.1. */
const LATE_MS = 2000;
const ANSWER_MS = 8000;

/** Has the server send one socket its heartbeats, and ends the connection if it falls silent. */
export class Pulse {
  /** Heard from since it was last checked. */
  answers = true;
  private quietBeats = 0;
  private askedSeconds = 0;
  private timer = new AbortController();

  constructor(
    private readonly context: SyncContext,
    private readonly socket: Socket,
    private readonly connection: AbortController,
  ) {
    connection.signal.addEventListener('abort', () => this.timer.abort());
    this.lookAgainIn(this.seconds * 1000);
  }

  /** Asks for a heartbeat now, unless the same question is on its way. */
  check(held?: HeldState): void {
    if (!this.answers && !held && this.askedSeconds === this.seconds) return;
    // A comparison may wait behind all the devices of a server that has just started.
    const ms = held ? LIMITS.requestTimeoutMs : ANSWER_MS;
    if (this.answers) this.lookAgainIn(ms);
    this.answers = false;
    this.askedSeconds = this.seconds;
    this.socket.emit('heartbeat', { everySeconds: this.askedSeconds, held });
  }

  hear(event: string): void {
    this.answers = true;
    if (event !== 'heartbeat') return this.stir();
    this.quietBeats++;
    if (this.seconds !== this.askedSeconds) this.check();
    else this.lookAgainIn(this.askedSeconds * 1000 + LATE_MS);
  }

  /** The link is in use. If it was idle, it is checked at once. */
  stir(): void {
    const wasIdle = this.quietBeats >= IDLE_AFTER_BEATS;
    this.quietBeats = 0;
    if (wasIdle) this.check();
  }

  private get seconds(): number {
    const inUse =
      this.context.platform.foreground.now() &&
      this.quietBeats < IDLE_AFTER_BEATS;
    return inUse ? IN_USE_SECONDS : IDLE_SECONDS;
  }

  private lookAgainIn(ms: number) {
    this.timer.abort();
    const { signal } = (this.timer = new AbortController());
    void this.context.wait(ms, signal).then(() => {
      if (signal.aborted || this.connection.signal.aborted) return;
      if (this.answers) this.check();
      else this.connection.abort();
    });
  }
}
