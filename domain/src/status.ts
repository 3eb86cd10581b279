/** The statuses of a completed mission, in order. */
export const MISSION_STATUSES = [
  'requested',
  'accepted',
  'en_route',
  'on_scene',
  'patient_loaded',
  'in_flight',
  'landed',
  'closed',
] as const;
export type MissionStatus = (typeof MISSION_STATUSES)[number];

export const INCIDENT_STATUSES = [...MISSION_STATUSES, 'declined', 'cancelled'] as const;
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

/** Returns the index of `status` in `MISSION_STATUSES`, or -1 for `declined` and `cancelled`. */
export function getMissionStatusIndex(status: IncidentStatus): number {
  return MISSION_STATUSES.findIndex((missionStatus) => missionStatus === status);
}

export function isFinalStatus(status: IncidentStatus): boolean {
  return status === 'closed' || status === 'declined' || status === 'cancelled';
}

/** True when `status` is open and precedes `laterStatus`. */
export function isStatusBefore(status: IncidentStatus, laterStatus: MissionStatus): boolean {
  return (
    !isFinalStatus(status) && getMissionStatusIndex(status) < getMissionStatusIndex(laterStatus)
  );
}

export function getNextStatus(status: IncidentStatus): MissionStatus | undefined {
  return isFinalStatus(status) ? undefined : MISSION_STATUSES[getMissionStatusIndex(status) + 1];
}
