import { registerDeviceLinks } from './accounts/linking/routes';
import { registerAccounts } from './accounts/routes';
import { registerChats } from './chats/routes';
import { registerCircle } from './circle/routes';
import { registerGoals } from './goals/routes';
import { registerHost } from './host/routes';
import { registerInvitations } from './invitations/routes';
import { registerLifecycle } from './lifecycle/routes';
import { registerMail } from './mail/routes';
import { registerMedia } from './media/routes';
import { registerMessages } from './messages/routes';
import type { Context } from './platform/context';
import { readMeta } from './platform/database/meta';
import { createHttp } from './platform/http/create';
import { drainOnClose } from './platform/http/drain';
import { type Api, createApi } from './platform/http/handle';
import { serveWebApp } from './platform/http/webApp';
import { serveMetrics } from './platform/metrics';
import { guardSockets } from './platform/sockets';
import { registerSealing } from './sealing/routes';
import { registerSearch } from './search/routes';
import { registerWallet } from './wallet/routes';
import { registerWishes } from './wishes/routes';

const FEATURES: ((api: Api) => unknown)[] = [
  registerAccounts,
  registerDeviceLinks,
  registerCircle,
  registerMedia,
  registerChats,
  registerMessages,
  registerMail,
  registerSealing,
  registerSearch,
  registerWishes,
  registerGoals,
  registerWallet,
  registerInvitations,
  registerHost,
  registerLifecycle,
];

/** Starts listening, and answers the address. Closing the context stops it. */
export async function serve(ctx: Context): Promise<string> {
  const http = await createHttp(ctx);
  const { io } = ctx.realtime;
  io.attach(http.server);
  guardSockets(ctx);

  const { host, port, metricsPort } = ctx.config;
  if (metricsPort !== null) await serveMetrics(ctx, http, metricsPort);

  const api = createApi(ctx, http);
  for (const register of FEATURES) await register(api);
  http.get('/health', async () => {
    await readMeta(ctx.db, 'epoch');
    return { status: 'ok' };
  });
  await serveWebApp(http);

  drainOnClose(ctx, http);
  return http.listen({ host, port, backlog: 4096 });
}
