import { LIMITS } from '@kith/protocol';
import { FailureError } from '../../../app/src/services/failure';
import type { request } from '../../../app/src/services/request';
import { type OpenSocket, openSocket } from '../../../app/src/services/socket';
import type { Simulation } from './simulation';

type Request = typeof request;
type Carry = (name: string, arrive: () => void) => void;

/** By the address that a device knows its server by. */
const links = new Map<string, SimulatedLink>();

/** Stands in for the app's `request`, which it calls once the request has arrived. */
export const overSimulatedLink =
  (real: Request): Request =>
  (route, input, target) =>
    links
      .get(target.address)
      .request(route.path, target.signal, address =>
        real(route, input, { address, token: target.token, timeoutMs: 0 }),
      ) as never;

/** One device's way to the server, with the modes of a `Wire`. */
export class SimulatedLink {
  readonly address: string;
  private mode: 'up' | 'down' | 'stalled' | 'deaf' = 'up';
  private readonly open = new Set<() => void>();
  private opened = 0;

  constructor(
    private readonly simulation: Simulation,
    private readonly number: number,
  ) {
    this.address = `link-${number}`;
    links.set(this.address, this);
  }

  set(mode: SimulatedLink['mode']) {
    if (mode === 'down' || this.mode !== 'up') this.cut();
    this.mode = mode;
  }

  cut() {
    [...this.open].forEach(cut => cut());
  }

  request(name: string, signal: AbortSignal, call: (url: string) => unknown) {
    return new Promise((resolve, reject) => {
      const fail = (code: 'offline' | 'timeout') => () =>
        end(() => reject(new FailureError(code)));
      const [offline, timeout] = [fail('offline'), fail('timeout')];
      const { up, down, close } = this.connect(offline);
      const timer = setTimeout(timeout, LIMITS.requestTimeoutMs);
      function end(settle: () => void) {
        close();
        clearTimeout(timer);
        signal?.removeEventListener('abort', offline);
        settle();
      }
      if (signal?.aborted) return offline();
      signal?.addEventListener('abort', offline);
      up(name, async () => {
        try {
          const answer = await call(this.simulation.server.url);
          down(name, () => end(() => resolve(answer)));
        } catch (error) {
          down(`${name} ${error.code}`, () => end(() => reject(error)));
        }
      });
    });
  }

  readonly openSocket: OpenSocket = (_address, token, handlers) => {
    let far: ReturnType<OpenSocket> | undefined;
    const hangUp = () => {
      close();
      this.simulation.exchange(() => far?.close());
    };
    const { up, down, close } = this.connect(() => {
      hangUp();
      handlers.closed();
    });
    const shakeHands = (done: () => void) => {
      far = openSocket(this.simulation.server.url, token, {
        opened: () => (down('opened', handlers.opened), done()),
        closed: why => (down('closed', () => handlers.closed(why)), done()),
        received: (event, payload) =>
          down(event, () => handlers.received(event, payload)),
      });
    };
    up('socket', () => new Promise<void>(shakeHands));
    return {
      // The server's rounds keep the real time, so here each heartbeat is asked for.
      emit: (event, { everySeconds: _, ...payload }: any) =>
        up(event, () => far.emit(event, payload)),
      close: hangUp,
    };
  };

  /** Each direction keeps its order. Different connections overtake each other. */
  private connect(onCut: () => void) {
    const { simulation, open } = this;
    const order = this.number * 1e6 + this.opened++;
    const cut = () => onCut();
    open.add(cut);
    if (this.mode === 'down') setTimeout(() => open.has(cut) && cut(), 1);

    const direction = (arrow: string, modes: string[]): Carry => {
      let lastArrival = 0;
      return (name, arrive) => {
        if (!modes.includes(this.mode)) return;
        const latency = 1 + Math.floor(simulation.random() ** 4 * 400);
        lastArrival = Math.max(lastArrival + 1, Date.now() + latency);
        setTimeout(() => {
          if (!open.has(cut)) return;
          simulation.note(`${this.address} ${arrow} ${name}`);
          arrive();
        }, lastArrival - Date.now());
      };
    };
    const [up, down] = [direction('>', ['up', 'deaf']), direction('<', ['up'])];
    return {
      up: (name: string, work: () => unknown) =>
        up(name, () => simulation.exchange(work)),
      down: (name: string, arrive: () => void) =>
        simulation.answer(order, () => down(name, arrive)),
      close: () => void open.delete(cut),
    };
  }
}
