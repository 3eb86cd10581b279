import { withTimeout } from 'es-toolkit';
import nodemailer from 'nodemailer';
import type { MailSettings } from '../config/settings';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

// Below the app's 15 s request timeout, so that an administrator learns of the failure.
const SEND_TIMEOUT_MS = 10_000;

export function createSmtpMailer(settings: MailSettings, timeoutMs = SEND_TIMEOUT_MS): Mailer {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(email) {
      // The transport's timeouts release the socket, but each bounds only one step of the exchange.
      await withTimeout(
        () => transport.sendMail({ ...email, from: settings.MAIL_FROM }),
        timeoutMs,
      );
    },
  };
}
