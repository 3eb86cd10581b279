import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a local SMTP server that closes with the test. */
export async function startSmtpServer(overrides: SMTPServerOptions = {}) {
  const receivedEmails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, callback) {
      buffer(stream)
        .then((rawEmail) => PostalMime.parse(rawEmail))
        .then((email) => receivedEmails.push(email))
        .then(() => callback(), callback);
    },
    ...overrides,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const { port } = smtpServer.server.address() as AddressInfo;
  const mailSettings = {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Liftline <liftline@example.org>',
  };
  return { mailSettings, receivedEmails };
}
