import type { Organization, UserInvitation } from '@liftline/domain';
import type { Knex } from 'knex';
import { insertOrganization } from '../../repositories/organizations';
import { issueVerificationCode } from '../auth/verificationCodes';
import { createInvitedUser } from '../users/invitations';

/** Creates the organization together with its first administrator, or neither. */
export function createOrganization(
  database: Knex,
  organization: Omit<Organization, 'id' | 'createdAt'>,
  administrator: Omit<UserInvitation, 'role'>,
): Promise<{ orgId: string; invitationCode: string }> {
  return database.transaction(async (transaction) => {
    const { id: orgId } = await insertOrganization(transaction, organization);
    const user = await createInvitedUser(transaction, orgId, { ...administrator, role: 'admin' });
    const { code } = await issueVerificationCode(transaction, user.id, 'invitation');
    return { orgId, invitationCode: code };
  });
}
