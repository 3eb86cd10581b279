import type { Organization } from '@liftline/domain';
import { createTestPlace } from '../records';
import type { AccessRow } from './accessRow';
import { AGENCY_USERS, ALL_ADMINS, ALL_USERS, PARTY_USERS } from './callers';

const POSITION = { lat: 39.22, lng: -105.99 };

// The linked agency finds the company's places in a search, but cannot change them.
const OWNER_ACCESS = {
  allowed: ['companyAdmin'],
  notFound: ['agencyAdmin', 'unrelated agencyAdmin', 'unrelated companyAdmin'],
} as const;

async function preparePlaceSearch(owner: Organization) {
  const { id, name } = await createTestPlace(owner);
  return { id, query: { q: name } };
}

export const PLACE_ROWS: AccessRow[] = [
  {
    route: 'GET /places/search',
    variant: "agency's place",
    prepareRequest: ({ agency }) => preparePlaceSearch(agency),
    allowed: ALL_USERS,
    successStatus: 200,
    listedFor: AGENCY_USERS,
  },
  {
    route: 'GET /places/search',
    variant: "company's place",
    prepareRequest: ({ company }) => preparePlaceSearch(company),
    allowed: ALL_USERS,
    successStatus: 200,
    listedFor: PARTY_USERS,
  },
  {
    route: 'GET /geocode/reverse',
    prepareRequest: () => ({ query: POSITION }),
    allowed: ALL_USERS,
    successStatus: 200,
  },
  {
    route: 'GET /places',
    prepareRequest: ({ company }) => createTestPlace(company),
    allowed: ALL_ADMINS,
    successStatus: 200,
    listedFor: ['companyAdmin'],
  },
  { route: 'GET /places/counts', allowed: ALL_ADMINS, successStatus: 200 },
  {
    route: 'POST /places',
    prepareRequest: () => ({ body: { kind: 'landing_zone', name: 'North Field', ...POSITION } }),
    allowed: ALL_ADMINS,
    successStatus: 201,
  },
  {
    route: 'POST /places/import',
    prepareRequest: () => ({
      query: { kind: 'landing_zone' },
      contentType: 'text/csv',
      body: 'name,lat,lng\nNorth Field,39.22,-105.99\n',
    }),
    allowed: ALL_ADMINS,
    successStatus: 200,
  },
  {
    route: 'PATCH /places/:id',
    prepareRequest: async ({ company }) => ({
      id: (await createTestPlace(company)).id,
      body: { name: 'Renamed' },
    }),
    ...OWNER_ACCESS,
    successStatus: 200,
  },
  {
    route: 'DELETE /places/:id',
    prepareRequest: ({ company }) => createTestPlace(company),
    ...OWNER_ACCESS,
    successStatus: 204,
  },
];
