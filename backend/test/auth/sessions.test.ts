import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { removeExpiredSessionsAndCodes, startSession } from '../../src/services/auth/sessions';
import { advanceExpiry, createStaffedAgency, patchUser, postRefresh } from '../support/accounts';
import { createClient } from '../support/api';
import { connectSocket } from '../support/sockets';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

const INVALID_TOKEN_FACTORIES = {
  'an expired token': ({ token }) =>
    jwt.sign({ ...jwt.decode(token), exp: 1 }, getTestServer().settings.JWT_SECRET),
  'a token signed with another secret': ({ token }) => jwt.sign(jwt.decode(token), 'x'.repeat(32)),
  'an unsigned token': ({ token }) => jwt.sign(jwt.decode(token), null, { algorithm: 'none' }),
  'a malformed token': () => 'not-a-token',
  'the token of a revoked session': async (session) => {
    await createClient(session).post('/auth/logout').expect(204);
    return session.token;
  },
  'the token of an expired session': async ({ token, user }) => {
    await advanceExpiry('sessions', user.id, '31 days');
    return token;
  },
};

describe.each(Object.entries(INVALID_TOKEN_FACTORIES))('%s', (_description, createToken) => {
  it('is refused on HTTP', async () => {
    const token = await createToken((await createStaffedAgency()).dispatcher);

    const response = await postRefresh({ token });

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('UNAUTHENTICATED');
  });

  it('is refused on a socket', async () => {
    const token = await createToken((await createStaffedAgency()).dispatcher);

    await expect(connectSocket({ token })).rejects.toThrow('UNAUTHENTICATED');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a 30-day token for the same session', async () => {
    const { dispatcher } = await createStaffedAgency();

    const claims = jwt.decode((await postRefresh(dispatcher)).body.token);

    expect(claims).toMatchObject({
      sid: jwt.decode(dispatcher.token).sid,
      exp: claims.iat + 30 * 24 * 3600,
    });
  });

  it('leaves the earlier token valid', async () => {
    const { dispatcher } = await createStaffedAgency();

    await postRefresh(dispatcher).expect(200);

    expect((await createClient(dispatcher).get('/incidents')).status).toBe(200);
  });

  it('extends the session', async () => {
    const { dispatcher } = await createStaffedAgency();
    await advanceExpiry('sessions', dispatcher.user.id, '29 days');

    const { body: renewedSession } = await postRefresh(dispatcher);

    await advanceExpiry('sessions', dispatcher.user.id, '29 days');
    expect((await postRefresh(renewedSession)).status).toBe(200);
  });

  it('returns a token with the current role', async () => {
    const { admin, dispatcher } = await createStaffedAgency();
    await patchUser(admin, dispatcher.user, { role: 'ems' });

    const response = await postRefresh(dispatcher);

    expect(jwt.decode(response.body.token).role).toBe('ems');
  });
});

it("removes only the caller's session and push token on logout", async () => {
  const { dispatcher } = await createStaffedAgency();
  const userId = dispatcher.user.id;
  await getTestServer().database('sessions').where({ userId }).update({ pushToken: 'phone-1' });
  const otherSession = await startSession(getTestServer(), userId);

  await createClient(dispatcher).post('/auth/logout').expect(204);

  expect((await postRefresh(otherSession)).body.user.pushTokens).toEqual([]);
});

it('deletes only expired sessions in the cleanup', async () => {
  const { database } = getTestServer();
  const { admin, dispatcher } = await createStaffedAgency();
  await advanceExpiry('sessions', admin.user.id, '29 days');
  await advanceExpiry('sessions', dispatcher.user.id, '31 days');

  await removeExpiredSessionsAndCodes(database);

  const sessions = await database('sessions').whereIn('userId', [
    admin.user.id,
    dispatcher.user.id,
  ]);
  expect(sessions).toMatchObject([{ userId: admin.user.id }]);
});
