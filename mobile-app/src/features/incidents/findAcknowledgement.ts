import {
  getAcknowledgementCause,
  type Incident,
  type IncidentEvent,
  type PendingAcknowledgement,
} from '@liftline/domain';

/** Returns the other organization's first acknowledgement after `event`, if `event` needed one. */
export function findAcknowledgement(
  { events }: Incident,
  event: IncidentEvent,
): IncidentEvent | undefined {
  if (!getAcknowledgementCause(event)) {
    return undefined;
  }
  return events
    .slice(events.indexOf(event))
    .find(({ kind, byOrgId }) => kind === 'acknowledged' && byOrgId !== event.byOrgId);
}

export function findPendingAcknowledgement(
  incident: Incident,
  orgId: string,
): PendingAcknowledgement | undefined {
  return incident.pendingAcknowledgements.find((pending) => pending.orgId === orgId);
}
