import { createTestAircraft } from '../records';
import type { AccessRow } from './accessRow';
import { COMPANY_USERS } from './callers';

const UNRELATED_COMPANY_USERS = ['unrelated specialist', 'unrelated companyAdmin'] as const;
const ADMIN_ACCESS = { allowed: ['companyAdmin'], notFound: ['unrelated companyAdmin'] } as const;

export const AIRCRAFT_ROWS: AccessRow[] = [
  {
    route: 'GET /aircraft',
    prepareRequest: ({ aircraft }) => aircraft,
    allowed: [...COMPANY_USERS, ...UNRELATED_COMPANY_USERS],
    successStatus: 200,
    listedFor: COMPANY_USERS,
  },
  {
    route: 'POST /aircraft',
    prepareRequest: () => ({ body: { tailNumber: 'N911LL', mode: 'rotor', base: 'Frisco' } }),
    allowed: ['companyAdmin', 'unrelated companyAdmin'],
    successStatus: 201,
  },
  {
    route: 'PATCH /aircraft/:id',
    variant: 'inService',
    prepareRequest: ({ aircraft }) => ({ id: aircraft.id, body: { inService: false } }),
    allowed: COMPANY_USERS,
    successStatus: 200,
    notFound: UNRELATED_COMPANY_USERS,
  },
  {
    route: 'PATCH /aircraft/:id',
    variant: 'other fields',
    prepareRequest: ({ aircraft }) => ({ id: aircraft.id, body: { base: 'Pueblo' } }),
    ...ADMIN_ACCESS,
    successStatus: 200,
  },
  {
    route: 'DELETE /aircraft/:id',
    prepareRequest: ({ company }) => createTestAircraft(company),
    ...ADMIN_ACCESS,
    successStatus: 204,
  },
  {
    route: 'POST /aircraft/:id/tracker-key',
    prepareRequest: ({ aircraft }) => aircraft,
    ...ADMIN_ACCESS,
    successStatus: 201,
  },
  {
    route: 'POST /aircraft/:id/position',
    prepareRequest: ({ aircraft }) => ({ id: aircraft.id, body: { lat: 39.4, lng: -106.1 } }),
    allowed: ['specialist'],
    successStatus: 204,
    notFound: ['unrelated specialist'],
  },
];
