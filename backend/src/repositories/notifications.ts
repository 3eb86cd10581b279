import type { AircraftPositionEvent, Alert, IncidentEventName } from '@liftline/domain';
import type { Knex } from 'knex';

export const NOTIFICATION_CHANNEL = 'liftline';

/** PostgreSQL limits a payload to 8,000 bytes, so a notification names a record by id. */
export type Notification =
  | { kind: 'message'; messageId: string; orgIds: string[] }
  | { kind: 'position'; position: AircraftPositionEvent }
  | { kind: 'fleet'; orgId: string }
  | { kind: 'incident'; eventName: IncidentEventName; incidentId: string }
  | { kind: 'sessionsRevoked'; userId: string }
  | { kind: 'userChanged'; userId: string }
  | { kind: 'organizationChanged'; orgId: string }
  | { kind: 'alert'; userId: string; alert: Alert };

/** Inside a transaction, every server process receives the notification after the commit. */
export async function publishNotification(
  database: Knex,
  ...notifications: Notification[]
): Promise<void> {
  const payloads = notifications.map((notification) => JSON.stringify(notification));
  await database.raw('select pg_notify(?, unnest(?::text[]))', [NOTIFICATION_CHANNEL, payloads]);
}
