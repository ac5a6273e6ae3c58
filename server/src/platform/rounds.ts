// Waking for one socket costs a server several times what writing to it does.
// So what each is sent now and then goes out in a round with others, once a second.
import { setImmediate as nextLoop } from 'node:timers/promises';
import type { Context } from './context';
import type { UserSocket } from './realtime';
import { every } from './time';

/** So many are sent before the sockets are read again. */
const AT_ONCE = 25;

type Send = (socket: UserSocket) => void;

interface Pace {
  send: Send;
  seconds: number;
  dueIn: number;
}

/** Answers the function that sets what a socket is sent and how often, until it closes or is set anew. */
export function startRounds(
  ctx: Context,
): (socket: UserSocket, send: Send, seconds: number) => void {
  const paces = new Map<UserSocket, Pace>();
  every(ctx, 1000, async () => {
    let sent = 0;
    for (const [socket, pace] of paces) {
      if (socket.disconnected) paces.delete(socket);
      else if (--pace.dueIn <= 0) {
        pace.dueIn = pace.seconds;
        pace.send(socket);
        if (++sent % AT_ONCE === 0) await nextLoop();
      }
    }
  });
  return (socket, send, seconds) => {
    // Spread out, so that devices that came together do not stay together.
    const dueIn = seconds * (1 - Math.random() / 2);
    paces.set(socket, { send, seconds, dueIn });
  };
}
