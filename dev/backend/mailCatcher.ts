import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SIGN_IN_CODE_LENGTH } from '@ayah-grove/core/input';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const CODE = new RegExp(`\\b\\d(?: ?\\d){${SIGN_IN_CODE_LENGTH - 1}}\\b`);

export interface CaughtMail {
  /** The envelope's recipients. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  /** The sign-in code in the text, if there is one. */
  code: string | undefined;
}

export interface MailCatcher {
  /** An `smtp://` address for the server's real mailer. */
  url: string;
  port: number;
  /** Oldest first. A mail is here before its sender hears that it was accepted. */
  mails: readonly CaughtMail[];
  /** The code in the newest mail to an address. Throws if there is none. */
  codeFor(address: string): string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it is sent. Port 0 takes any free port. */
export async function startMailCatcher(wantedPort = 0): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ from, subject = '', text = '' }) => {
          const to = envelope.rcptTo.map(recipient => recipient.address);
          const code = CODE.exec(text)?.[0].replaceAll(' ', '');
          mails.push({ to, from: from?.address ?? '', subject, text, code });
          done();
        }, done);
    },
  });
  // A sender that hangs up half-way is reported as an error, which must not end the process.
  smtp.on('error', () => {});
  const listener = smtp.listen(wantedPort, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    codeFor(address) {
      const code = mails.findLast(mail => mail.to.includes(address))?.code;
      if (code === undefined) throw new Error(`No sign-in code was mailed to ${address}`);
      return code;
    },
    close: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
