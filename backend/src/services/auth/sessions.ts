import type { Session } from '@liftline/domain';
import type { Knex } from 'knex';
import { publishNotification } from '../../repositories/notifications';
import { selectOrganization } from '../../repositories/organizations';
import {
  deleteExpiredSessions,
  deleteSession,
  deleteUserSessions,
  extendSession,
  insertSession,
} from '../../repositories/sessions';
import { selectUser } from '../../repositories/users';
import { deleteExpiredCodes } from '../../repositories/verificationCodes';
import type { ServiceContext, UserContext } from '../context';
import { signToken } from './tokens';

type SessionContext = Pick<ServiceContext, 'database' | 'settings'>;

async function buildSession(
  { database, settings }: SessionContext,
  userId: string,
  sessionId: string,
): Promise<Session> {
  const user = await selectUser(database, userId);
  const organization = await selectOrganization(database, user.orgId);
  const token = signToken(settings.JWT_SECRET, {
    sub: user.id,
    sid: sessionId,
    role: user.role,
    orgId: user.orgId,
  });
  return { token, user, organization };
}

export async function startSession(context: SessionContext, userId: string): Promise<Session> {
  return buildSession(context, userId, await insertSession(context.database, userId));
}

/** The new token has the same `sid`, so earlier tokens stay valid until they expire. */
export async function renewSession(context: UserContext): Promise<Session> {
  const { userId, sessionId } = context.actor;
  await extendSession(context.database, sessionId);
  return buildSession(context, userId, sessionId);
}

/** The session's row holds its push token, so both are removed. */
export async function signOut({ database, actor }: UserContext): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteSession(transaction, actor.sessionId);
    await publishNotification(transaction, { kind: 'sessionsRevoked', userId: actor.userId });
  });
}

export async function revokeUserSessions(
  transaction: Knex.Transaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await deleteUserSessions(transaction, userId, keptSessionId);
  await publishNotification(transaction, { kind: 'sessionsRevoked', userId });
}

/** Also disconnects the sockets of the expired sessions. */
export async function removeExpiredSessionsAndCodes(database: Knex): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const userId of new Set(await deleteExpiredSessions(transaction))) {
      await publishNotification(transaction, { kind: 'sessionsRevoked', userId });
    }
  });
  await deleteExpiredCodes(database);
}
