import type { IncidentEvent, IncidentEventName } from '@liftline/domain';
import type { Knex } from 'knex';
import { insertIncidentEvent, type IncidentRow } from '../../repositories/incidents/incidentRows';
import { publishNotification } from '../../repositories/notifications';
import type { Actor } from '../../repositories/sessions';

export type TimelineEntry = Pick<IncidentEvent, 'kind' | 'eventData'>;

function getSocketEventName(incident: IncidentRow, entry: TimelineEntry): IncidentEventName {
  if (entry.kind !== 'status') {
    return 'incident:updated';
  }
  return incident.status === 'requested' ? 'incident:created' : 'status:changed';
}

/** Appends `entry` to the timeline of the just-written `incident`, and notifies both parties. */
export async function recordIncidentEvent(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: TimelineEntry,
): Promise<void> {
  await insertIncidentEvent(transaction, {
    ...entry,
    incidentId: incident.id,
    status: incident.status,
    byUserId: actor.userId,
    byUserName: actor.userName,
    byOrgId: actor.orgId,
    at: incident.updatedAt,
  });
  await publishNotification(transaction, {
    kind: 'incident',
    eventName: getSocketEventName(incident, entry),
    incidentId: incident.id,
  });
}
