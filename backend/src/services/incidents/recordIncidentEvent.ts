import { getAcknowledgementCause, type IncidentEventName } from '@liftline/domain';
import type { Knex } from 'knex';
import { buildAcknowledgementUpsert } from '../../repositories/incidents/acknowledgements';
import {
  buildEventInsert,
  type IncidentRow,
  type TimelineEntry,
} from '../../repositories/incidents/incidentRows';
import { writeAndPublish } from '../../repositories/notifications';
import type { Actor } from '../../repositories/sessions';

function getSocketEventName(incident: IncidentRow, entry: TimelineEntry): IncidentEventName {
  if (entry.kind !== 'status') {
    return 'incident:updated';
  }
  return incident.status === 'requested' ? 'incident:created' : 'status:changed';
}

/**
 * Appends `entry` to the timeline of the new or changed `incident`, asks the other organization to
 * acknowledge it if it must, and notifies both. `otherWrites` run in the same statement.
 */
export async function recordIncidentEvent(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: TimelineEntry,
  otherWrites: Knex.QueryBuilder[] = [],
): Promise<void> {
  const { id: incidentId, requestingOrgId, transportOrgId, status, version, updatedAt } = incident;
  const writes = [...otherWrites, buildEventInsert(transaction, actor, incident, entry)];

  const cause = getAcknowledgementCause({ ...entry, status });
  if (cause) {
    const orgId = actor.orgId === requestingOrgId ? transportOrgId : requestingOrgId;
    writes.push(
      buildAcknowledgementUpsert(transaction, {
        incidentId,
        orgId,
        cause,
        version,
        createdAt: updatedAt,
      }),
    );
  }

  await writeAndPublish(transaction, writes, {
    kind: 'incident',
    eventName: getSocketEventName(incident, entry),
    incidentId,
    version,
    orgIds: [requestingOrgId, transportOrgId],
  });
}
