import type { ApiError, ClientEvents, ServerEvents } from '@kith/protocol';
import { io } from 'socket.io-client';

export interface SocketHandlers {
  opened(): void;
  /** With the server's reason, if it refused the connection. */
  closed(refusal?: ApiError): void;
  received(event: keyof ServerEvents, payload: unknown): void;
}

/** One connection. It never reopens by itself. */
export interface Socket {
  emit<K extends keyof ClientEvents>(
    event: K,
    payload: Parameters<ClientEvents[K]>[0],
  ): void;
  close(): void;
}

export type OpenSocket = (
  address: string,
  token: string,
  handlers: SocketHandlers,
  /** Nobody is looking, so the server does not take it for the user's return. */
  unattended?: boolean,
) => Socket;

export const openSocket: OpenSocket = (
  address,
  token,
  handlers,
  unattended,
) => {
  const socket = io(address || undefined, {
    transports: ['websocket'],
    auth: { token, unattended },
    reconnection: false,
    forceNew: true,
  });
  socket.on('connect', handlers.opened);
  socket.on('disconnect', () => handlers.closed());
  socket.on('connect_error', (error: Error & { data?: ApiError }) =>
    handlers.closed(error.data),
  );
  socket.onAny(handlers.received);
  return {
    emit: (event, payload) => void socket.emit(event, payload),
    close: () => void socket.offAny().off().disconnect(),
  };
};
