import {
  getStatusAction,
  isFinalStatus,
  isTransitionAllowed,
  type Incident,
  type StatusChange,
} from '@liftline/domain';
import { ApiError } from '../../errors';
import type { UserContext } from '../context';
import { changeIncident, type IncidentChange, type LockedIncident } from './changeIncident';
import { planAssignment } from './planAssignment';

async function planStatusDetails(
  locked: LockedIncident,
  change: StatusChange,
): Promise<Omit<IncidentChange, 'kind'>> {
  switch (change.status) {
    case 'accepted':
      return planAssignment(locked, change);
    case 'declined':
      return {
        columns: { declineReason: change.declineReason, declineCategory: change.declineCategory },
        eventData: { reason: change.declineReason, category: change.declineCategory },
      };
    default:
      return { columns: {}, eventData: {} };
  }
}

export async function planStatusChange(
  locked: LockedIncident,
  change: StatusChange,
): Promise<IncidentChange> {
  const { status } = change;
  if (!isTransitionAllowed(locked.incident, status)) {
    throw new ApiError(
      'STATUS_CONFLICT',
      `status cannot change from ${locked.incident.status} to ${status}`,
    );
  }
  const { columns, eventData } = await planStatusDetails(locked, change);
  const closedAt = isFinalStatus(status) ? locked.changedAt.toISOString() : null;
  return { kind: 'status', eventData, columns: { ...columns, status, closedAt } };
}

export function changeIncidentStatus(
  context: UserContext,
  incidentId: string,
  change: StatusChange,
  seenVersion?: number,
): Promise<Incident> {
  return changeIncident(
    context,
    { incidentId, seenVersion },
    getStatusAction(change.status),
    (locked) => planStatusChange(locked, change),
  );
}
