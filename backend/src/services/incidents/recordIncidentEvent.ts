import {
  getAcknowledgementCause,
  type IncidentEvent,
  type IncidentEventName,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { upsertPendingAcknowledgement } from '../../repositories/incidents/acknowledgements';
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

/**
 * Appends `entry` to the timeline of the just-written `incident`, asks the other organization to
 * acknowledge it if it must, and notifies both.
 */
export async function recordIncidentEvent(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: TimelineEntry,
): Promise<void> {
  const { id: incidentId, requestingOrgId, transportOrgId, status, version, updatedAt } = incident;
  await insertIncidentEvent(transaction, actor, incident, entry);

  const cause = getAcknowledgementCause({ ...entry, status });
  if (cause) {
    const orgId = actor.orgId === requestingOrgId ? transportOrgId : requestingOrgId;
    await upsertPendingAcknowledgement(transaction, {
      incidentId,
      orgId,
      cause,
      version,
      createdAt: updatedAt,
    });
  }

  await publishNotification(transaction, {
    kind: 'incident',
    eventName: getSocketEventName(incident, entry),
    incidentId,
  });
}
