import type { Principal, PushToken } from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../db/locks';
import { prepareQuery } from '../db/preparedStatements';

export interface AlertRecipient extends Principal {
  id: string;
  orgId: string;
}

/** The users of `orgIds` who can sign in. */
export function selectAlertRecipients(database: Knex, orgIds: string[]): Promise<AlertRecipient[]> {
  return prepareQuery(
    database('users')
      .join('organizations', 'organizations.id', 'orgId')
      .whereIn('orgId', orgIds)
      .where({ active: true })
      .whereNotNull('passwordHash')
      .select<AlertRecipient[]>('users.id', 'orgId', 'role', 'kind as orgKind'),
  );
}

export function selectPushTokens(
  database: Knex,
  userIds: readonly string[],
): Promise<(PushToken & { userId: string })[]> {
  return database('sessions')
    .whereIn('userId', userIds)
    .whereNotNull('pushToken')
    .select('userId', 'pushToken as token', 'pushPlatform as platform');
}

/** Moves the token to `sessionId`: a shared phone alerts only the user who signed in last. */
export async function assignPushToken(
  database: Knex,
  sessionId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `push-token:${token}`);
    await transaction('sessions')
      .where({ pushToken: token })
      .update({ pushToken: null, pushPlatform: null });
    await transaction('sessions')
      .where({ id: sessionId })
      .update({ pushToken: token, pushPlatform: platform });
  });
}
