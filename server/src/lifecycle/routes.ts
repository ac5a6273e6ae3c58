import { routes } from '@kith/protocol';
import { clearCookies } from '../accounts/cookies';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { deleteAccount } from './deletion';

export function registerLifecycle({ ctx, handle }: Api): void {
  handle(routes.deleteMe, async ({ userId, reply }) => {
    await transact(ctx, work => deleteAccount(work, userId));
    clearCookies(reply);
  });
}
