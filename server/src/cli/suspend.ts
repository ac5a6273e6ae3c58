import { endSessions } from '../accounts/sessions';
import { SetupError } from '../platform/config';
import { transact } from '../platform/transaction';
import { dataCommand, onData, phoneArgument } from './onData';

export const suspend = dataCommand(
  'suspend',
  'sign an account out everywhere and keep it out; its data stays',
)
  .argument('<phone>', 'the number, with its country code', phoneArgument)
  .option('--lift', 'let the account sign in again')
  .action(function (phone: string, { lift }: { lift?: boolean }) {
    return onData(this, async ctx => {
      await transact(ctx, async tx => {
        const user = await tx.db
          .updateTable('users')
          .set({ suspended_at: lift ? null : tx.now() })
          .where('phone', '=', phone)
          .returning('id')
          .executeTakeFirst();
        if (!user) throw new SetupError(`${phone} has no account`);
        if (!lift) await endSessions(tx, user.id);
      });
      console.log(`${phone} ${lift ? 'can sign in again' : 'is suspended'}.`);
    });
  });
