import jwt from 'jsonwebtoken';
import { expect, it, vi } from 'vitest';
import { verifyPassword } from '../../src/gateways/passwordPool';
import { updateUserRow } from '../../src/repositories/users';
import {
  createStaffedAgency,
  generateEmailAddress,
  inviteTestUser,
  patchUser,
  postLogin,
} from '../support/accounts';
import { createLinkedOrganizations, TEST_PASSWORD } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

vi.mock('../../src/gateways/passwordPool', { spy: true });

setUpTestServer();

it('returns a token with the role and organization', async () => {
  const { dispatcher, agency } = await createLinkedOrganizations();

  const response = await postLogin(dispatcher.user.email, TEST_PASSWORD);

  expect(jwt.decode(response.body.token)).toMatchObject({
    sub: dispatcher.user.id,
    role: 'dispatcher',
    orgId: agency.id,
  });
});

it('ignores case and surrounding spaces in the email', async () => {
  const { dispatcher } = await createLinkedOrganizations();

  const response = await postLogin(` ${dispatcher.user.email.toUpperCase()} `, TEST_PASSWORD);

  expect(response.status).toBe(200);
});

it('returns INVALID_CREDENTIALS for a wrong password', async () => {
  const { dispatcher } = await createLinkedOrganizations();

  const response = await postLogin(dispatcher.user.email, 'incorrect password');

  expect(response.status).toBe(401);
  expect(response.body.error.code).toBe('INVALID_CREDENTIALS');
});

it('answers a wrong password alike for an active, invited, disabled and unknown account', async () => {
  const { admin, dispatcher } = await createStaffedAgency();
  const invitedUser = await inviteTestUser(admin);
  await patchUser(admin, dispatcher.user, { active: false });
  const emails = [admin.user.email, invitedUser.email, dispatcher.user.email];
  const { body: expected } = await postLogin(generateEmailAddress(), 'incorrect').expect(401);

  const responses = await Promise.all(emails.map((email) => postLogin(email, 'incorrect')));

  expect(responses.map(({ body }) => body)).toEqual([expected, expected, expected]);
});

it('runs the password verification for an unknown email too', async () => {
  await postLogin(generateEmailAddress(), 'password of no account');

  expect(verifyPassword).toHaveBeenCalledWith('password of no account', undefined);
});

it('returns ACCOUNT_DISABLED after a correct password', async () => {
  const { admin, dispatcher } = await createStaffedAgency();
  await patchUser(admin, dispatcher.user, { active: false });

  const response = await postLogin(dispatcher.user.email, TEST_PASSWORD);

  expect(response.status).toBe(403);
  expect(response.body.error.code).toBe('ACCOUNT_DISABLED');
});

it('refuses a password that is replaced during its verification', async () => {
  const { dispatcher } = await createStaffedAgency();
  vi.mocked(verifyPassword).mockImplementationOnce(async () => {
    await updateUserRow(getTestServer().database, dispatcher.user.id, { passwordHash: 'replaced' });
    return true;
  });

  const response = await postLogin(dispatcher.user.email, TEST_PASSWORD);

  expect(response.body.error.code).toBe('INVALID_CREDENTIALS');
});
