import { accountsCalls } from './calls/accounts';
import { chatsCalls } from './calls/chats';
import { circleCalls } from './calls/circle';
import { connectionsCalls } from './calls/connections';
import { emailCalls } from './calls/email';
import { deviceLinksCalls } from './calls/deviceLinks';
import { goalsCalls } from './calls/goals';
import { hostCalls } from './calls/host';
import { mediaCalls } from './calls/media';
import { messagesCalls } from './calls/messages';
import { sealingCalls } from './calls/sealing';
import { walletCalls } from './calls/wallet';
import { wishesCalls } from './calls/wishes';
import { own } from './calls/kinds';
import type { World } from './world';

/** A well-formed use of every route, aimed at Ana's things where it can be. */
export const everyRoute = (world: World) => ({
  ...accountsCalls(world),
  ...emailCalls(),
  ...deviceLinksCalls(world),
  ...circleCalls(world),
  ...connectionsCalls(world),
  ...chatsCalls(world),
  ...messagesCalls(world),
  ...mediaCalls(world),
  ...wishesCalls(world),
  ...goalsCalls(world),
  ...sealingCalls(world),
  ...walletCalls(world),
  ...hostCalls(world),
  // These end the sign-in, so they come last.
  signOut: own(),
  deleteMe: own(),
});
