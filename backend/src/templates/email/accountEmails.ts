import type { User } from '@liftline/domain';
import type { Email } from '../../gateways/mailer';
import { renderEmail } from './baseLayout';

type Recipient = Pick<User, 'name' | 'email'>;

export function renderInvitationEmail(
  recipient: Recipient,
  organizationName: string,
  code: string,
): Email {
  return renderEmail({
    recipient,
    subject: `Join ${organizationName} on Liftline`,
    paragraphs: [
      `${organizationName} has invited you to Liftline, the app for requesting and following air-medical transports.`,
      `Open the app, tap "I have an invitation code", and enter ${recipient.email}, this code and a password of your choice.`,
    ],
    code,
    footer:
      'The code works once and expires in 7 days. After that, tap "Forgot password" for a new one.',
  });
}

export function renderPasswordResetEmail(recipient: Recipient, code: string): Email {
  return renderEmail({
    recipient,
    subject: 'Reset your Liftline password',
    paragraphs: ['Enter this code in the Liftline app to choose a new password.'],
    code,
    footer:
      'The code works once and expires in 1 hour. If you did not ask for it, ignore this email: your password stays the same.',
  });
}
