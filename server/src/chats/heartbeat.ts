import { type Heartbeat, type HeldState, LIMITS } from '@kith/protocol';
import { blockedIdsOf } from '../access/consent';
import type { Context } from '../platform/context';
import { keepAlive } from '../platform/links';
import type { UserSocket } from '../platform/realtime';
import { startRounds } from '../platform/rounds';
import { onEvent, reportFailure } from '../platform/sockets';
import { every } from '../platform/time';
import { isCurrent, standing } from './sync';

const GAP_POLL_MS = 2000;
/** Covers a server that died between a commit and its events, and never came back. */
const LONGEST_KEPT_MS = 10 * 60_000;

interface Answer {
  beat: Heartbeat;
  /** For the one who asked with what they hold. */
  current?: boolean;
}

interface Kept {
  answer: Promise<Answer>;
  gapMark: number | null;
  until: number;
  /** Only a socket with an answer kept is listened to, so a busy one pays nothing. */
  listener: (event: string) => void;
}

/**
 * Whatever changes a user's stamps also sends their sockets an event or an ack.
 * So a socket that has been sent nothing gets its last answer again, with no query.
 */
export function answerHeartbeats(ctx: Context): void {
  const { gaps } = ctx.realtime;
  const kept = new WeakMap<UserSocket, Kept>();

  async function lookUp(socket: UserSocket, held?: HeldState): Promise<Answer> {
    const { userId } = socket.data;
    const stands = await standing(ctx, userId);
    const { userRev, stamps, peerIds } = stands;
    // What a blocked person sends raises their chat's stamp in silence.
    const blockedIds = await blockedIdsOf(ctx.db, userId);
    if (blockedIds.some(id => peerIds.has(id))) forget(socket);
    const stamp = [...stamps.values()].reduce((sum, one) => sum + one, 0);
    return {
      beat: { epoch: ctx.epoch, userRev, stamp },
      current: held && (await isCurrent(ctx, userId, stands, held)),
    };
  }

  function forget(socket: UserSocket): void {
    const last = kept.get(socket);
    if (last) socket.offAnyOutgoing(last.listener);
    kept.delete(socket);
  }

  function answerFor(socket: UserSocket, held?: HeldState): Promise<Answer> {
    const last = held ? undefined : kept.get(socket);
    const { mark } = gaps;
    if (mark !== null && last?.gapMark === mark && ctx.now() < last.until) {
      return last.answer;
    }
    forget(socket);
    const listener = (event: string): void => {
      if (event !== 'heartbeat') forget(socket);
    };
    socket.onAnyOutgoing(listener);
    // A failure goes out as `event.error`, which drops it too.
    const answer = ctx.shares.work.run(socket.data.userId, () =>
      lookUp(socket, held),
    );
    // Spread out, so that devices that came together do not stay together.
    const until = ctx.now() + LONGEST_KEPT_MS * (1 - Math.random() / 2);
    kept.set(socket, { answer, gapMark: mark, until, listener });
    return answer;
  }

  async function send(socket: UserSocket, held?: HeldState): Promise<void> {
    const { beat, current } = await answerFor(socket, held);
    socket.emit('heartbeat', held && current ? { ...beat, current } : beat);
  }

  function sendUnasked(socket: UserSocket): void {
    send(socket).catch(error => reportFailure(ctx, socket, 'heartbeat', error));
  }

  const repeat = startRounds(ctx);
  ctx.realtime.io.on('connection', socket =>
    repeat(socket, keepAlive, LIMITS.silentSeconds),
  );
  onEvent(ctx, 'heartbeat', ({ everySeconds, held }, socket) => {
    if (everySeconds) repeat(socket, sendUnasked, everySeconds);
    return send(socket, held);
  });

  // A server that starts may have died with events unsent.
  if (ctx.redis) gaps.noteUnsent();
  every(ctx, GAP_POLL_MS, async () => {
    await gaps.report(ctx.db);
    await gaps.readReports(ctx.db);
  });
}
