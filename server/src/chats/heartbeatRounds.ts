// Waking for a heartbeat costs a server several times what sending one does. So
// a device asks once, and from then on gets its heartbeats in a round with others.
import { setImmediate as nextLoop } from 'node:timers/promises';
import type { Context } from '../platform/context';
import type { UserSocket } from '../platform/realtime';
import { every } from '../platform/time';

/** So many are sent before the sockets are read again. */
const AT_ONCE = 25;

type SetPace = (socket: UserSocket, everySeconds: number) => void;

/** Calls `beat` for each socket that has been given a pace, until it closes. */
export function beatInRounds(
  ctx: Context,
  beat: (socket: UserSocket) => void,
): SetPace {
  const paces = new Map<UserSocket, { everySeconds: number; dueIn: number }>();
  every(ctx, 1000, async () => {
    let sent = 0;
    for (const [socket, pace] of paces) {
      if (socket.disconnected) paces.delete(socket);
      else if (--pace.dueIn <= 0) {
        pace.dueIn = pace.everySeconds;
        beat(socket);
        if (++sent % AT_ONCE === 0) await nextLoop();
      }
    }
  });
  return (socket, everySeconds) => {
    // Spread out, so that devices that came together do not stay together.
    const dueIn = everySeconds * (1 - Math.random() / 2);
    paces.set(socket, { everySeconds, dueIn });
  };
}
