import type { AircraftPositionEvent, Alert, IncidentEventName } from '@liftline/domain';
import type { Knex } from 'knex';
import { prepareQuery, runPreparedSql } from '../db/preparedStatements';

export const NOTIFICATION_CHANNEL = 'liftline';

/** PostgreSQL limits a payload to 8,000 bytes, so a notification names a record by id. */
export type Notification =
  | { kind: 'message'; messageId: string; orgIds: string[] }
  | { kind: 'position'; position: AircraftPositionEvent }
  | { kind: 'fleet'; orgId: string }
  | {
      kind: 'incident';
      eventName: IncidentEventName;
      incidentId: string;
      version: number;
      orgIds: string[];
    }
  | { kind: 'sessionsRevoked'; userId: string }
  | { kind: 'userChanged'; userId: string }
  | { kind: 'organizationChanged'; orgId: string }
  | { kind: 'alert'; userIds: string[]; alert: Alert };

function buildNotifyQuery(database: Knex, notifications: Notification[]) {
  const payloads = JSON.stringify(notifications);
  return database.select(
    database.raw('pg_notify(?, json_array_elements(?)::text)', [NOTIFICATION_CHANNEL, payloads]),
  );
}

/** Inside a transaction, every server process receives the notification after the commit. */
export async function publishNotification(
  database: Knex,
  ...notifications: Notification[]
): Promise<void> {
  await prepareQuery(buildNotifyQuery(database, notifications), 'publishNotification');
}

/**
 * Runs `writes` and publishes `notification` in one round trip. The writes become the parts of one
 * statement, so they run in no defined order and do not see each other's rows.
 */
export async function writeAndPublish(
  database: Knex,
  writes: Knex.QueryBuilder[],
  notification: Notification,
): Promise<void> {
  const query = buildNotifyQuery(database, [notification]);
  for (const [index, write] of writes.entries()) {
    query.with(`write${index}`, write);
  }
  const { sql, bindings } = query.toSQL();
  await runPreparedSql(database, sql, bindings);
}
