import type { InvitedUser, User, UserInvitation } from '@liftline/domain';
import type { Knex } from 'knex';
import { describeError } from '../../config/logger';
import { isUniqueViolation } from '../../db/databaseErrors';
import { ApiError } from '../../errors';
import { insertUser } from '../../repositories/users';
import { deleteEarlierCodes } from '../../repositories/verificationCodes';
import { renderInvitationEmail } from '../../templates/email/accountEmails';
import { issueVerificationCode } from '../auth/verificationCodes';
import type { UserContext } from '../context';
import { readUser } from './readUsers';
import { requireAssignableRole } from './requireAssignableRole';

export async function createInvitedUser(
  database: Knex,
  orgId: string,
  invitation: UserInvitation,
): Promise<User> {
  try {
    return await insertUser(database, { ...invitation, orgId, passwordHash: null });
  } catch (error) {
    if (isUniqueViolation(error, 'users_email_unique')) {
      throw new ApiError('DUPLICATE_RECORD', 'email belongs to an existing user', {
        email: 'This email address already has an account',
      });
    }
    throw error;
  }
}

/** Returns false if the email failed. The user's earlier codes then stay valid. */
async function sendInvitation(
  { database, mailer, logger, actor }: UserContext,
  user: User,
): Promise<boolean> {
  const issuedCode = await issueVerificationCode(database, user.id, 'invitation');
  try {
    await mailer.send(renderInvitationEmail(user, actor.orgName, issuedCode.code));
  } catch (error) {
    logger.error('Invitation email failed', describeError(error));
    return false;
  }
  await deleteEarlierCodes(database, issuedCode);
  return true;
}

export async function inviteUser(
  context: UserContext,
  invitation: UserInvitation,
): Promise<InvitedUser> {
  const { database, actor } = context;
  requireAssignableRole(actor.orgKind, invitation.role);
  const user = await createInvitedUser(database, actor.orgId, invitation);
  return { ...user, invitationSent: await sendInvitation(context, user) };
}

export async function resendInvitation(context: UserContext, userId: string): Promise<void> {
  const user = await readUser(context.database, context.actor.orgId, userId);
  if (!user.active || !user.invited) {
    throw new ApiError('STATUS_CONFLICT', `User ${userId} is disabled or already has a password`);
  }
  if (!(await sendInvitation(context, user))) {
    throw new ApiError('SERVICE_UNAVAILABLE', 'The SMTP server did not accept the invitation');
  }
}
