import { randomUUID } from 'node:crypto';
import {
  getNextStatus,
  type Aircraft,
  type Incident,
  type MissionStatus,
  type Page,
  type Session,
  type TransportCompany,
} from '@liftline/domain';
import { createClient } from './api';

/** Builds a valid scene call to the requester's first linked company. */
export async function buildSceneRequest(requester: Session, overrides: object = {}) {
  const response = await createClient(requester).get('/transport-companies').expect(200);
  return {
    clientId: randomUUID(),
    transportOrgId: (response.body as Page<TransportCompany>).items[0]?.id,
    type: 'scene',
    mode: 'rotor',
    lat: 39.2247,
    lng: -106.002,
    scene: { patientCount: 1, ageGroup: 'adult', complaint: 'Trauma' },
    contact: { phone: '719-555-0142' },
    ...overrides,
  };
}

export async function postIncident(requester: Session, overrides: object = {}) {
  return createClient(requester)
    .post('/incidents')
    .send(await buildSceneRequest(requester, overrides));
}

export async function createTestIncident(
  requester: Session,
  overrides: object = {},
): Promise<Incident> {
  const request = await buildSceneRequest(requester, overrides);
  const response = await createClient(requester).post('/incidents').send(request).expect(201);
  return response.body as Incident;
}

export async function fetchIncident(session: Session, incident: { id: string }): Promise<Incident> {
  const response = await createClient(session).get(`/incidents/${incident.id}`).expect(200);
  return response.body as Incident;
}

export function postStatus(session: Session, incident: Incident, body: object) {
  return createClient(session).post(`/incidents/${incident.id}/status`).send(body);
}

export function acceptIncident(specialist: Session, incident: Incident, aircraft: Aircraft) {
  return postStatus(specialist, incident, {
    status: 'accepted',
    aircraftId: aircraft.id,
    etaMinutes: 18,
  });
}

/** Creates an incident and moves it through each status up to `targetStatus`. */
export async function createIncidentInStatus(
  parties: { dispatcher: Session; specialist: Session; aircraft: Aircraft },
  targetStatus: MissionStatus,
): Promise<Incident> {
  let incident = await createTestIncident(parties.dispatcher);
  while (incident.status !== targetStatus) {
    const request =
      incident.status === 'requested'
        ? acceptIncident(parties.specialist, incident, parties.aircraft)
        : postStatus(parties.specialist, incident, { status: getNextStatus(incident.status) });
    incident = (await request.expect(200)).body as Incident;
  }
  return incident;
}
