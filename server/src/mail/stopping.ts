// The link in a reminder. It needs no sign-in, and can do nothing but turn reminders off.
import type { MailLanguage } from '@kith/protocol';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../platform/context';
import { transact } from '../platform/transaction';
import { chooseReminders } from './addresses';
import { WORDS } from './wording';

const PATH = '/reminders/stop/';
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; form-action 'self'; frame-ancestors 'none'";

export const stopPath = (
  { secrets }: Context,
  userId: string,
  address: string,
): string => `${PATH}${userId}.${secrets.sign('stop', userId + address)}`;

async function ownerOf({ db, secrets }: Context, token: string) {
  const [, userId = '', signature = ''] =
    /^([\w-]+)\.([\w-]+)$/.exec(token) ?? [];
  const row = await db
    .selectFrom('emails')
    .select(['user_id', 'address', 'language', 'remind_after'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.address && secrets.verify('stop', userId + row.address, signature)
    ? row
    : null;
}

/** Every word of it is the server's own. */
function page(language: MailLanguage, step: 'ask' | 'done' | 'stale'): string {
  const words = WORDS[language].stop;
  const body =
    step === 'ask'
      ? `<form method="post"><button>${words.button}</button></form>`
      : `<p>${step === 'done' ? words.again : words.change}</p>`;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="/app/icon.svg">
<title>Kith</title>
<style>
  :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif }
  main { max-width: 22rem; margin: 18vh auto; padding: 0 1rem; text-align: center }
  h1 { font-size: 1.4rem }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 26px; background: #d62a68; color: #fff; font: inherit; font-weight: 600; cursor: pointer }
  a { display: inline-block; margin-top: .5rem; padding: 12px; color: inherit }
</style>
<main>
<img src="/app/icon.svg" alt="" width="72" height="72">
<h1>${words[step]}</h1>
${body}
<a href="/app/">${words.open}</a>
</main>
`;
}

/** Only a POST stops them, since mail scanners open every link. */
export async function serveStopPage(
  ctx: Context,
  http: FastifyInstance,
): Promise<void> {
  await http.register(async scope => {
    // Mail programs post either kind of form, and nothing in it matters.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);
    scope.route<{ Params: { token: string } }>({
      method: ['GET', 'POST'],
      url: `${PATH}:token`,
      async handler({ method, params, headers }, reply) {
        reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-store')
          .header('content-security-policy', POLICY);
        const owner = await ownerOf(ctx, params.token);
        if (!owner) {
          const spanish = headers['accept-language']?.startsWith('es');
          return reply.status(404).send(page(spanish ? 'es' : 'en', 'stale'));
        }
        if (owner.remind_after === null) return page(owner.language, 'done');
        if (method !== 'POST') return page(owner.language, 'ask');
        await transact(ctx, tx =>
          chooseReminders(tx, owner.user_id, { afterSeconds: null }),
        );
        return page(owner.language, 'done');
      },
    });
  });
}
