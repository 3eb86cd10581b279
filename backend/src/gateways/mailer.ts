import nodemailer from 'nodemailer';
import type { Settings } from '../config/settings';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = nodemailer.createTransport(settings.SMTP_URL);
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: settings.MAIL_FROM });
    },
  };
}
