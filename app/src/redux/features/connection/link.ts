import {
  LIMITS,
  routes,
  type ServerEvent,
  type ServerEvents,
} from '@kith/protocol';
import { reportIfFault } from '../../../services/failure';
import { backoffMs, inBackground } from '../../../services/scheduling';
import type { Socket } from '../../../services/socket';
import type { Tokens } from '../../../services/tokens';
import type { SyncContext } from '../../context';
import { connectionChanged, foregroundChanged } from './connectionSlice';

const HEARTBEAT_MS = 10_000;
/** In the background, and once five minutes have passed with nothing but heartbeats. */
const IDLE_HEARTBEAT_MS = 45_000;
const IDLE_AFTER_BEATS = 30;
const ANSWER_MS = 8000;
/** A longer silence means that the app was not running, or had no connection. */
const AWAY_MS = 60_000;

type LinkEvents = { [K in keyof ServerEvents]: ServerEvent<K> } & {
  opened: undefined;
  /** The user is back after a while away, and the socket has yet to open or answer. */
  returned: undefined;
};

/** Keeps one socket open: reconnects with backoff, and distrusts a silent one. */
export class Link {
  private readonly listeners = new Map<string, ((payload: never) => void)[]>();
  private socket: Socket | null = null;
  private attempt = new AbortController();
  private sleep = new AbortController();
  private failures = 0;
  private quietBeats = 0;
  private heard = false;
  private heardAt = -Infinity;

  constructor(
    private readonly context: SyncContext,
    private readonly tokens: Tokens,
  ) {}

  get isOpen(): boolean {
    return this.socket !== null;
  }

  /** Open, and heard from since it was last checked. */
  get answers(): boolean {
    return this.isOpen && this.heard;
  }

  /** Aborts when the present connection closes. */
  get signal(): AbortSignal {
    return this.attempt.signal;
  }

  on<K extends keyof LinkEvents>(
    event: K,
    listener: (payload: LinkEvents[K]) => void,
  ): void {
    this.listeners.set(event, [...(this.listeners.get(event) ?? []), listener]);
  }

  /** Lost if the socket is closed: whatever matters is sent until it is confirmed. */
  readonly emit: Socket['emit'] = (event, payload) => {
    this.socket?.emit(event, payload);
    if (event !== 'heartbeat') this.stir();
  };

  start(): void {
    const { platform, dispatch, onEnd } = this.context;
    dispatch(foregroundChanged(platform.foreground.now()));
    onEnd(
      platform.foreground.watch(foreground => {
        dispatch(foregroundChanged(foreground));
        if (foreground) this.comeBack();
      }),
    );
    onEnd(
      platform.online.watch(online =>
        online ? this.comeBack() : this.attempt.abort(),
      ),
    );
    onEnd(() => {
      this.attempt.abort();
      this.wake();
    });
    void this.stayConnected();
    this.comeBack();
  }

  /** Checks an open socket, or tries a closed one, without further waiting. */
  wake(): void {
    this.sleep.abort();
  }

  /** The link is in use. If it was idle, it is checked at once. */
  private stir() {
    if (this.quietBeats >= IDLE_AFTER_BEATS) this.wake();
    this.quietBeats = 0;
  }

  private comeBack() {
    const { foreground, online } = this.context.platform;
    this.quietBeats = 0;
    this.wake();
    const wasAway = Date.now() - this.heardAt > AWAY_MS;
    if (!wasAway || !foreground.now() || !online.now()) return;
    // A token that has run out would cost a round trip to be refused.
    inBackground(
      this.tokens.renewIfOld().then(() => this.announce('returned')),
    );
  }

  private rest(ms: number) {
    this.sleep = new AbortController();
    return this.context.wait(ms, this.sleep.signal);
  }

  private async stayConnected() {
    const { signal, dispatch, platform } = this.context;
    while (!signal.aborted) {
      const wasOffline = !platform.online.now();
      await this.connect().catch(reportIfFault);
      if (signal.aborted) return;
      const online = platform.online.now();
      const briefly = online && this.failures === 0;
      dispatch(connectionChanged(briefly ? 'connecting' : 'offline'));
      // A network that came back during the attempt deserves one of its own.
      if (!(wasOffline && online)) await this.rest(backoffMs(this.failures++));
    }
  }

  /** Resolves when the connection has ended. */
  private async connect() {
    const { platform, http, signal } = this.context;
    // A device can report no network and still reach a server on itself.
    if (!platform.online.now()) await http.call(routes.getSettings);
    await http.authorized(async token => {
      if (signal.aborted) return;
      const refusal = await this.hold(token);
      if (refusal) throw refusal;
    });
  }

  private hold(token: string) {
    const { platform, wait } = this.context;
    const attempt = (this.attempt = new AbortController());
    const { signal } = attempt;
    return new Promise<unknown>(resolve => {
      const socket = platform.openSocket(this.tokens.address, token, {
        opened: () => {
          this.socket = socket;
          this.hear();
          this.tokens.share();
          this.announce('opened');
          void this.beat(attempt);
        },
        closed: refusal => {
          resolve(refusal);
          attempt.abort();
        },
        received: (event, payload) => {
          this.hear();
          this.failures = 0;
          if (event !== 'heartbeat') this.stir();
          this.announce(event, payload);
        },
      });
      signal.addEventListener('abort', () => {
        this.socket = null;
        socket.close();
        this.wake();
        resolve(undefined);
      });
      void wait(LIMITS.requestTimeoutMs, signal).then(() => {
        if (this.socket !== socket) attempt.abort();
      });
    });
  }

  private async beat(attempt: AbortController) {
    const { platform, wait } = this.context;
    const { signal } = attempt;
    this.failures = 0;
    this.quietBeats = 0;
    while (!signal.aborted) {
      inBackground(this.tokens.renewIfOld());
      const inUse =
        platform.foreground.now() && this.quietBeats < IDLE_AFTER_BEATS;
      await this.rest(inUse ? HEARTBEAT_MS : IDLE_HEARTBEAT_MS);
      if (signal.aborted) return;
      this.quietBeats++;
      this.heard = false;
      this.emit('heartbeat', {});
      void wait(ANSWER_MS, signal).then(() => this.heard || attempt.abort());
    }
  }

  private hear() {
    this.heard = true;
    this.heardAt = Date.now();
  }

  private announce(event: string, payload?: unknown) {
    for (const listener of this.listeners.get(event) ?? []) {
      listener(payload as never);
    }
  }
}
