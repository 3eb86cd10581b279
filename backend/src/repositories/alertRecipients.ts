import type { Principal, PushToken } from '@liftline/domain';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../db/locks';
import { prepareQuery } from '../db/preparedStatements';

export interface AlertRecipient extends Principal {
  id: string;
  orgId: string;
}

/** Alerts that start within this time share their queries, which leaves time for status events. */
export const ALERT_BATCH_WINDOW_MS = 50;

function selectAlertRecipients(database: Knex, orgIds: string[]): Promise<AlertRecipient[]> {
  return prepareQuery(
    database('users')
      .join('organizations', 'organizations.id', 'orgId')
      .whereRaw('org_id = any(?)', [orgIds])
      .where({ active: true })
      .whereNotNull('passwordHash')
      .select<AlertRecipient[]>('users.id', 'orgId', 'role', 'kind as orgKind'),
  );
}

const getRecipientLoader = memoize(
  (database: Knex) =>
    new DataLoader(
      async (orgIdLists: readonly string[][]) => {
        const users = await selectAlertRecipients(database, orgIdLists.flat());
        return orgIdLists.map((orgIds) => users.filter((user) => orgIds.includes(user.orgId)));
      },
      { cache: false, batchScheduleFn: (runBatch) => setTimeout(runBatch, ALERT_BATCH_WINDOW_MS) },
    ),
);

/** The users of `orgIds` who can sign in. */
export function loadAlertRecipients(database: Knex, orgIds: string[]): Promise<AlertRecipient[]> {
  return getRecipientLoader(database).load(orgIds);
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
