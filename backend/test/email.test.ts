import { expect, it } from 'vitest';
import { createSmtpMailer } from '../src/gateways/mailer';
import {
  renderInvitationEmail,
  renderPasswordResetEmail,
} from '../src/templates/email/accountEmails';
import { startSmtpServer } from './support/smtpServer';

const RECIPIENT = { name: 'José Peña', email: 'jose@example.org' };
const CODE = 'AB01-CD23-EF45';
const RESET_EMAIL = renderPasswordResetEmail(RECIPIENT, CODE);

async function deliverEmail(email) {
  const { mailSettings, receivedEmails } = await startSmtpServer();
  await createSmtpMailer(mailSettings).send(email);
  return receivedEmails[0];
}

it.each([
  ['invitation', renderInvitationEmail(RECIPIENT, 'Summit Air', CODE)],
  ['reset', RESET_EMAIL],
])('delivers the %s code as text and HTML', async (_purpose, email) => {
  expect(await deliverEmail(email)).toMatchObject({
    from: { name: 'Liftline', address: 'liftline@example.org' },
    to: [{ address: RECIPIENT.email }],
    text: expect.stringMatching(/José Peña.*AB01-CD23-EF45/s),
    html: expect.stringMatching(/José Peña.*AB01-CD23-EF45/s),
  });
});

it('escapes names in the HTML part only', () => {
  const name = '<b>Fire & Rescue</b>';

  const { html, text } = renderInvitationEmail({ ...RECIPIENT, name }, name, CODE);

  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;Fire &amp; Rescue&lt;/b&gt;');
  expect(text).toContain(name);
});

it('adds no header for a line break in the organization name', async () => {
  const email = renderInvitationEmail(RECIPIENT, 'Summit Air\r\nReply-To: other@example.org', CODE);

  expect((await deliverEmail(email)).replyTo).toBeUndefined();
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const { mailSettings } = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
  });

  await expect(createSmtpMailer(mailSettings).send(RESET_EMAIL)).rejects.toThrow('Unknown mailbox');
});

it('rejects after the timeout when the SMTP server stops answering', async () => {
  const { mailSettings } = await startSmtpServer({ onRcptTo: () => undefined });

  await expect(createSmtpMailer(mailSettings, 300).send(RESET_EMAIL)).rejects.toThrow('timed out');
});
