/** What other users do on their own phones. A returned incident is the server's live record. */
import { randomUUID } from 'node:crypto';
import {
  buildAlertPayload,
  getMissionStatusIndex,
  incidentRequestSchema,
  MISSION_STATUSES,
} from '@liftline/domain';
import type {
  Alert,
  AlertType,
  Coordinates,
  Incident,
  IncidentRequestBody,
  IncidentUpdate,
  MessageThread,
  MissionStatus,
  StatusChange,
  User,
} from '@liftline/domain';
import { getById } from '../server/Database';
import {
  AGENCY,
  COMPANY,
  DISPATCHER,
  HELICOPTER,
  MEDIC,
  SCENE_POSITION,
  SECOND_SPECIALIST,
} from '../server/fixtures';
import {
  abortMission,
  changeStatus,
  commitChange,
  createIncident,
  savePosition,
  updateDetails,
} from '../server/incidents';
import { createMessage } from '../server/messages';
import { runAction, server } from './testApp';

/** Stores a scene call without waiting for the app. */
export function insertIncident(
  user = DISPATCHER,
  overrides: Partial<IncidentRequestBody> = {},
): Incident {
  const request = incidentRequestSchema.parse({
    clientId: randomUUID(),
    transportOrgId: COMPANY.id,
    type: 'scene',
    mode: 'rotor',
    ...SCENE_POSITION,
    address: 'US-285 mile 190',
    stakeholder: { agency: AGENCY.name },
    scene: { patientCount: 1, ageGroup: 'adult', complaint: 'Fall from a roof' },
    contact: { phone: '7195550177' },
    ...overrides,
  });
  return createIncident(server.database, user, request);
}

export function createTestIncident(...parameters: Parameters<typeof insertIncident>) {
  return runAction(() => insertIncident(...parameters));
}

async function postStatus(user: User, incident: Incident, change: StatusChange): Promise<void> {
  await runAction(() => changeStatus(server.database, user, incident, change));
}

/** Takes the incident through every status up to `targetStatus`. It is accepted with ETA 18. */
export async function advanceIncident(
  incident: Incident,
  targetStatus: MissionStatus,
): Promise<void> {
  const statuses = MISSION_STATUSES.slice(
    getMissionStatusIndex(incident.status) + 1,
    getMissionStatusIndex(targetStatus) + 1,
  );
  for (const status of statuses) {
    const change =
      status === 'accepted' ? { status, aircraftId: HELICOPTER.id, etaMinutes: 18 } : { status };
    await postStatus(SECOND_SPECIALIST, incident, change);
  }
}

export async function createMission(status: MissionStatus): Promise<Incident> {
  const incident = await createTestIncident();
  await advanceIncident(incident, status);
  return incident;
}

export async function declineIncident(incident: Incident): Promise<void> {
  await postStatus(SECOND_SPECIALIST, incident, {
    status: 'declined',
    declineCategory: 'weather',
    declineReason: 'Low ceiling',
  });
}

export async function cancelIncident(incident: Incident): Promise<void> {
  await postStatus(MEDIC, incident, { status: 'cancelled' });
}

export async function abortIncident(incident: Incident): Promise<void> {
  await runAction(() =>
    abortMission(server.database, SECOND_SPECIALIST, incident, {
      category: 'weather',
      reason: 'Icing over the pass',
    }),
  );
}

export async function reportPosition(coordinates: Coordinates): Promise<void> {
  await runAction(() => savePosition(server.database, HELICOPTER.id, coordinates));
}

/** Stores a message without waiting for the app. */
export function insertMessage(
  sender: User,
  incident: Incident,
  body: string,
  thread: MessageThread = 'transport',
): void {
  createMessage(server.database, sender, {
    incidentId: incident.id,
    thread,
    body,
    clientId: randomUUID(),
  });
}

export function postMessage(...parameters: Parameters<typeof insertMessage>) {
  return runAction(() => insertMessage(...parameters));
}

/** Returns the bodies of the stored messages, oldest first. */
export function listMessageBodies(): string[] {
  return server.database.messages.map(({ body }) => body).reverse();
}

export function buildAlert(type: AlertType, incident: Incident, thread?: MessageThread): Alert {
  return { id: randomUUID(), type, thread, ...buildAlertPayload(type, incident) };
}

export async function sendAlert(recipient: User, alert: Alert): Promise<void> {
  await runAction(() => server.emitEvent([`user:${recipient.id}`], 'alert:new', alert));
}

/** Changes the stored user without notifying the app. */
export function updateUser(user: User, changes: Partial<User>): void {
  Object.assign(getById(server.database.users, user.id), changes);
}

export async function acknowledgeIncident(
  incident: Incident,
  user = SECOND_SPECIALIST,
): Promise<void> {
  await runAction(() => commitChange(server.database, user, incident));
}

export async function updateIncident(
  user: User,
  incident: Incident,
  update: IncidentUpdate,
): Promise<void> {
  await runAction(() => updateDetails(server.database, user, incident, update));
}
