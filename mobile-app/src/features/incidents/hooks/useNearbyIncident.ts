import {
  getDistanceMeters,
  isStatusBefore,
  isTurnedDown,
  METERS_PER_MILE,
  type Coordinates,
  type Incident,
} from '@liftline/domain';
import { useActiveIncidents } from './useIncidentLists';

/** Finds another active incident that may be for the same patient: not yet loaded, and within a mile. */
export function useNearbyIncident(
  pickup: Coordinates,
  excludedId: string | undefined,
): Incident | undefined {
  return useActiveIncidents((incidents) =>
    incidents.find(
      (incident) =>
        incident.id !== excludedId &&
        incident.nextIncidentId === null &&
        (isStatusBefore(incident.status, 'patient_loaded') || isTurnedDown(incident)) &&
        getDistanceMeters(incident, pickup) <= METERS_PER_MILE,
    ),
  ).data;
}
