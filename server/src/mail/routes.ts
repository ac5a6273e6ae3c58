import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { followActivity } from './activity';
import {
  chooseReminders,
  emailSettings,
  mailSignInCode,
  offerAddress,
  removeAddress,
  verifyAddress,
} from './addresses';
import { openMailer } from './mailer';
import { sendReminders } from './reminders';
import { serveStopPage } from './stopping';

export async function registerMail({ ctx, http, handle }: Api): Promise<void> {
  const mailer = openMailer(ctx);

  handle(routes.getEmail, ({ userId }) => emailSettings(ctx, userId));

  handle(routes.setEmail, async ({ userId, body }) => {
    await offerAddress(ctx, mailer, userId, body);
    return emailSettings(ctx, userId);
  });

  handle(routes.verifyEmail, async ({ userId, body }) => {
    const refusal = await transact(ctx, tx =>
      verifyAddress(tx, userId, body.code),
    );
    if (refusal) throw refusal;
    return emailSettings(ctx, userId);
  });

  handle(routes.removeEmail, async ({ userId }) => {
    await transact(ctx, tx => removeAddress(tx, userId));
    return emailSettings(ctx, userId);
  });

  handle(routes.updateReminders, async ({ userId, body }) => {
    await transact(ctx, tx => chooseReminders(tx, userId, body));
    return emailSettings(ctx, userId);
  });

  await serveStopPage(ctx, http);
  if (!mailer) return;
  // Nobody waits for it, so an answer's time does not tell who has an address.
  ctx.effects.on('codeSent', sent => mailSignInCode(ctx, mailer, sent));
  await followActivity(ctx);
  const origin = () => ctx.config.publicUrl ?? http.listeningOrigin;
  await sendReminders(ctx, mailer, origin);
}
