import { randomUUID } from 'node:crypto';
import type { InvitedUser, Session } from '@liftline/domain';
import { vi } from 'vitest';
import { createClient } from './api';
import { createTestOrganization, createTestUser } from './records';
import { getTestServer } from './testServer';

export const NEW_PASSWORD = randomUUID();
export const CODE_PATTERN = /\b[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/m;

export function generateEmailAddress(): string {
  return `${randomUUID()}@example.org`;
}

/** Creates an agency with one administrator and one dispatcher. */
export async function createStaffedAgency() {
  const agency = await createTestOrganization('agency');
  return {
    agency,
    admin: await createTestUser(agency, 'admin'),
    dispatcher: await createTestUser(agency, 'dispatcher'),
  };
}

export function postLogin(email: string, password: string) {
  return createClient().post('/auth/login').send({ email, password });
}

export function postRefresh(session: { token: string }) {
  return createClient(session).post('/auth/refresh');
}

export function postReset(email: string) {
  return createClient().post('/auth/reset').send({ email });
}

export function postPassword(email: string, code: string, password: string = NEW_PASSWORD) {
  return createClient().post('/auth/password').send({ email, code, password });
}

export function putPassword(
  session: Session,
  currentPassword: string,
  newPassword: string = NEW_PASSWORD,
) {
  return createClient(session).put('/me/password').send({ currentPassword, newPassword });
}

export function postUser(admin: Session, overrides: object = {}) {
  return createClient(admin)
    .post('/users')
    .send({ name: 'Dana Reyes', email: generateEmailAddress(), role: 'ems', ...overrides });
}

export function patchUser(admin: Session, user: { id: string }, update: object) {
  return createClient(admin).patch(`/users/${user.id}`).send(update);
}

export function extractCode(emailText = ''): string {
  const match = CODE_PATTERN.exec(emailText);
  if (!match) {
    throw new Error(`Expected a code in the email, received ${JSON.stringify(emailText)}`);
  }
  return match[0];
}

export function getEmailsTo(address: string) {
  return getTestServer().sentEmails.filter(({ to }) => to === address);
}

export function getLatestCode(address: string): string {
  return extractCode(getEmailsTo(address).at(-1)?.text);
}

export async function inviteTestUser(admin: Session, overrides: object = {}) {
  const user = (await postUser(admin, overrides).expect(201)).body as InvitedUser;
  return { ...user, code: getLatestCode(user.email) };
}

/** The server sends a reset email after its response, so this waits for the email. */
export async function requestResetCode(address: string): Promise<string> {
  const previousEmailCount = getEmailsTo(address).length;
  await postReset(address).expect(202);
  await vi.waitUntil(() => getEmailsTo(address).length > previousEmailCount, { timeout: 10_000 });
  return getLatestCode(address);
}

/** Moves the expiry of the user's rows in `tableName` earlier, as if `interval` had passed. */
export async function advanceExpiry(
  tableName: 'sessions' | 'verificationCodes',
  userId: string,
  interval: string,
): Promise<void> {
  const { database } = getTestServer();
  await database(tableName)
    .where({ userId })
    .update({ expiresAt: database.raw('expires_at - ?::interval', [interval]) });
}
