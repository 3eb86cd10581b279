import type { User, UserUpdate } from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../../db/locks';
import { ApiError } from '../../errors';
import { publishNotification } from '../../repositories/notifications';
import { clearUserPushTokens } from '../../repositories/sessions';
import { selectUser, selectUserCounts, updateUserRow } from '../../repositories/users';
import { deleteUserCodes } from '../../repositories/verificationCodes';
import { revokeUserSessions } from '../auth/sessions';
import type { UserContext } from '../context';
import { readUser } from './readUsers';
import { requireAssignableRole } from './requireAssignableRole';

/** An invited administrator does not count: the invitation may never be redeemed. */
async function requireActiveAdministrator(transaction: Knex.Transaction, orgId: string) {
  const { activeCount } = await selectUserCounts(transaction, { orgId, role: 'admin' });
  if (activeCount === 0) {
    throw new ApiError(
      'LAST_ADMINISTRATOR',
      `Organization ${orgId} must keep an active administrator`,
    );
  }
}

/** The sessions stay until re-enabling, so that their calls are answered with ACCOUNT_DISABLED. */
async function suspendAccess(transaction: Knex.Transaction, userId: string) {
  await deleteUserCodes(transaction, userId);
  await clearUserPushTokens(transaction, userId);
  await publishNotification(transaction, { kind: 'sessionsRevoked', userId });
}

export function updateUser(
  { database, actor }: UserContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return database.transaction(async (transaction) => {
    // Without the lock, two administrators who disable each other would each count the other.
    await acquireAdvisoryLock(transaction, `users:${actor.orgId}`);
    const previous = await readUser(transaction, actor.orgId, userId);
    const { name, role, active } = { ...previous, ...update };
    requireAssignableRole(actor.orgKind, role);

    await updateUserRow(transaction, userId, { name, role, active });
    await requireActiveAdministrator(transaction, actor.orgId);

    if (previous.active && !active) {
      await suspendAccess(transaction, userId);
    } else if (!previous.active && active) {
      await revokeUserSessions(transaction, userId);
    } else if (name !== previous.name || role !== previous.role) {
      await publishNotification(transaction, { kind: 'userChanged', userId });
    }
    return selectUser(transaction, userId);
  });
}
