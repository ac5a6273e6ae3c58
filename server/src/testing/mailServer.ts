import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Like many a local relay, it offers STARTTLS with a certificate that nothing trusts. */
export class MailServer {
  readonly mails: (ParsedMail & { recipients: string[] })[] = [];
  /** A reply code for every recipient, or no reply at all. */
  trouble: number | 'hang' | null = null;
  tries = 0;
  url = '';
  private readonly smtp = new SMTPServer({
    authOptional: true,
    logger: false,
    closeTimeout: 1,
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => {
      this.tries++;
      if (this.trouble === 'hang') return;
      const responseCode = this.trouble;
      done(responseCode && Object.assign(new Error('No'), { responseCode }));
    },
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      this.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });

  async start() {
    // A client that gives up resets its connection.
    this.smtp.on('error', () => {});
    await new Promise(ready => this.smtp.listen(0, '127.0.0.1', ready));
    this.url = `smtp://127.0.0.1:${this.smtp.server.address().port}`;
    return this;
  }

  stop = () => new Promise(closed => this.smtp.close(closed));

  to = (address: string) =>
    this.mails.filter(mail => mail.recipients.includes(address));

  lastCode = (address: string) =>
    /^\d{6}$/m.exec(this.to(address).at(-1)?.text ?? '')?.[0];

  remindersTo = (address: string) =>
    this.to(address).filter(mail => mail.headers.has('list'));

  /** Gives a person a verified address, and answers it. */
  async enrol(person, afterSeconds?: number) {
    const email = `${person.id}@example.org`;
    await person.call('setEmail', { body: { email } });
    await person.call('verifyEmail', { body: { code: this.lastCode(email) } });
    if (afterSeconds) {
      await person.call('updateReminders', { body: { afterSeconds } });
    }
    return email;
  }
}
