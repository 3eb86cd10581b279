import type { Session } from '@liftline/domain';
import { createLinkedOrganizations, createTestUser } from '../records';

export const REQUESTERS = ['dispatcher', 'ems'] as const;
export const AGENCY_USERS = [...REQUESTERS, 'agencyAdmin'] as const;
export const COMPANY_USERS = ['specialist', 'companyAdmin'] as const;
export const PARTY_USERS = [...AGENCY_USERS, ...COMPANY_USERS] as const;
export const UNRELATED_USERS = PARTY_USERS.map((name) => `unrelated ${name}` as const);
export const ALL_USERS = [...PARTY_USERS, ...UNRELATED_USERS];
export const ALL_CALLERS = [...ALL_USERS, 'signedOut'] as const;
export const OTHER_ADMINS = [
  'companyAdmin',
  'unrelated agencyAdmin',
  'unrelated companyAdmin',
] as const;
export const ALL_ADMINS = ['agencyAdmin', ...OTHER_ADMINS] as const;

export type CallerName = (typeof ALL_CALLERS)[number];
export type Parties = Awaited<ReturnType<typeof createParties>>;

async function createParties() {
  const parties = await createLinkedOrganizations();
  return {
    ...parties,
    ems: await createTestUser(parties.agency, 'ems'),
    agencyAdmin: await createTestUser(parties.agency, 'admin'),
    companyAdmin: await createTestUser(parties.company, 'admin'),
  };
}

/**
 * Creates every role in a linked agency and company, which own the records under test, and in an
 * unrelated pair. `sessions` has no entry for `signedOut`.
 */
export async function createCallers() {
  const [parties, unrelatedParties] = await Promise.all([createParties(), createParties()]);
  const sessions: Partial<Record<CallerName, Session>> = {};
  for (const name of PARTY_USERS) {
    sessions[name] = parties[name];
    sessions[`unrelated ${name}`] = unrelatedParties[name];
  }
  return { parties, sessions };
}
