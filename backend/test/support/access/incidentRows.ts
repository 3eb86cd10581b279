import type { Session } from '@liftline/domain';
import { buildSceneRequest, createIncidentInStatus, createTestIncident } from '../incidents';
import { WEATHER_REASON } from '../mission';
import { createTestAircraft } from '../records';
import type { AccessRow } from './accessRow';
import { ALL_USERS, PARTY_USERS, REQUESTERS, UNRELATED_USERS, type Parties } from './callers';

const TRANSFER_FIELDS = {
  type: 'interfacility',
  sendingHospital: { name: 'Summit Medical Center', lat: 39.57, lng: -106.08 },
  receivingHospital: { name: 'Denver Health', lat: 39.73, lng: -104.99 },
};

const SPECIALIST_ACCESS = {
  allowed: ['specialist'],
  successStatus: 200,
  notFound: UNRELATED_USERS,
} as const;

/** A caller with no linked company names the parties' company, so that the body is valid. */
async function prepareNewIncident({ company }: Parties, caller: Session, overrides?: object) {
  const request = await buildSceneRequest(caller, overrides);
  return { body: { ...request, transportOrgId: request.transportOrgId ?? company.id } };
}

async function prepareRequestedIncident(parties: Parties, body?: object) {
  const { id } = await createTestIncident(parties.dispatcher);
  return { id, body };
}

async function prepareAcceptedIncident(parties: Parties, body: object) {
  const aircraft = await createTestAircraft(parties.company);
  const { id } = await createIncidentInStatus({ ...parties, aircraft }, 'accepted');
  return { id, body };
}

async function buildAssignment({ company }: Parties) {
  return { aircraftId: (await createTestAircraft(company)).id, etaMinutes: 18 };
}

export const INCIDENT_ROWS: AccessRow[] = [
  ...['active', 'recent'].map((scope): AccessRow => ({
    route: 'GET /incidents',
    variant: scope,
    prepareRequest: async (parties) => ({
      ...(await prepareRequestedIncident(parties)),
      query: { scope },
    }),
    allowed: ALL_USERS,
    successStatus: 200,
    listedFor: PARTY_USERS,
  })),
  {
    route: 'GET /incidents',
    variant: 'by clientId',
    prepareRequest: async ({ dispatcher }) => {
      const { id, clientId } = await createTestIncident(dispatcher);
      return { id, query: { clientId } };
    },
    allowed: ALL_USERS,
    successStatus: 200,
    listedFor: ['dispatcher'],
  },
  {
    route: 'POST /incidents',
    variant: 'scene call',
    prepareRequest: (parties, caller) => prepareNewIncident(parties, caller),
    allowed: [...REQUESTERS, 'unrelated dispatcher', 'unrelated ems'],
    successStatus: 201,
  },
  {
    route: 'POST /incidents',
    variant: 'transfer',
    prepareRequest: (parties, caller) => prepareNewIncident(parties, caller, TRANSFER_FIELDS),
    allowed: ['dispatcher', 'unrelated dispatcher'],
    successStatus: 201,
  },
  {
    route: 'GET /incidents/:id',
    prepareRequest: (parties) => prepareRequestedIncident(parties),
    allowed: PARTY_USERS,
    successStatus: 200,
    notFound: UNRELATED_USERS,
  },
  {
    route: 'PATCH /incidents/:id',
    prepareRequest: (parties) => prepareRequestedIncident(parties, { scene: { hazards: 'Wires' } }),
    allowed: [...REQUESTERS, 'specialist'],
    successStatus: 200,
    notFound: UNRELATED_USERS,
  },
  {
    route: 'POST /incidents/:id/acknowledgement',
    prepareRequest: (parties) => prepareRequestedIncident(parties, { version: 1 }),
    allowed: [...REQUESTERS, 'specialist'],
    successStatus: 200,
    notFound: UNRELATED_USERS,
  },
  {
    route: 'POST /incidents/:id/status',
    variant: 'cancel',
    prepareRequest: (parties) => prepareRequestedIncident(parties, { status: 'cancelled' }),
    allowed: REQUESTERS,
    successStatus: 200,
    notFound: UNRELATED_USERS,
  },
  {
    route: 'POST /incidents/:id/status',
    variant: 'accept',
    prepareRequest: async (parties) =>
      prepareRequestedIncident(parties, {
        status: 'accepted',
        ...(await buildAssignment(parties)),
      }),
    ...SPECIALIST_ACCESS,
  },
  {
    route: 'POST /incidents/:id/status',
    variant: 'decline',
    prepareRequest: (parties) =>
      prepareRequestedIncident(parties, { status: 'declined', declineReason: 'Crew rest' }),
    ...SPECIALIST_ACCESS,
  },
  {
    route: 'POST /incidents/:id/status',
    variant: 'advance',
    prepareRequest: (parties) => prepareAcceptedIncident(parties, { status: 'en_route' }),
    ...SPECIALIST_ACCESS,
  },
  {
    route: 'PUT /incidents/:id/assignment',
    prepareRequest: async (parties) =>
      prepareAcceptedIncident(parties, await buildAssignment(parties)),
    ...SPECIALIST_ACCESS,
  },
  {
    route: 'POST /incidents/:id/abort',
    prepareRequest: (parties) => prepareAcceptedIncident(parties, WEATHER_REASON),
    ...SPECIALIST_ACCESS,
  },
];
