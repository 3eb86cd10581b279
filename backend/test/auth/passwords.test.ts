import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startSession } from '../../src/services/auth/sessions';
import {
  advanceExpiry,
  createStaffedAgency,
  generateEmailAddress,
  getEmailsTo,
  inviteTestUser,
  NEW_PASSWORD,
  patchUser,
  postLogin,
  postPassword,
  postRefresh,
  postReset,
  putPassword,
  requestResetCode,
} from '../support/accounts';
import { TEST_PASSWORD } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

async function createInvitation() {
  return inviteTestUser((await createStaffedAgency()).admin);
}

async function createReset() {
  const { dispatcher } = await createStaffedAgency();
  const code = await requestResetCode(dispatcher.user.email);
  return { ...dispatcher.user, session: dispatcher, code };
}

describe('POST /auth/reset', () => {
  it('returns 202 for an unknown email', async () => {
    expect((await postReset(generateEmailAddress())).status).toBe(202);
  });

  it('sends no email to a disabled user', async () => {
    const { admin, dispatcher } = await createStaffedAgency();
    await patchUser(admin, dispatcher.user, { active: false });

    await postReset(dispatcher.user.email).expect(202);

    // The email of a later request arrives after any email of the first.
    await requestResetCode(admin.user.email);
    expect(getEmailsTo(dispatcher.user.email)).toEqual([]);
  });

  it("keeps a pending invitation's code valid", async () => {
    const { email, code } = await createInvitation();

    await requestResetCode(email);

    expect((await postPassword(email, code)).status).toBe(204);
  });

  it('replaces an earlier reset code', async () => {
    const { email, code } = await createReset();

    await requestResetCode(email);

    expect((await postPassword(email, code)).status).toBe(400);
  });

  it('gives a working code to a user whose invitation expired', async () => {
    const { id, email } = await createInvitation();
    await advanceExpiry('verificationCodes', id, '8 days');

    const code = await requestResetCode(email);

    expect((await postPassword(email, code)).status).toBe(204);
  });
});

describe.each([
  {
    purpose: 'invitation',
    createCode: createInvitation,
    validAge: '167 hours',
    expiredAge: '168 hours 1 minute',
  },
  { purpose: 'reset', createCode: createReset, validAge: '59 minutes', expiredAge: '61 minutes' },
])('$purpose code', ({ createCode, validAge, expiredAge }) => {
  it('sets a password that signs in', async () => {
    const { email, code } = await createCode();

    await postPassword(email, code).expect(204);

    expect((await postLogin(email, NEW_PASSWORD)).status).toBe(200);
  });

  it(`works after ${validAge}`, async () => {
    const { id, email, code } = await createCode();
    await advanceExpiry('verificationCodes', id, validAge);

    expect((await postPassword(email, code)).status).toBe(204);
  });

  it(`is refused after ${expiredAge}`, async () => {
    const { id, email, code } = await createCode();
    await advanceExpiry('verificationCodes', id, expiredAge);

    expect((await postPassword(email, code)).body.error.code).toBe('INVALID_VERIFICATION_CODE');
  });

  it('works once when submitted twice concurrently', async () => {
    const { email, code } = await createCode();

    const responses = await Promise.all([postPassword(email, code), postPassword(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });
});

describe('POST /auth/password', () => {
  it('ignores case, spaces and hyphens in the code', async () => {
    const { email, code } = await createInvitation();

    const response = await postPassword(email, code.toLowerCase().replaceAll('-', ' '));

    expect(response.status).toBe(204);
  });

  it("refuses another user's code", async () => {
    const { email } = await createReset();
    const { code } = await createReset();

    expect((await postPassword(email, code)).body.error.code).toBe('INVALID_VERIFICATION_CODE');
  });

  it('keeps the code when the password is too short', async () => {
    const { email, code } = await createInvitation();

    await postPassword(email, code, 'short').expect(400);

    expect((await postPassword(email, code)).status).toBe(204);
  });

  it("invalidates the user's other codes", async () => {
    const { email, code: invitationCode } = await createInvitation();

    await postPassword(email, await requestResetCode(email)).expect(204);

    expect((await postPassword(email, invitationCode)).status).toBe(400);
  });

  it("revokes the user's sessions", async () => {
    const { email, code, session } = await createReset();

    await postPassword(email, code);

    expect((await postRefresh(session)).status).toBe(401);
  });
});

it('stores a code as its SHA-256 hash', async () => {
  const { id, code } = await createInvitation();

  const row = await getTestServer().database('verificationCodes').where({ userId: id }).first();

  expect(row.codeHash).toBe(createHash('sha256').update(code.replaceAll('-', '')).digest('hex'));
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const { dispatcher } = await createStaffedAgency();

    await putPassword(dispatcher, TEST_PASSWORD).expect(204);

    expect((await postLogin(dispatcher.user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await postLogin(dispatcher.user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it("revokes every session except the caller's", async () => {
    const { dispatcher } = await createStaffedAgency();
    const otherSession = await startSession(getTestServer(), dispatcher.user.id);

    await putPassword(dispatcher, TEST_PASSWORD);

    expect((await postRefresh(otherSession)).status).toBe(401);
    expect((await postRefresh(dispatcher)).status).toBe(200);
  });

  it('reports a wrong current password on its field', async () => {
    const { dispatcher } = await createStaffedAgency();

    const response = await putPassword(dispatcher, 'incorrect password');

    expect(response.body.error).toMatchObject({
      code: 'VALIDATION_FAILED',
      fields: { currentPassword: 'This is not your current password' },
    });
  });

  it('accepts one of two concurrent changes', async () => {
    const { dispatcher } = await createStaffedAgency();

    const responses = await Promise.all([
      putPassword(dispatcher, TEST_PASSWORD, 'first new password'),
      putPassword(dispatcher, TEST_PASSWORD, 'second new password'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });
});
