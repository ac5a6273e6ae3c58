import { jwtVerify, SignJWT } from 'jose';
import type { Context } from './context';
import type { Caller } from './realtime';
import { Refusal } from './refusal';
import { requireSignIn } from './signedIn';

const ACCESS_SECONDS = 15 * 60;

export const DOWNLOAD_COOKIE = 'kith_download';

const accessKey = (ctx: Context): Uint8Array =>
  Buffer.from(ctx.secrets.sign('access', ''), 'base64url');

export const accessToken = (ctx: Context, sessionId: string): Promise<string> =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(Math.floor(ctx.now() / 1000))
    .setExpirationTime(Math.floor(ctx.now() / 1000) + ACCESS_SECONDS)
    .sign(accessKey(ctx));

/** Good only for downloads, and only while its sign-in lasts. */
export const downloadToken = (ctx: Context, sessionId: string): string =>
  `${sessionId}.${ctx.secrets.sign('download', sessionId)}`;

export async function callerOfAccessToken(
  ctx: Context,
  token: string,
): Promise<Caller> {
  const { payload } = await jwtVerify<{ sid: string }>(token, accessKey(ctx), {
    algorithms: ['HS256'],
    currentDate: new Date(ctx.now()),
  }).catch(() => {
    throw new Refusal('unauthorized');
  });
  return requireSignIn(ctx.db, payload.sid);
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
