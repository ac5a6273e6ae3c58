import { decodeJwt, SignJWT } from 'jose';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from './context';
import type { Caller } from './realtime';
import { Refusal } from './refusal';
import { requireSignIn } from './signedIn';

const ACCESS_SECONDS = 15 * 60;

export const DOWNLOAD_COOKIE = 'kith_download';

export const accessToken = (ctx: Context, sessionId: string): Promise<string> =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(Math.floor(ctx.now() / 1000))
    .setExpirationTime(Math.floor(ctx.now() / 1000) + ACCESS_SECONDS)
    .sign(ctx.secrets.accessKey);

/** Good only for downloads, and only while its sign-in lasts. */
export const downloadToken = (ctx: Context, sessionId: string): string =>
  `${sessionId}.${ctx.secrets.sign('download', sessionId)}`;

/** jose's own check goes through the thread pool, which costs more than the rest of a small call. */
function isSignedByUs(ctx: Context, token: string): boolean {
  const signed = token.slice(0, token.lastIndexOf('.'));
  const mac = createHmac('sha256', ctx.secrets.accessKey).update(signed);
  const ours = Buffer.from(`${signed}.${mac.digest('base64url')}`);
  const given = Buffer.from(token);
  return given.length === ours.length && timingSafeEqual(given, ours);
}

export async function callerOfAccessToken(
  ctx: Context,
  token: string,
): Promise<Caller> {
  if (!isSignedByUs(ctx, token)) throw new Refusal('unauthorized');
  const { sid, exp = 0 } = decodeJwt<{ sid: string }>(token);
  if (exp * 1000 <= ctx.now()) throw new Refusal('unauthorized');
  return requireSignIn(ctx.db, sid);
}

export function callerOfDownloadToken(
  ctx: Context,
  token: string,
): Promise<Caller> {
  const [sessionId = '', signature = ''] = token.split('.');
  if (!ctx.secrets.verify('download', sessionId, signature)) {
    throw new Refusal('unauthorized');
  }
  return requireSignIn(ctx.db, sessionId);
}
