import { issueCode } from '../accounts/codes';
import { dataCommand, onData, phoneArgument } from './onData';

export const code = dataCommand(
  'code',
  'print a one-time sign-in code for a number, good for 10 minutes',
)
  .argument('<phone>', 'the number, with its country code', phoneArgument)
  .action(function (phone: string) {
    return onData(this, async ctx => console.log(await issueCode(ctx, phone)));
  });
