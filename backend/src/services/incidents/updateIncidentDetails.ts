import type { Incident, IncidentUpdate } from '@liftline/domain';
import { flattenObject, isEqual } from 'es-toolkit';
import type { IncidentRow } from '../../repositories/incidents/incidentRows';
import type { UserContext } from '../context';
import { changeIncident } from './changeIncident';
import { resolveUpdatedLocation } from './incidentLocations';

/** Maps each name that the timeline uses for a detail to its value. */
function collectDetails(incident: IncidentRow): Record<string, unknown> {
  const { stakeholder, scene, contact, transfer } = incident;
  return {
    pin: [incident.lat, incident.lng],
    address: incident.address,
    place: incident.place?.id,
    sendingHospital: incident.sendingHospital,
    receivingHospital: incident.receivingHospital,
    ...flattenObject({ stakeholder, scene, contact, transfer }),
  };
}

function listChangedFields(previous: IncidentRow, next: IncidentRow): string[] {
  const previousDetails = collectDetails(previous);
  const nextDetails = collectDetails(next);
  return Object.keys(nextDetails).filter(
    (field) => !isEqual(previousDetails[field], nextDetails[field]),
  );
}

export function updateIncidentDetails(
  context: UserContext,
  incidentId: string,
  update: IncidentUpdate,
  seenVersion?: number,
): Promise<Incident> {
  return changeIncident(
    context,
    { incidentId, seenVersion },
    'updateIncidentDetails',
    async ({ transaction, actor, incident }) => {
      const columns = {
        ...(await resolveUpdatedLocation(transaction, actor.orgId, incident, update)),
        stakeholder: { ...incident.stakeholder, ...update.stakeholder },
        scene: { ...incident.scene, ...update.scene },
        contact: { ...incident.contact, ...update.contact },
        transfer: incident.transfer && { ...incident.transfer, ...update.transfer },
      };
      const changedFields = listChangedFields(incident, { ...incident, ...columns });
      return changedFields.length > 0
        ? { kind: 'details_updated', eventData: { changedFields }, columns }
        : undefined;
    },
  );
}
