import { jwtVerify, SignJWT } from 'jose';
import type { Context } from './context';
import type { Caller } from './realtime';
import { Refusal } from './refusal';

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

/** A token is checked against its sign-in each time, so that signing out ends it at once. */
async function callerOf(ctx: Context, sessionId: string): Promise<Caller> {
  const session = await ctx.db
    .selectFrom('sessions')
    .select('user_id')
    .where('id', '=', sessionId)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');
  return { userId: session.user_id, sessionId };
}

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
  return callerOf(ctx, payload.sid);
}

export function callerOfDownloadToken(
  ctx: Context,
  token: string,
): Promise<Caller> {
  const [sessionId = '', signature = ''] = token.split('.');
  if (!ctx.secrets.verify('download', sessionId, signature)) {
    throw new Refusal('unauthorized');
  }
  return callerOf(ctx, sessionId);
}
