import { LEVEL, routes } from '@kith/protocol';
import { version } from '../../../package.json';
import type { FastifyReply } from 'fastify';
import { isKnownTo, personColumns, personView } from '../access/people';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/handle';
import { Refusal } from '../platform/refusal';
import { accessToken } from '../platform/tokens';
import { transact } from '../platform/transaction';
import { admissionProblem } from './admission';
import { redeemCode, sendCode } from './codes';
import { clearCookies, REFRESH_COOKIE, setCookies } from './cookies';
import { proveNumber, sendNumberCode } from './numberProof';
import {
  branchSession,
  endSessions,
  type Grant,
  listSessions,
  rotate,
  startSession,
} from './sessions';
import { findOrRegister, loadUser, updateProfile } from './users';

/** With a reply to set cookies on, the refresh token stays out of the body. */
export async function tokensFor(
  ctx: Context,
  grant: Grant,
  cookieReply: FastifyReply | null,
): Promise<{ accessToken: string; refreshToken?: string }> {
  if (cookieReply) setCookies(ctx, cookieReply, grant);
  return {
    accessToken: await accessToken(ctx, grant.sessionId),
    refreshToken: cookieReply ? undefined : grant.refreshToken,
  };
}

export function registerAccounts({ ctx, handle }: Api): void {
  handle(routes.getSettings, async () => ({
    version,
    level: LEVEL,
    codeDelivery: ctx.courier.delivery,
    mail: ctx.config.smtpUrl !== null,
    sentryDsn: ctx.config.sentryDsn,
    publicUrl: ctx.config.publicUrl,
  }));

  handle(routes.requestCode, async ({ body, request }) => {
    await sendCode(ctx, body.phone, request.ip);
    return { resendAfter: ctx.config.rates.codeResend.seconds };
  });

  handle(routes.verifyCode, async ({ body, request, reply }) => {
    const signedIn = await transact(ctx, async tx => {
      const refusal = await redeemCode(tx, { ...body, address: request.ip });
      if (refusal) return refusal;
      const problem = await admissionProblem(tx, body.phone);
      if (problem) throw problem;
      const userId = await findOrRegister(tx, body.phone);
      const grant = await startSession(tx, userId, body.deviceName ?? '');
      return { grant, user: await loadUser(tx.db, userId) };
    });
    if (signedIn instanceof Refusal) throw signedIn;
    const { grant, user } = signedIn;
    const tokens = await tokensFor(ctx, grant, body.cookie ? reply : null);
    return { ...tokens, user };
  });

  handle(routes.refresh, async ({ body, request, reply }) => {
    const token = body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '';
    const inCookie = !body.refreshToken;
    const { copiedTo: name } = body;
    const grant = await (inCookie && name !== undefined
      ? branchSession(ctx, token, { name, address: request.ip })
      : rotate(ctx, token, { inCookie }));
    return tokensFor(ctx, grant, inCookie ? reply : null);
  });

  handle(routes.signOut, async ({ userId, sessionId, reply }) => {
    await transact(ctx, tx => endSessions(tx, userId, sessionId));
    clearCookies(reply);
  });

  handle(routes.listSessions, async caller => ({
    sessions: await listSessions(ctx, caller),
  }));

  handle(routes.endSession, ({ userId, params }) =>
    transact(ctx, async tx => {
      const ended = await endSessions(tx, userId, params.id);
      if (ended === 0) throw new Refusal('not_found');
    }),
  );

  handle(routes.getMe, ({ userId }) => loadUser(ctx.db, userId));

  handle(routes.updateMe, async ({ userId, body }) => {
    await transact(ctx, tx => updateProfile(tx, userId, body));
    return loadUser(ctx.db, userId);
  });

  handle(routes.requestNumberCode, async ({ userId, body, request }) => {
    await sendNumberCode(ctx, userId, body.phone, request.ip);
    return { resendAfter: ctx.config.rates.codeResend.seconds };
  });

  handle(routes.changeNumber, async ({ userId, body, request }) => {
    await proveNumber(ctx, userId, { ...body, address: request.ip });
    return loadUser(ctx.db, userId);
  });

  handle(routes.lookUpPeople, async ({ userId, body }) => {
    const rows = await ctx.db
      .selectFrom('users')
      .select(personColumns(userId))
      .where('id', 'in', body.ids)
      .where(isKnownTo(userId))
      .execute();
    return { people: rows.map(personView) };
  });
}
