import { describe, expect, it } from 'vitest';
import { selectUserCounts } from '../../src/repositories/users';
import {
  createStaffedAgency,
  inviteTestUser,
  patchUser,
  postLogin,
  postPassword,
  postRefresh,
} from '../support/accounts';
import { createClient } from '../support/api';
import { createTestUser, TEST_PASSWORD } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

it('changes only the given fields', async () => {
  const { admin, dispatcher } = await createStaffedAgency();

  const response = await patchUser(admin, dispatcher.user, { name: ' Dana Reyes ' });

  expect(response.body).toEqual({ ...dispatcher.user, name: 'Dana Reyes' });
});

it('applies a role change to the next call with the old token', async () => {
  const { admin, agency } = await createStaffedAgency();
  const otherAdmin = await createTestUser(agency, 'admin');

  await patchUser(admin, otherAdmin.user, { role: 'ems' });

  expect((await createClient(otherAdmin).get('/users')).body.error.code).toBe('FORBIDDEN');
});

it("refuses a role that the organization's kind does not have", async () => {
  const { admin, dispatcher } = await createStaffedAgency();

  const response = await patchUser(admin, dispatcher.user, { role: 'comm_specialist' });

  expect(response.body.error.fields).toHaveProperty('role');
});

describe('disabling', () => {
  it("answers the user's next call with ACCOUNT_DISABLED", async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    await patchUser(admin, dispatcher.user, { active: false });

    const response = await createClient(dispatcher).get('/incidents');
    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe('ACCOUNT_DISABLED');
  });

  it("removes the user's push tokens", async () => {
    const { admin, dispatcher } = await createStaffedAgency();
    const userId = dispatcher.user.id;
    await getTestServer().database('sessions').where({ userId }).update({ pushToken: 'phone-1' });

    const response = await patchUser(admin, dispatcher.user, { active: false });

    expect(response.body.pushTokens).toEqual([]);
  });
});

describe('re-enabling', () => {
  async function disableAndEnableUser(admin, user) {
    await patchUser(admin, user, { active: false }).expect(200);
    await patchUser(admin, user, { active: true }).expect(200);
  }

  it('allows a new sign-in', async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    await disableAndEnableUser(admin, dispatcher.user);

    expect((await postLogin(dispatcher.user.email, TEST_PASSWORD)).status).toBe(200);
  });

  it('does not restore earlier sessions', async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    await disableAndEnableUser(admin, dispatcher.user);

    expect((await postRefresh(dispatcher)).body.error.code).toBe('UNAUTHENTICATED');
  });

  it('does not restore earlier codes', async () => {
    const { admin } = await createStaffedAgency();
    const user = await inviteTestUser(admin);

    await disableAndEnableUser(admin, user);

    expect((await postPassword(user.email, user.code)).status).toBe(400);
  });

  it('keeps the sessions of a user who was not disabled', async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    await patchUser(admin, dispatcher.user, { active: true }).expect(200);

    expect((await postRefresh(dispatcher)).status).toBe(200);
  });
});

describe('the last administrator', () => {
  it.each([{ active: false }, { role: 'dispatcher' }])(
    'cannot be changed to %j',
    async (update) => {
      const { admin } = await createStaffedAgency();

      const response = await patchUser(admin, admin.user, update);

      expect(response.status).toBe(409);
      expect(response.body.error.code).toBe('LAST_ADMINISTRATOR');
    },
  );

  it('is not replaced by an administrator who is only invited', async () => {
    const { admin } = await createStaffedAgency();
    await inviteTestUser(admin, { role: 'admin' });

    const response = await patchUser(admin, admin.user, { active: false });

    expect(response.body.error.code).toBe('LAST_ADMINISTRATOR');
  });

  it('stays active when two disable each other concurrently', { repeats: 8 }, async () => {
    const { admin, agency } = await createStaffedAgency();
    const otherAdmin = await createTestUser(agency, 'admin');

    await Promise.all([
      patchUser(admin, otherAdmin.user, { active: false }),
      patchUser(otherAdmin, admin.user, { active: false }),
    ]);

    const filter = { orgId: agency.id, role: 'admin' };
    expect((await selectUserCounts(getTestServer().database, filter)).activeCount).toBe(1);
  });
});
