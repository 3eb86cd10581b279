import { randomUUID } from 'node:crypto';
import type { Aircraft, Incident, IncidentStatus, Page, TransportCompany } from '@liftline/domain';
import { EMAILS, type TestServer } from './fixtures';

/** The location of the seeded scene call that is en route, as its card shows it. */
export const EN_ROUTE_CARD = /US-285 near Fairplay/;

export const WEATHER_REASON = { category: 'weather', reason: 'Ceiling below minimums' };

export async function sendSceneRequest(
  server: TestServer,
  overrides: object = {},
  email = EMAILS.newDispatcher,
): Promise<Incident> {
  const callApi = await server.signInUser(email);
  const { items: companies } = await callApi<Page<TransportCompany>>('GET', '/transport-companies');
  return callApi<Incident>('POST', '/incidents', {
    clientId: randomUUID(),
    transportOrgId: companies[0]?.id,
    type: 'scene',
    mode: 'rotor',
    lat: 40.0112,
    lng: -106.3718,
    address: 'CO-9 near Kremmling',
    stakeholder: { unitId: 'Engine 4' },
    scene: { patientCount: 1, ageGroup: 'adult', complaint: 'Trauma, motorcycle' },
    contact: { phone: '970-555-0163' },
    ...overrides,
  });
}

export async function addRotorAircraft(server: TestServer, tailNumber: string): Promise<void> {
  const callApi = await server.signInUser(EMAILS.companyAdmin);
  await callApi('POST', '/aircraft', { tailNumber, mode: 'rotor', base: 'Leadville' });
}

export async function fetchEnRouteIncident(server: TestServer): Promise<Incident> {
  const callApi = await server.signInUser(EMAILS.specialist);
  const {
    items: [incident],
  } = await callApi<Page<Incident>>('GET', '/incidents?status=en_route');
  if (!incident) {
    throw new Error('No incident has status en_route');
  }
  return incident;
}

/** Applies the statuses in order as the specialist. Accepting assigns N135SA with ETA 18. */
export async function applyStatuses(
  server: TestServer,
  incident: Incident,
  statuses: IncidentStatus[],
): Promise<void> {
  const callApi = await server.signInUser(EMAILS.specialist);
  const { items: fleet } = await callApi<Page<Aircraft>>('GET', '/aircraft');
  const aircraftId = fleet.find(({ tailNumber }) => tailNumber === 'N135SA')?.id;
  for (const status of statuses) {
    await callApi('POST', `/incidents/${incident.id}/status`, {
      status,
      aircraftId,
      etaMinutes: 18,
      declineCategory: WEATHER_REASON.category,
      declineReason: WEATHER_REASON.reason,
    });
  }
}
