import { describe, expect, it, vi } from 'vitest';
import {
  createStaffedAgency,
  getLatestCode,
  inviteTestUser,
  patchUser,
  postPassword,
  postReset,
  postUser,
} from '../support/accounts';
import { createClient } from '../support/api';
import { createTestOrganization, createTestUser } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

const mailer = { send: vi.fn(async (email) => void getTestServer().sentEmails.push(email)) };

setUpTestServer(() => ({ mailer }));

function postInvitation(admin, user) {
  return createClient(admin).post(`/users/${user.id}/invitation`);
}

describe('POST /users', () => {
  it("creates an invited user in the administrator's organization", async () => {
    const { admin, agency } = await createStaffedAgency();
    const otherAgency = await createTestOrganization('agency');

    const response = await postUser(admin, { email: ' Dana@Example.org ', orgId: otherAgency.id });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      orgId: agency.id,
      email: 'dana@example.org',
      invited: true,
      invitationSent: true,
    });
  });

  it.each([
    ['comm_specialist', 'agency'],
    ['comm_specialist', 'hospital'],
    ['dispatcher', 'transport_company'],
    ['ems', 'transport_company'],
  ])('refuses role %s in an organization of kind %s', async (role, kind) => {
    const admin = await createTestUser(await createTestOrganization(kind), 'admin');

    const response = await postUser(admin, { role });

    expect(response.body.error.fields).toEqual({
      role: 'Choose a role that your organization uses',
    });
  });

  it('returns DUPLICATE_RECORD for an existing email in another case', async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    const response = await postUser(admin, { email: dispatcher.user.email.toUpperCase() });

    expect(response.body.error).toMatchObject({
      code: 'DUPLICATE_RECORD',
      fields: { email: 'This email address already has an account' },
    });
  });
});

describe('POST /users/:id/invitation', () => {
  it('replaces the earlier code', async () => {
    const { admin } = await createStaffedAgency();
    const user = await inviteTestUser(admin);

    await postInvitation(admin, user).expect(202);

    expect((await postPassword(user.email, user.code)).status).toBe(400);
    expect((await postPassword(user.email, getLatestCode(user.email))).status).toBe(204);
  });

  it('returns 409 for a user who has a password', async () => {
    const { admin, dispatcher } = await createStaffedAgency();

    expect((await postInvitation(admin, dispatcher.user)).status).toBe(409);
  });

  it('returns 409 for a disabled user', async () => {
    const { admin } = await createStaffedAgency();
    const user = await inviteTestUser(admin);
    await patchUser(admin, user, { active: false });

    expect((await postInvitation(admin, user)).status).toBe(409);
  });
});

describe('when mail fails', () => {
  it('keeps the new user and reports invitationSent false', async () => {
    const { admin } = await createStaffedAgency();
    mailer.send.mockRejectedValueOnce(new Error('SMTP failure'));

    const response = await postUser(admin).expect(201);

    expect(response.body.invitationSent).toBe(false);
    expect((await postInvitation(admin, response.body)).status).toBe(202);
  });

  it('answers a resend with SERVICE_UNAVAILABLE', async () => {
    const { admin } = await createStaffedAgency();
    const user = await inviteTestUser(admin);
    mailer.send.mockRejectedValueOnce(new Error('SMTP failure'));

    const response = await postInvitation(admin, user);

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe('SERVICE_UNAVAILABLE');
  });

  it('keeps the earlier code valid', async () => {
    const { admin } = await createStaffedAgency();
    const user = await inviteTestUser(admin);
    mailer.send.mockRejectedValueOnce(new Error('SMTP failure'));

    await postInvitation(admin, user);

    expect((await postPassword(user.email, user.code)).status).toBe(204);
  });

  it('answers a reset request without waiting for the mailer', async () => {
    const { dispatcher } = await createStaffedAgency();
    const sendStarted = new Promise((resolve) => {
      mailer.send.mockImplementationOnce(() => new Promise(() => resolve()));
    });

    const response = await postReset(dispatcher.user.email);

    await sendStarted;
    expect(response.status).toBe(202);
  });
});
