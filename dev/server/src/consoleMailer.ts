import type { Mailer } from '@liftline/backend/gateways/mailer';

export const consoleMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nEmail to ${to}: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
