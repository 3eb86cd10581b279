import { isPlainObject, toMerged } from 'es-toolkit';
import type { AccessRow } from '../access/accessRow';
import { ACCOUNT_ROWS } from '../access/accountRows';
import { AIRCRAFT_ROWS } from '../access/aircraftRows';
import { createCallers } from '../access/callers';
import { INCIDENT_ROWS } from '../access/incidentRows';
import { MESSAGE_ROWS } from '../access/messageRows';
import { PLACE_ROWS } from '../access/placeRows';
import { WEATHER_REASON } from '../mission';

export const ROUTE_ROWS = [
  ...ACCOUNT_ROWS,
  ...INCIDENT_ROWS,
  ...MESSAGE_ROWS,
  ...AIRCRAFT_ROWS,
  ...PLACE_ROWS,
];

const POSITION = { lat: 39.3, lng: -106.1 };
const PAGE_QUERY = { limit: 10, cursor: '' };
const PLACE_FIELDS = { kind: 'hospital', ...POSITION, address: '1 Main St', notes: 'Rooftop' };
const AIRCRAFT_FIELDS = { baseLat: 39.5, baseLng: -106, cruiseSpeedKnots: 120, inService: true };
const INCIDENT_SECTIONS = {
  stakeholder: { agency: 'Park County', unitId: 'Medic 1', receivingFacility: 'Denver Health' },
  scene: { weightKg: 80, hazards: 'Wires', lzNotes: 'North field', radioChannel: 'VMED28' },
  contact: { name: 'Dana Reyes', phone: '719-555-0142' },
};

/** The fields that the access table's requests omit, by row title or else by route. */
const OPTIONAL_FIELDS: Record<string, { query?: object; body?: object }> = {
  'GET /aircraft': { query: PAGE_QUERY },
  'GET /incidents': { query: { ...PAGE_QUERY, status: 'requested', q: 'Trauma' } },
  'GET /message-threads': { query: PAGE_QUERY },
  'GET /messages': { query: PAGE_QUERY },
  'GET /organization/links': { query: PAGE_QUERY },
  'GET /places': { query: { ...PAGE_QUERY, kind: 'hospital', q: 'Summit' } },
  'GET /places/search': { query: POSITION },
  'GET /transport-companies': { query: PAGE_QUERY },
  'GET /users': { query: { ...PAGE_QUERY, q: 'Dana' } },
  'PATCH /aircraft/:id (other fields)': {
    body: { ...AIRCRAFT_FIELDS, tailNumber: 'N1LL', mode: 'fixed' },
  },
  'PATCH /incidents/:id': { body: { ...INCIDENT_SECTIONS, ...POSITION, address: '1 Main St' } },
  'PATCH /organization': { body: { baseLat: 39, baseLng: -106, dispatchPhone: '303-555-0101' } },
  'PATCH /places/:id': { body: PLACE_FIELDS },
  'PATCH /users/:id': { body: { role: 'dispatcher', active: true } },
  'POST /aircraft': { body: AIRCRAFT_FIELDS },
  'POST /aircraft/:id/position': { body: { reportedAt: '2020-01-01T00:00:00Z' } },
  'POST /incidents (scene call)': {
    body: { ...INCIDENT_SECTIONS, address: '1 Main St', priorTurndown: WEATHER_REASON },
  },
  'POST /incidents (transfer)': {
    body: { transfer: { acceptingPhysician: 'Dr. Kim', transferNotes: 'Ventilated' } },
  },
  'POST /incidents/:id/status (decline)': { body: { declineCategory: 'crew' } },
  'POST /places': { body: PLACE_FIELDS },
  'POST /places/import': {
    query: { dryRun: 'true', nameColumn: 'name', latColumn: 'lat', lngColumn: 'lng' },
  },
};

export function getRowTitle({ route, variant }: AccessRow): string {
  return variant ? `${route} (${variant})` : route;
}

/** Returns the parts of a request that succeeds for `session`, with the optional fields set. */
export async function prepareValidRequest(row: AccessRow) {
  const { parties, sessions } = await createCallers();
  const session = row.allowed.map((name) => sessions[name]).at(0) ?? parties.dispatcher;
  const { id, query, body, contentType } = (await row.prepareRequest?.(parties, session)) ?? {};
  const optionalFields = OPTIONAL_FIELDS[getRowTitle(row)] ?? OPTIONAL_FIELDS[row.route] ?? {};
  const parts = toMerged({ id, query, body, contentType }, optionalFields);
  if (isPlainObject(parts.body) && parts.body.type === 'interfacility') {
    // The server ignores a scene position in a transfer.
    delete parts.body.lat;
    delete parts.body.lng;
  }
  return { session, parts };
}
