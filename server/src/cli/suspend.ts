import { setSuspension } from '../accounts/standing';
import { transact } from '../platform/transaction';
import { accountOf, dataCommand, onData, phoneArgument } from './onData';

export const suspend = dataCommand(
  'suspend',
  'sign an account out everywhere and keep it out; its data stays',
)
  .argument('<phone>', 'the number, with its country code', phoneArgument)
  .option('--lift', 'let the account sign in again')
  .action(function (phone: string, { lift }: { lift?: boolean }) {
    return onData(this, async ctx => {
      await transact(ctx, async tx =>
        setSuspension(tx, await accountOf(tx, phone), { suspended: !lift }),
      );
      console.log(`${phone} ${lift ? 'can sign in again' : 'is suspended'}.`);
    });
  });
