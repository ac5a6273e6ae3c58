import {
  LIMITS,
  routes,
  type HeldState,
  type ServerEvent,
  type ServerEvents,
} from '@kith/protocol';
import { reportIfFault } from '../../../services/failure';
import { backoffMs, inBackground } from '../../../services/scheduling';
import type { Socket } from '../../../services/socket';
import type { Tokens } from '../../../services/tokens';
import type { SyncContext } from '../../context';
import { connectionChanged, foregroundChanged } from './connectionSlice';
import { Pulse } from './pulse';

/** A longer silence means that the app was not running, or had no connection. */
const AWAY_MS = 60_000;

type LinkEvents = { [K in keyof ServerEvents]: ServerEvent<K> } & {
  opened: undefined;
  /** The user is back after a while away, and the socket has yet to open or answer. */
  returned: undefined;
};

/** Keeps one socket open, and reconnects with backoff. */
export class Link {
  private readonly listeners = new Map<string, ((payload: never) => void)[]>();
  private socket: Socket | null = null;
  private pulse: Pulse | null = null;
  private attempt = new AbortController();
  private sleep = new AbortController();
  private failures = 0;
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
    return this.pulse?.answers ?? false;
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
    this.pulse?.stir();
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
    this.pulse?.check();
  }

  /** Asks for a heartbeat that says whether this is all that the server has. */
  compare(held: HeldState): void {
    this.pulse?.check(held);
  }

  private comeBack() {
    const { foreground, online } = this.context.platform;
    this.pulse?.stir();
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
          this.pulse = new Pulse(this.context, socket, attempt);
          this.hear();
          this.tokens.share();
          inBackground(this.tokens.renewIfOld());
          this.announce('opened');
        },
        closed: refusal => {
          resolve(refusal);
          attempt.abort();
        },
        received: (event, payload) => {
          this.hear();
          this.pulse?.hear(event);
          if (event === 'heartbeat') inBackground(this.tokens.renewIfOld());
          this.announce(event, payload);
        },
      });
      signal.addEventListener('abort', () => {
        this.socket = null;
        this.pulse = null;
        socket.close();
        resolve(undefined);
      });
      void wait(LIMITS.requestTimeoutMs, signal).then(() => {
        if (this.socket !== socket) attempt.abort();
      });
    });
  }

  private hear() {
    this.failures = 0;
    this.heardAt = Date.now();
  }

  private announce(event: string, payload?: unknown) {
    for (const listener of this.listeners.get(event) ?? []) {
      listener(payload as never);
    }
  }
}
