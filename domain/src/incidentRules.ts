import { hasPermission, type Action, type Principal } from './permissions';
import type { Incident, Turndown } from './schemas/incident';
import type { IncidentType } from './schemas/incidentRequest';
import type { NamedLocation } from './schemas/place';
import { getNextStatus, isFinalStatus, isStatusBefore, type IncidentStatus } from './status';

export type IncidentState = Pick<Incident, 'status' | 'abort'>;

/** True while an aircraft is committed: accepted, and neither aborted nor final. */
export function isMissionInProgress({ status, abort }: IncidentState): boolean {
  return status !== 'requested' && !isFinalStatus(status) && abort === null;
}

const STATE_RULES = {
  acceptIncident: ({ status }) => status === 'requested',
  declineIncident: ({ status }) => status === 'requested',
  advanceIncident: isMissionInProgress,
  reportPosition: isMissionInProgress,
  reassignIncident: (state) =>
    isMissionInProgress(state) && isStatusBefore(state.status, 'on_scene'),
  abortIncident: (state) => isMissionInProgress(state) && isStatusBefore(state.status, 'landed'),
  cancelIncident: ({ status }) => isStatusBefore(status, 'landed'),
  updateIncidentDetails: ({ status, abort }) => isStatusBefore(status, 'landed') && abort === null,
} satisfies Partial<Record<Action, (state: IncidentState) => boolean>>;

/** An action that depends on the incident's state as well as on the user's role. */
export type IncidentAction = keyof typeof STATE_RULES;

export function isActionAllowedInState(state: IncidentState, action: IncidentAction): boolean {
  return STATE_RULES[action](state);
}

export function canActOnIncident(
  principal: Principal,
  state: IncidentState,
  action: IncidentAction,
): boolean {
  return hasPermission(principal, action) && isActionAllowedInState(state, action);
}

export function getCreateAction(type: IncidentType): Action {
  return type === 'scene' ? 'createSceneCall' : 'createTransfer';
}

export function getStatusAction(targetStatus: IncidentStatus): IncidentAction {
  switch (targetStatus) {
    case 'accepted':
      return 'acceptIncident';
    case 'declined':
      return 'declineIncident';
    case 'cancelled':
      return 'cancelIncident';
    default:
      return 'advanceIncident';
  }
}

export function isTransitionAllowed(state: IncidentState, targetStatus: IncidentStatus): boolean {
  const action = getStatusAction(targetStatus);
  const isOutOfOrder = action === 'advanceIncident' && targetStatus !== getNextStatus(state.status);
  return isActionAllowedInState(state, action) && !isOutOfOrder;
}

/** True when the company declined or aborted, after which the transport can be requested again. */
export function isTurnedDown({ status, abort }: IncidentState): boolean {
  return status === 'declined' || abort !== null;
}

export function canRepeatRequest(principal: Principal, incident: Incident): boolean {
  return (
    isTurnedDown(incident) &&
    !incident.nextIncidentId &&
    hasPermission(principal, getCreateAction(incident.type))
  );
}

/** Returns the decline or abort of the incident's own company. */
export function getCompanyTurndown(incident: Incident): Turndown | undefined {
  const category = incident.abort?.category ?? incident.declineCategory;
  const reason = incident.abort?.reason ?? incident.declineReason;
  return category && reason
    ? { organizationName: incident.transportOrg.name, category, reason }
    : undefined;
}

/** Returns the turndowns that a repeated request must disclose, oldest first. */
export function listCarriedTurndowns(previousIncident: Incident): Turndown[] {
  const companyTurndown = getCompanyTurndown(previousIncident);
  return companyTurndown
    ? [...previousIncident.turndowns, companyTurndown]
    : previousIncident.turndowns;
}

export const SAME_HOSPITAL_MESSAGE = 'Choose two different hospitals';

export function isSameHospital(first: NamedLocation, second: NamedLocation): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
