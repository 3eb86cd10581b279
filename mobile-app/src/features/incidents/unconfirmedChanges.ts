import {
  isActionAllowedInState,
  isTransitionAllowed,
  type Incident,
  type IncidentStatus,
} from '@liftline/domain';
import type { IncidentCommand } from '@/api/services/incidentService';
import type { UnconfirmedChange } from '@/store/unconfirmedChangeStore';

const ACTIONS_BY_KIND = {
  aborted: 'abortIncident',
  reassigned: 'reassignIncident',
  details_updated: 'updateIncidentDetails',
} as const;

const CHANGE_LABELS: Partial<Record<IncidentCommand['kind'] | IncidentStatus, string>> = {
  accepted: 'Acceptance',
  declined: 'Decline',
  cancelled: 'Cancellation',
  aborted: 'Abort',
  reassigned: 'New assignment',
  details_updated: 'Update',
};

export function getCommandLabel(command: IncidentCommand): string {
  return (
    CHANGE_LABELS[command.kind === 'status' ? command.body.status : command.kind] ?? 'Status change'
  );
}

/** False once the timeline shows that the change arrived, or the incident no longer allows it. */
export function isOutstanding(
  { command, eventCount }: UnconfirmedChange,
  incident: Incident,
  userId: string,
): boolean {
  if (command.kind === 'status') {
    return isTransitionAllowed(incident, command.body.status);
  }
  const hasArrived = incident.events
    .slice(eventCount)
    .some(({ kind, byUserId }) => kind === command.kind && byUserId === userId);
  return !hasArrived && isActionAllowedInState(incident, ACTIONS_BY_KIND[command.kind]);
}

/** An incident that is missing from `activeIncidents` has closed, and allows no change. */
export function filterOutstandingChanges(
  changes: UnconfirmedChange[],
  activeIncidents: Incident[],
  userId: string,
): UnconfirmedChange[] {
  return changes.filter((change) => {
    const incident = activeIncidents.find(({ id }) => id === change.incidentId);
    return incident !== undefined && isOutstanding(change, incident, userId);
  });
}
