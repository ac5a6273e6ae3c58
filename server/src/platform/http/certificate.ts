import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import type { Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import type { Context } from '../context';

const POLL_MS = 2000;

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

export function readCertificate({ config }: Context): Certificate | null {
  const { tlsCert, tlsKey } = config;
  if (!tlsCert || !tlsKey) return null;
  const certificate = {
    cert: readFileSync(tlsCert),
    key: readFileSync(tlsKey),
  };
  // Throws if the two do not belong together.
  createSecureContext(certificate);
  return certificate;
}

/** Serves a renewed certificate. The files are polled, which also follows a link that is moved. */
export function followRenewals(ctx: Context, server: Server): void {
  function reload(): void {
    try {
      server.setSecureContext(readCertificate(ctx) as Certificate);
      ctx.log.info('Serving the renewed certificate');
    } catch (err) {
      ctx.log.warn(
        { err },
        'The new certificate is unusable; the old one stays',
      );
    }
  }
  for (const file of [ctx.config.tlsCert, ctx.config.tlsKey] as string[]) {
    watchFile(file, { interval: POLL_MS }, reload);
    ctx.onClose(() => unwatchFile(file, reload));
  }
}
