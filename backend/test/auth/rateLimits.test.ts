import { countBy, range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createStaffedAgency,
  generateEmailAddress,
  inviteTestUser,
  NEW_PASSWORD,
  postLogin,
  postPassword,
  postReset,
  putPassword,
  requestResetCode,
} from '../support/accounts';
import { createClient } from '../support/api';
import { TEST_PASSWORD } from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer(() => ({ environment: { TRUST_PROXY: '1' } }));

/** Returns the number of responses with each HTTP status. */
async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return countBy(responses, ({ status }) => status);
}

/** Returns the email of a user with 10 failed sign-ins. */
async function createLimitedEmail() {
  const { email } = (await createStaffedAgency()).dispatcher.user;
  await sendConcurrently(10, () => postLogin(email, 'incorrect').expect(401));
  return email;
}

describe('after 10 failed sign-ins', () => {
  it('refuses the correct password with RATE_LIMITED and Retry-After', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());

    const response = await postLogin(await createLimitedEmail(), TEST_PASSWORD);

    expect(response.status).toBe(429);
    expect(response.body.error.code).toBe('RATE_LIMITED');
    expect(response.headers['retry-after']).toBe('900');
  });

  it('admits the same email from another address', async () => {
    const email = await createLimitedEmail();

    const response = await postLogin(email, TEST_PASSWORD).set('X-Forwarded-For', '192.0.2.1');

    expect(response.status).toBe(200);
  });

  it('admits another email from the same address', async () => {
    await createLimitedEmail();
    const { dispatcher } = await createStaffedAgency();

    expect((await postLogin(dispatcher.user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('admits the user who resets the password', async () => {
    const email = await createLimitedEmail();

    await postPassword(email, await requestResetCode(email));

    expect((await postLogin(email, NEW_PASSWORD)).status).toBe(200);
  });
});

it('admits 30 concurrent correct sign-ins', async () => {
  const { email } = (await createStaffedAgency()).dispatcher.user;

  expect(await sendConcurrently(30, () => postLogin(email, TEST_PASSWORD))).toEqual({ 200: 30 });
});

it('answers only 10 of 30 concurrent wrong passwords', async () => {
  const { email } = (await createStaffedAgency()).dispatcher.user;

  const statusCounts = await sendConcurrently(30, () => postLogin(email, 'incorrect'));

  expect(statusCounts).toEqual({ 401: 10, 429: 20 });
});

it('counts a wrong current password as a failed sign-in', async () => {
  const { dispatcher } = await createStaffedAgency();

  await sendConcurrently(10, () => putPassword(dispatcher, 'incorrect').expect(400));

  expect((await postLogin(dispatcher.user.email, TEST_PASSWORD)).status).toBe(429);
});

it('refuses the correct code after 10 wrong codes', async () => {
  const { email, code } = await inviteTestUser((await createStaffedAgency()).admin);

  await sendConcurrently(10, () => postPassword(email, 'AAAA-AAAA-AAAA').expect(400));

  expect((await postPassword(email, code)).status).toBe(429);
});

it('admits 10 reset requests per email', async () => {
  const email = generateEmailAddress();

  expect(await sendConcurrently(11, () => postReset(email))).toEqual({ 202: 10, 429: 1 });
});

it('counts the addresses of one IPv6 subnet together', async () => {
  const email = generateEmailAddress();

  const statusCounts = await sendConcurrently(11, (index) =>
    postReset(email).set('X-Forwarded-For', `2001:db8::${index}`),
  );

  expect(statusCounts).toEqual({ 202: 10, 429: 1 });
});

it('admits 300 attempts per address', async () => {
  const statusCounts = await sendConcurrently(301, () =>
    postReset(generateEmailAddress()).set('X-Forwarded-For', '192.0.2.2'),
  );

  expect(statusCounts).toEqual({ 202: 300, 429: 1 });
});

it("refuses a user's 1,201st call in a minute with RATE_LIMITED and Retry-After", async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const client = createClient((await createStaffedAgency()).admin);
  for (let batchIndex = 0; batchIndex < 12; batchIndex++) {
    await sendConcurrently(100, () => client.get('/users/counts').expect(200));
  }

  const response = await client.get('/users/counts');

  expect(response.status).toBe(429);
  expect(response.body.error.code).toBe('RATE_LIMITED');
  expect(response.headers['retry-after']).toBe('60');
});
