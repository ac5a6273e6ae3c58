import { createTransport } from 'nodemailer';
import type { Context } from '../platform/context';
import { writeMeta } from '../platform/database/meta';

export interface Mail {
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** `refused` is for good and about this address. After `failed`, a later try may work. */
export type Outcome = 'sent' | 'refused' | 'failed';

export interface Mailer {
  send(to: string, mail: Mail, withinMs: number): Promise<Outcome>;
  /** Gives up what is on its way. */
  close(): void;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

const STEP_MS = 10_000;

export function openMailer(ctx: Context): Mailer | null {
  const { smtpUrl, mailFrom } = ctx.config;
  if (!smtpUrl || !mailFrom) return null;
  const transport = createTransport({
    url: smtpUrl,
    // The URL says whether there is TLS: smtps:// and requireTLS outrank this.
    // A relay on this machine often offers a certificate that nothing trusts.
    ignoreTLS: true,
    connectionTimeout: STEP_MS,
    greetingTimeout: STEP_MS,
  });
  const underWay = new Set<AbortController>();

  async function attempt(to: string, mail: Mail, signal: AbortSignal) {
    try {
      await transport.sendMail({
        ...mail,
        from: { name: 'Kith', address: mailFrom as string },
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated', ...mail.headers },
        signal,
      });
      return 'sent';
    } catch (error) {
      // Not its message, which can quote the address.
      const { code, command, responseCode = 0 } = error as SmtpError;
      const problem = { code, command, responseCode };
      ctx.log.error({ problem }, 'The mail server took no mail');
      return command === 'RCPT TO' && responseCode >= 550
        ? 'refused'
        : 'failed';
    }
  }

  return {
    async send(to, mail, withinMs) {
      const control = new AbortController();
      const timer = setTimeout(() => control.abort(), withinMs);
      underWay.add(control);
      const outcome = await attempt(to, mail, control.signal);
      clearTimeout(timer);
      const closed = !underWay.delete(control);
      if (outcome !== 'refused' && !closed) {
        await writeMeta(
          ctx.db,
          'mail',
          outcome === 'sent' ? 'working' : 'failing',
        ).catch((err: unknown) =>
          ctx.log.error({ err }, 'The state of the mail server was not saved'),
        );
      }
      return outcome;
    },
    close() {
      for (const control of underWay) control.abort();
      underWay.clear();
    },
  };
}
