import { randomUUID } from 'node:crypto';
import { generateEmailAddress, inviteTestUser, NEW_PASSWORD } from '../accounts';
import { TEST_PASSWORD } from '../records';
import type { AccessRow } from './accessRow';
import { AGENCY_USERS, ALL_ADMINS, ALL_CALLERS, ALL_USERS, OTHER_ADMINS } from './callers';

export const ACCOUNT_ROWS: AccessRow[] = [
  { route: 'GET /health', allowed: ALL_CALLERS, successStatus: 204 },
  {
    route: 'POST /auth/login',
    prepareRequest: ({ ems }) => ({ body: { email: ems.user.email, password: TEST_PASSWORD } }),
    allowed: ALL_CALLERS,
    successStatus: 200,
  },
  {
    route: 'POST /auth/reset',
    prepareRequest: () => ({ body: { email: generateEmailAddress() } }),
    allowed: ALL_CALLERS,
    successStatus: 202,
  },
  {
    route: 'POST /auth/password',
    prepareRequest: async ({ agencyAdmin }) => {
      const { email, code } = await inviteTestUser(agencyAdmin);
      return { body: { email, code, password: NEW_PASSWORD } };
    },
    allowed: ALL_CALLERS,
    successStatus: 204,
  },
  { route: 'POST /auth/refresh', allowed: ALL_USERS, successStatus: 200 },
  { route: 'POST /auth/logout', allowed: ALL_USERS, successStatus: 204 },
  {
    route: 'PUT /me/password',
    prepareRequest: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } }),
    allowed: ALL_USERS,
    successStatus: 204,
  },
  {
    route: 'PUT /me/push-token',
    prepareRequest: () => ({ body: { token: randomUUID(), platform: 'ios' } }),
    allowed: ALL_USERS,
    successStatus: 204,
  },
  {
    route: 'POST /me/test-alert',
    prepareRequest: () => ({ body: { type: 'message' } }),
    allowed: ALL_USERS,
    successStatus: 202,
  },
  {
    route: 'PATCH /organization',
    prepareRequest: () => ({ body: { name: 'Renamed' } }),
    allowed: ALL_ADMINS,
    successStatus: 200,
  },
  {
    route: 'GET /organization/links',
    prepareRequest: ({ agency }) => agency,
    allowed: ALL_ADMINS,
    successStatus: 200,
    listedFor: ['companyAdmin'],
  },
  {
    route: 'GET /transport-companies',
    prepareRequest: ({ company }) => company,
    allowed: ALL_USERS,
    successStatus: 200,
    listedFor: AGENCY_USERS,
  },
  {
    route: 'GET /users',
    prepareRequest: ({ ems }) => ems.user,
    allowed: ALL_ADMINS,
    successStatus: 200,
    listedFor: ['agencyAdmin'],
  },
  { route: 'GET /users/counts', allowed: ALL_ADMINS, successStatus: 200 },
  {
    route: 'POST /users',
    prepareRequest: () => ({
      body: { name: 'Alex Kim', email: generateEmailAddress(), role: 'admin' },
    }),
    allowed: ALL_ADMINS,
    successStatus: 201,
  },
  {
    route: 'PATCH /users/:id',
    prepareRequest: ({ ems }) => ({ id: ems.user.id, body: { name: 'Renamed' } }),
    allowed: ['agencyAdmin'],
    successStatus: 200,
    notFound: OTHER_ADMINS,
  },
  {
    route: 'POST /users/:id/invitation',
    prepareRequest: ({ agencyAdmin }) => inviteTestUser(agencyAdmin),
    allowed: ['agencyAdmin'],
    successStatus: 202,
    notFound: OTHER_ADMINS,
  },
];
