import type { CookieSerializeOptions } from '@fastify/cookie';
import { routes } from '@kith/protocol';
import type { FastifyReply } from 'fastify';
import type { Context } from '../platform/context';
import { DOWNLOAD_COOKIE, downloadToken } from '../platform/tokens';
import { type Grant, SESSION_IDLE_MS } from './sessions';

export const REFRESH_COOKIE = 'kith_refresh';

const options = (path: string): CookieSerializeOptions => ({
  path,
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
  maxAge: SESSION_IDLE_MS / 1000,
});

export function setCookies(
  ctx: Context,
  reply: FastifyReply,
  { sessionId, refreshToken }: Grant,
): void {
  reply.setCookie(REFRESH_COOKIE, refreshToken, options(routes.refresh.path));
  reply.setCookie(DOWNLOAD_COOKIE, downloadToken(ctx, sessionId), options('/'));
}

export function clearCookies(reply: FastifyReply): void {
  reply.clearCookie(REFRESH_COOKIE, options(routes.refresh.path));
  reply.clearCookie(DOWNLOAD_COOKIE, options('/'));
}
