import { SECOND } from '@ayah-grove/core/progress';
import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: Mail): Promise<void>;
}

/** nodemailer would wait for minutes, and the app gives up after 15 seconds. */
const PATIENCE = 6 * SECOND;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: PATIENCE,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: 2 * PATIENCE,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is taken whole rather than parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
