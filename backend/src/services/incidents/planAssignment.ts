import type { Assignment } from '@liftline/domain';
import { ApiError } from '../../errors';
import { lockAircraft } from '../../repositories/aircraft';
import type { IncidentChange, LockedIncident } from './changeIncident';

/** The unique index on open incidents, not this check, rejects an aircraft that is on a mission. */
export async function planAssignment(
  { transaction, incident, changedAt }: LockedIncident,
  { aircraftId, etaMinutes }: Assignment,
): Promise<Omit<IncidentChange, 'kind'>> {
  const aircraft = await lockAircraft(transaction, incident.transportOrgId, aircraftId);
  // An aircraft taken out of service during its mission can still have its ETA revised.
  const isUsable = aircraft?.inService || aircraftId === incident.aircraftId;
  if (!isUsable || aircraft?.mode !== incident.mode) {
    throw new ApiError(
      'AIRCRAFT_UNAVAILABLE',
      `aircraftId ${aircraftId} is not an in-service aircraft of the company with mode ${incident.mode}`,
    );
  }
  const { tailNumber, base } = aircraft;
  const estimatedArrivalAt = new Date(changedAt.getTime() + etaMinutes * 60_000).toISOString();
  return {
    columns: { aircraftId, tailNumber, etaMinutes, estimatedArrivalAt },
    eventData: { tailNumber, base, etaMinutes },
  };
}
