import type { PasswordResetRequest } from '@liftline/domain';
import { describeError } from '../../config/logger';
import { findCredentialsByEmail, type Credentials } from '../../repositories/users';
import { deleteEarlierCodes } from '../../repositories/verificationCodes';
import { renderPasswordResetEmail } from '../../templates/email/accountEmails';
import type { ServiceContext } from '../context';
import { consumeAttempt } from './attemptLimits';
import { issueVerificationCode } from './verificationCodes';

async function sendResetCode({ database, mailer }: ServiceContext, user: Credentials) {
  const issuedCode = await issueVerificationCode(database, user.id, 'reset');
  await deleteEarlierCodes(database, issuedCode);
  await mailer.send(renderPasswordResetEmail(user, issuedCode.code));
}

export async function requestPasswordReset(
  context: ServiceContext,
  { email }: PasswordResetRequest,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt({ kind: 'resetRequest', email, ipAddress });
  const user = await findCredentialsByEmail(context.database, email);
  if (user?.active) {
    // Not awaited: its duration or its failure would reveal that the account exists.
    sendResetCode(context, user).catch((error: unknown) => {
      context.logger.error('Password reset email failed', describeError(error));
    });
  }
}
