import {
  ALERT_REPEAT_DURATION_MS,
  ALERT_REPEAT_INTERVAL_MS,
  buildAlertPayload,
  getChangeLabel,
  hasPermission,
} from '@liftline/domain';
import { claimDueAcknowledgements } from '../../repositories/incidents/acknowledgements';
import {
  selectIncidentRow,
  type IncidentRow,
  type TimelineEntry,
} from '../../repositories/incidents/incidentRows';
import type { ServiceContext, UserContext } from '../context';
import { deliverAlert } from './deliverAlert';

export function sendNewRequestAlert(context: ServiceContext, incident: IncidentRow): Promise<void> {
  return deliverAlert(context, {
    type: 'new_request',
    payload: buildAlertPayload('new_request', incident),
    orgIds: [incident.transportOrgId],
    isRecipient: (user) => user.role === 'comm_specialist',
  });
}

/** Alerts the requesting organization, and the specialists too if a requester made the change. */
export function sendChangeAlert(
  context: UserContext,
  incident: IncidentRow,
  entry: TimelineEntry,
): Promise<void> {
  const { actor } = context;
  const { requestingOrgId, transportOrgId } = incident;
  return deliverAlert(context, {
    type: 'status_change',
    payload: buildAlertPayload('status_change', incident, getChangeLabel(entry, incident.mode)),
    orgIds: actor.orgId === requestingOrgId ? [requestingOrgId, transportOrgId] : [requestingOrgId],
    isRecipient: (user) =>
      user.id !== actor.userId &&
      (user.orgId === requestingOrgId || user.role === 'comm_specialist'),
  });
}

/** Repeats the alert of each unacknowledged event that is due, to the users who can acknowledge. */
export async function repeatPendingAlerts(context: ServiceContext): Promise<void> {
  const now = new Date();
  const dueAcknowledgements = await claimDueAcknowledgements(context.database, {
    now,
    alertedBefore: new Date(now.getTime() - ALERT_REPEAT_INTERVAL_MS),
    createdAfter: new Date(now.getTime() - ALERT_REPEAT_DURATION_MS),
  });

  for (const { incidentId, orgId, cause } of dueAcknowledgements) {
    const incident = await selectIncidentRow(context.database, incidentId);
    const type = cause === 'requested' ? 'new_request' : 'status_change';
    void deliverAlert(context, {
      type,
      payload: buildAlertPayload(type, incident, cause === 'pin_moved' ? 'Pin moved' : undefined),
      orgIds: [orgId],
      isRecipient: (user) => hasPermission(user, 'acknowledgeIncident'),
    });
  }
}
