import {
  isFinalStatus,
  isTurnedDown,
  listCarriedTurndowns,
  type NamedLocation,
  type Turndown,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { ApiError, createValidationError } from '../../errors';
import { selectIncident } from '../../repositories/incidents/incidentDetails';
import {
  incrementIncidentVersion,
  lockIncident,
  type IncidentRow,
} from '../../repositories/incidents/incidentRows';
import { publishNotification } from '../../repositories/notifications';
import type { Actor } from '../../repositories/sessions';
import { writeAcknowledgement } from './acknowledgeIncident';
import { writeIncidentChange } from './changeIncident';
import { planStatusChange } from './changeIncidentStatus';

/**
 * Prepares "Request again": cancels the previous incident if it is aborted and still open,
 * acknowledges it otherwise, and returns the turndowns and places that the new request carries.
 */
export async function supersedeIncident(
  transaction: Knex.Transaction,
  actor: Actor,
  previousIncidentId: string,
): Promise<{
  turndowns: Turndown[];
  places: (NamedLocation | null)[];
  cancelledIncident?: IncidentRow;
}> {
  const incident = await lockIncident(transaction, previousIncidentId);
  if (incident?.requestingOrgId !== actor.orgId) {
    throw createValidationError({ previousIncidentId: 'Choose an incident of your organization' });
  }
  const details = await selectIncident(transaction, previousIncidentId);
  if (details.nextIncidentId) {
    throw new ApiError(
      'DUPLICATE_RECORD',
      `previousIncidentId was already requested again as incident ${details.nextIncidentId}`,
    );
  }
  if (!isTurnedDown(incident)) {
    throw new ApiError(
      'STATUS_CONFLICT',
      `previousIncidentId must be declined or aborted, but has status ${incident.status}`,
    );
  }

  const turndowns = listCarriedTurndowns(details);
  const places = [incident.place, incident.sendingHospital, incident.receivingHospital];
  const locked = {
    transaction,
    actor,
    incident,
    seenVersion: incident.version,
    changedAt: new Date(),
  };
  if (isFinalStatus(incident.status)) {
    await writeAcknowledgement(locked);
    // nextIncidentId is derived from the new request, and clients accept it only in a newer version.
    const version = await incrementIncidentVersion(transaction, incident.id);
    await publishNotification(transaction, {
      kind: 'incident',
      eventName: 'incident:updated',
      incidentId: incident.id,
      version,
      orgIds: [incident.requestingOrgId, incident.transportOrgId],
    });
    return { turndowns, places };
  }
  const cancellation = await planStatusChange(locked, { status: 'cancelled' });
  return { turndowns, places, cancelledIncident: await writeIncidentChange(locked, cancellation) };
}
