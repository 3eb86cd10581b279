import jwt from 'jsonwebtoken';
import { expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createLinkedOrganizations, TEST_PASSWORD } from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

function postLogin(email, password) {
  return createClient().post('/auth/login').send({ email, password });
}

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
