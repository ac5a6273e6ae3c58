import {
  type ClientEventName,
  LIMITS,
  type ServerEvent,
  type ServerEvents,
} from '@kith/protocol';
import { Server, type Socket } from 'socket.io';
import { EventGaps } from './eventGaps';
import { type EventText, eventTextParser } from './eventText';

export const PING_MS = 180_000;

/** Who is calling, on which sign-in. */
export interface Caller {
  userId: string;
  sessionId: string;
}

type Untrusted = Record<ClientEventName, (payload: unknown) => void>;

type Outgoing = {
  [K in keyof ServerEvents]: (
    payload: ServerEvent<K> | EventText<ServerEvent<K>>,
  ) => void;
};

export type UserSocket = Socket<Untrusted, Outgoing, never, Caller>;

/**
 * Sends events to users. A socket is in two rooms, its user's and its
 * sign-in's; there are no chat rooms for a removed member to linger in.
 */
export class Realtime {
  readonly io = new Server<Untrusted, Outgoing, never, Caller>({
    transports: ['websocket'],
    serveClient: false,
    // Each ping wakes the server twice, and only finds the sockets of devices that are gone.
    pingInterval: PING_MS,
    parser: eventTextParser,
    maxHttpBufferSize: LIMITS.eventBytes,
  });

  readonly gaps = new EventGaps();

  /** `except` is the id of a socket or of a sign-in. */
  emit<K extends keyof ServerEvents>(
    userIds: string[],
    event: K,
    payload: ServerEvent<K>,
    except?: string,
  ): void {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length === 0) return;
    const target = this.io.to(userIds);
    (except ? target.except(except) : target).emit<keyof ServerEvents>(
      event,
      payload as never,
    );
  }

  disconnect(sessionIds: string[]): void {
    if (sessionIds.length === 0) return;
    // The local ones at once, and even while Redis is down.
    this.io.local.in(sessionIds).disconnectSockets(true);
    this.io.in(sessionIds).disconnectSockets(true);
  }
}
