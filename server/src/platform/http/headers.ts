import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';

const SELF = "'self'";
const NONE = "'none'";

/** The app may load from, and talk to, this server alone, and Sentry if the host set it. */
export function setSecurityHeaders(
  http: FastifyInstance,
  { sentryDsn, tlsCert, proxy }: Config,
): void {
  const sentry = sentryDsn ? [new URL(sentryDsn).origin] : [];
  // Fastify's plugin for it would work the headers out again for each call.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        // WebAssembly reads barcodes and encodes voice notes.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:', ...sentry],
        workerSrc: [SELF, 'blob:'],
        manifestSrc: [SELF],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity:
      tlsCert || proxy.length > 0 ? { includeSubDomains: false } : false,
  });
  http.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, error =>
      done(error as Error | undefined),
    ),
  );
}
