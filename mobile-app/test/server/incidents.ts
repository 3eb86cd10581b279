import { randomUUID } from 'node:crypto';
import {
  getAcknowledgementCause,
  getCreateAction,
  getStatusAction,
  isActionAllowedInState,
  isFinalStatus,
  isTransitionAllowed,
  listCarriedTurndowns,
} from '@liftline/domain';
import type {
  Assignment,
  CategorizedReason,
  Coordinates,
  Incident,
  IncidentAction,
  IncidentEvent,
  IncidentEventData,
  IncidentListQuery,
  IncidentRequest,
  IncidentUpdate,
  StatusChange,
  User,
} from '@liftline/domain';
import { assertOrReject, getById, requirePermission, type Database } from './Database';
import { FLEET, ORGANIZATIONS, PLACES } from './fixtures';

export function listOrganizationRooms({ requestingOrgId, transportOrgId }: Incident): string[] {
  return [`org:${requestingOrgId}`, `org:${transportOrgId}`];
}

export function listReadableIncidents(database: Database, { orgId }: User): Incident[] {
  return database.incidents.filter((incident) =>
    [incident.requestingOrgId, incident.transportOrgId].includes(orgId),
  );
}

function isAwaitingUser(incident: Incident, user: User): boolean {
  return incident.pendingAcknowledgements.some(({ orgId }) => orgId === user.orgId);
}

export function listIncidents(
  database: Database,
  user: User,
  { scope, status, q = '', clientId }: IncidentListQuery,
): Incident[] {
  return listReadableIncidents(database, user).filter((incident) => {
    if (clientId) {
      return incident.clientId === clientId && incident.createdBy === user.id;
    }
    return scope === 'active'
      ? !incident.closedAt || isAwaitingUser(incident, user)
      : incident.number.includes(q) && (!status || incident.status === status);
  });
}

function appendEvent(
  incident: Incident,
  user: User,
  kind: IncidentEvent['kind'],
  eventData: IncidentEventData = {},
): void {
  const at = new Date().toISOString();
  const event: IncidentEvent = {
    id: randomUUID(),
    incidentId: incident.id,
    kind,
    status: incident.status,
    byUserId: user.id,
    byUserName: user.name,
    byOrgId: user.orgId,
    at,
    lat: null,
    lng: null,
    eventData,
  };
  incident.events.push(event);
  const cause = getAcknowledgementCause(event);
  if (cause) {
    const { requestingOrgId, transportOrgId } = incident;
    const orgId = user.orgId === requestingOrgId ? transportOrgId : requestingOrgId;
    incident.pendingAcknowledgements = [{ orgId, cause, createdAt: at }];
  }
}

/** Applies `changes`, which also acknowledges the incident for the user's organization. */
export function commitChange(
  database: Database,
  user: User,
  incident: Incident,
  changes: Partial<Incident> = {},
  event?: { kind: IncidentEvent['kind'] } & IncidentEventData,
): Incident {
  if (isAwaitingUser(incident, user)) {
    incident.pendingAcknowledgements = [];
    appendEvent(incident, user, 'acknowledged');
  }
  Object.assign(incident, changes);
  incident.version += 1;
  incident.updatedAt = new Date().toISOString();
  incident.closedAt ??= isFinalStatus(incident.status) ? incident.updatedAt : null;
  if (event) {
    const { kind, ...eventData } = event;
    appendEvent(incident, user, kind, eventData);
  }
  const eventName = changes.status ? 'status:changed' : 'incident:updated';
  database.emitEvent(listOrganizationRooms(incident), eventName, incident);
  return incident;
}

function requireAction(user: User, incident: Incident, action: IncidentAction): void {
  requirePermission(user, action);
  assertOrReject(isActionAllowedInState(incident, action), 'STATUS_CONFLICT');
}

function resolveLocation(request: IncidentRequest) {
  if (request.type === 'scene') {
    const { lat, lng, address, placeId } = request;
    return { lat, lng, address, place: placeId ? getById(PLACES, placeId) : null };
  }
  const sendingHospital = request.sendingHospital ?? getById(PLACES, request.sendingHospitalId);
  const receivingHospital =
    request.receivingHospital ?? getById(PLACES, request.receivingHospitalId);
  const { lat, lng, address } = sendingHospital;
  return { lat, lng, address, place: null, sendingHospital, receivingHospital };
}

const UNSET_FIELDS = {
  placeId: null,
  sendingHospitalId: null,
  receivingHospitalId: null,
  sendingHospital: null,
  receivingHospital: null,
  transfer: null,
  aircraftId: null,
  aircraft: null,
  etaMinutes: null,
  estimatedArrivalAt: null,
  declineReason: null,
  declineCategory: null,
  abort: null,
  priorTurndown: null,
  previousIncidentId: null,
  nextIncidentId: null,
  closedAt: null,
};

export function createIncident(database: Database, user: User, request: IncidentRequest): Incident {
  requirePermission(user, getCreateAction(request.type));
  const firstIncident = database.incidents.find(
    ({ clientId, createdBy }) => clientId === request.clientId && createdBy === user.id,
  );
  if (firstIncident) {
    return firstIncident;
  }
  const previous = database.incidents.find(({ id }) => id === request.previousIncidentId);
  assertOrReject(!previous?.nextIncidentId, 'DUPLICATE_RECORD');

  const incident: Incident = {
    ...UNSET_FIELDS,
    ...request,
    ...resolveLocation(request),
    id: randomUUID(),
    number: `270107-${String(database.incidents.length + 1).padStart(4, '0')}`,
    version: 1,
    status: 'requested',
    createdBy: user.id,
    requestingOrgId: user.orgId,
    requestingOrg: getById(ORGANIZATIONS, user.orgId),
    transportOrg: getById(ORGANIZATIONS, request.transportOrgId),
    turndowns: [
      ...(previous ? listCarriedTurndowns(previous) : []),
      ...(request.priorTurndown ? [{ ...request.priorTurndown, organizationName: null }] : []),
    ],
    pendingAcknowledgements: [],
    events: [],
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
  };
  appendEvent(incident, user, 'status');
  database.incidents.unshift(incident);
  database.emitEvent(listOrganizationRooms(incident), 'incident:created', incident);
  if (previous) {
    const status = previous.abort ? 'cancelled' : previous.status;
    commitChange(database, user, previous, { nextIncidentId: incident.id, status });
  }
  return incident;
}

export function findAssignedIncident(
  database: Database,
  aircraftId: unknown,
): Incident | undefined {
  return database.incidents.find(
    (incident) => incident.aircraftId === aircraftId && !incident.closedAt,
  );
}

/** Accepts a requested incident, or reassigns an accepted one. */
export function assignAircraft(
  database: Database,
  user: User,
  incident: Incident,
  { aircraftId, etaMinutes }: Assignment,
): Incident {
  const isAcceptance = incident.status === 'requested';
  requireAction(user, incident, isAcceptance ? 'acceptIncident' : 'reassignIncident');
  const assignedIncident = findAssignedIncident(database, aircraftId);
  assertOrReject(!assignedIncident || assignedIncident === incident, 'AIRCRAFT_UNAVAILABLE');
  const { tailNumber } = getById(FLEET, aircraftId);
  const changes: Partial<Incident> = {
    ...(isAcceptance && { status: 'accepted' }),
    aircraftId,
    aircraft: { id: aircraftId, tailNumber, position: null },
    etaMinutes,
    estimatedArrivalAt: new Date(Date.now() + etaMinutes * 60_000).toISOString(),
  };
  const kind = isAcceptance ? 'status' : 'reassigned';
  return commitChange(database, user, incident, changes, { kind, tailNumber, etaMinutes });
}

export function changeStatus(
  database: Database,
  user: User,
  incident: Incident,
  change: StatusChange,
): Incident {
  requirePermission(user, getStatusAction(change.status));
  assertOrReject(isTransitionAllowed(incident, change.status), 'STATUS_CONFLICT');
  return change.status === 'accepted'
    ? assignAircraft(database, user, incident, change)
    : commitChange(database, user, incident, change, { kind: 'status' });
}

export function abortMission(
  database: Database,
  user: User,
  incident: Incident,
  reason: CategorizedReason,
): Incident {
  requireAction(user, incident, 'abortIncident');
  const changes = {
    abort: { ...reason, abortedAt: new Date().toISOString() },
    aircraftId: null,
    aircraft: null,
    etaMinutes: null,
    estimatedArrivalAt: null,
  };
  return commitChange(database, user, incident, changes, { kind: 'aborted', ...reason });
}

export function updateDetails(
  database: Database,
  user: User,
  incident: Incident,
  update: IncidentUpdate,
): Incident {
  requireAction(user, incident, 'updateIncidentDetails');
  const changes = {
    ...update,
    stakeholder: { ...incident.stakeholder, ...update.stakeholder },
    scene: { ...incident.scene, ...update.scene },
    contact: { ...incident.contact, ...update.contact },
    transfer: incident.transfer && { ...incident.transfer, ...update.transfer },
  };
  const changedFields = update.lat === undefined ? [] : ['pin'];
  return commitChange(database, user, incident, changes, {
    kind: 'details_updated',
    changedFields,
  });
}

export function savePosition(
  database: Database,
  aircraftId: unknown,
  { lat, lng }: Coordinates,
): void {
  const incident = findAssignedIncident(database, aircraftId);
  if (incident?.aircraft) {
    const position = { lat, lng, reportedAt: new Date().toISOString() };
    incident.aircraft.position = position;
    database.emitEvent([`incident:${incident.id}`], 'aircraft:position', {
      incidentId: incident.id,
      aircraftId: incident.aircraft.id,
      ...position,
    });
  }
}
