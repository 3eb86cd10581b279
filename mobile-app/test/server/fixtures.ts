import { randomUUID } from 'node:crypto';
import type {
  Aircraft,
  Organization,
  OrganizationKind,
  Place,
  Role,
  TransportMode,
  User,
} from '@liftline/domain';

export const PASSWORD = 'correct horse battery';
export const BASE_POSITION = { lat: 39.2247, lng: -106.002 };
export const SCENE_POSITION = { lat: 39.3, lng: -105.9 };
export const GEOCODED_ADDRESS = '7.5 mi NE of Fairplay, CO';

function buildOrganization(
  name: string,
  kind: OrganizationKind,
  dispatchPhone: string,
): Organization {
  const { lat: baseLat, lng: baseLng } = BASE_POSITION;
  const createdAt = '2026-01-01T00:00:00.000Z';
  return { id: randomUUID(), name, kind, dispatchPhone, baseLat, baseLng, createdAt };
}

export function buildUser(name: string, role: Role, orgId: string): User {
  const id = randomUUID();
  const email = `${name.replace(' ', '.').toLowerCase()}@example.org`;
  return { id, authId: id, orgId, name, email, role, active: true, invited: false, pushTokens: [] };
}

export const AGENCY = buildOrganization('Park EMS', 'agency', '7195550100');
export const COMPANY = buildOrganization('Summit Air', 'transport_company', '3035550111');
export const SECOND_COMPANY = buildOrganization('Mesa Air', 'transport_company', '9705550122');
export const ORGANIZATIONS = [AGENCY, COMPANY, SECOND_COMPANY];

export const DISPATCHER = buildUser('Dana Reyes', 'dispatcher', AGENCY.id);
export const MEDIC = buildUser('Eli Novak', 'ems', AGENCY.id);
export const AGENCY_ADMIN = buildUser('Ada Brandt', 'admin', AGENCY.id);
export const SPECIALIST = buildUser('Sam Okafor', 'comm_specialist', COMPANY.id);
export const SECOND_SPECIALIST = buildUser('Tess Lund', 'comm_specialist', COMPANY.id);
export const COMPANY_ADMIN = buildUser('Cleo Marsh', 'admin', COMPANY.id);
export const USERS = [
  DISPATCHER,
  MEDIC,
  AGENCY_ADMIN,
  SPECIALIST,
  SECOND_SPECIALIST,
  COMPANY_ADMIN,
];

function buildAircraft(tailNumber: string, mode: TransportMode): Aircraft {
  return {
    id: randomUUID(),
    orgId: COMPANY.id,
    tailNumber,
    mode,
    base: 'Frisco',
    baseLat: 39.57,
    baseLng: -106.08,
    cruiseSpeedKnots: 120,
    inService: true,
    incidentId: null,
    available: true,
    hasTrackerKey: false,
  };
}

export const HELICOPTER = buildAircraft('N911SA', 'rotor');
export const AIRPLANE = buildAircraft('N200SA', 'fixed');
export const FLEET = [HELICOPTER, AIRPLANE];

function buildPlace(fields: Pick<Place, 'kind' | 'name' | 'lat' | 'lng'>, notes = ''): Place {
  return { id: randomUUID(), orgId: AGENCY.id, address: '', notes, ...fields };
}

export const BALLFIELD = buildPlace(
  { kind: 'landing_zone', name: 'Alma Ballfield', lat: 39.28, lng: -106.06 },
  'Grass, lights on the east side',
);
const FAIRGROUNDS = buildPlace(
  { kind: 'landing_zone', name: 'County Fairgrounds', lat: 39.22, lng: -105.99 },
  'Gravel lot',
);
export const RURAL_HOSPITAL = buildPlace({
  kind: 'hospital',
  name: 'Lake Clinic',
  lat: 39.25,
  lng: -106.3,
});
export const TRAUMA_CENTER = buildPlace({
  kind: 'hospital',
  name: 'Metro General',
  lat: 39.73,
  lng: -104.99,
});
export const PLACES = [BALLFIELD, FAIRGROUNDS, RURAL_HOSPITAL, TRAUMA_CENTER];
