import { tell } from '../accounts/news';
import { setHost } from '../accounts/standing';
import { transact } from '../platform/transaction';
import { accountOf, dataCommand, onData, phoneArgument } from './onData';

export const host = dataCommand(
  'host',
  'make an account a host, who runs the server from the app',
)
  .argument('<phone>', 'the number, with its country code', phoneArgument)
  .option('--lift', 'make it an ordinary account again')
  .action(function (phone: string, { lift }: { lift?: boolean }) {
    return onData(this, async ctx => {
      await transact(ctx, async tx => {
        const userId = await accountOf(tx, phone);
        if (await setHost(tx, userId, !lift)) {
          await tell(tx, [userId], lift ? 'hostLifted' : 'madeHost', {});
        }
      });
      console.log(`${phone} ${lift ? 'is not a host' : 'is a host'}.`);
    });
  });
