import { randomUUID } from 'node:crypto';
import type {
  Aircraft,
  Organization,
  OrganizationKind,
  Place,
  Role,
  Session,
} from '@liftline/domain';
import { hashSync } from 'bcryptjs';
import { insertAircraft } from '../../src/repositories/aircraft';
import { insertOrganizationLink } from '../../src/repositories/organizationLinks';
import { insertOrganization } from '../../src/repositories/organizations';
import { insertPlace } from '../../src/repositories/places';
import { insertUser } from '../../src/repositories/users';
import { startSession } from '../../src/services/auth/sessions';
import { getTestServer } from './testServer';

export const TEST_PASSWORD = randomUUID();
// The minimum cost keeps tests fast; verification reads the cost from the hash.
const TEST_PASSWORD_HASH = hashSync(TEST_PASSWORD, 4);

export function createTestOrganization(
  kind: OrganizationKind,
  name = `Test ${kind}`,
): Promise<Organization> {
  return insertOrganization(getTestServer().database, {
    name,
    kind,
    baseLat: 39.2247,
    baseLng: -106.002,
    dispatchPhone: '303-555-0100',
  });
}

/** Creates a user with `TEST_PASSWORD` and returns a session for them. */
export async function createTestUser(organization: Organization, role: Role): Promise<Session> {
  const user = await insertUser(getTestServer().database, {
    orgId: organization.id,
    name: `Test ${role}`,
    email: `${randomUUID()}@example.org`,
    role,
    passwordHash: TEST_PASSWORD_HASH,
  });
  return startSession(getTestServer(), user.id);
}

export function createTestAircraft(
  company: Organization,
  overrides: Partial<Aircraft> = {},
): Promise<Aircraft> {
  return insertAircraft(getTestServer().database, {
    orgId: company.id,
    tailNumber: `N${randomUUID().slice(0, 8).toUpperCase()}`,
    mode: 'rotor',
    base: 'Frisco',
    ...overrides,
  });
}

export function createTestPlace(
  organization: Organization,
  overrides: Partial<Place> = {},
): Promise<Place> {
  return insertPlace(getTestServer().database, {
    orgId: organization.id,
    kind: 'landing_zone',
    name: 'Fairgrounds LZ',
    lat: 39.22,
    lng: -105.99,
    address: '',
    notes: '',
    ...overrides,
  });
}

/** Creates a transport company with one specialist and one helicopter, linked to `agency`. */
export async function createLinkedCompany(agency: Organization, name?: string) {
  const company = await createTestOrganization('transport_company', name);
  await insertOrganizationLink(getTestServer().database, {
    requestingOrgId: agency.id,
    transportOrgId: company.id,
  });
  return {
    company,
    specialist: await createTestUser(company, 'comm_specialist'),
    aircraft: await createTestAircraft(company),
  };
}

export async function createLinkedOrganizations() {
  const agency = await createTestOrganization('agency');
  return {
    agency,
    dispatcher: await createTestUser(agency, 'dispatcher'),
    ...(await createLinkedCompany(agency)),
  };
}
