import { expect, it } from 'vitest';
import { createStaffedAgency, inviteTestUser, patchUser } from '../support/accounts';
import { createClient } from '../support/api';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

async function fetchUsers(admin, query = {}) {
  const { body } = await createClient(admin).get('/users').query(query).expect(200);
  return { ...body, names: body.items.map(({ name }) => name) };
}

it("lists exactly the users of the administrator's organization", async () => {
  const { admin, dispatcher } = await createStaffedAgency();
  await createStaffedAgency();

  expect((await fetchUsers(admin)).items).toEqual([admin.user, dispatcher.user]);
});

it('pages by name, whatever its case', async () => {
  const { admin } = await createStaffedAgency();
  await inviteTestUser(admin, { name: 'Zoe Park' });
  await inviteTestUser(admin, { name: 'de la Cruz' });

  const firstPage = await fetchUsers(admin, { limit: 2 });
  const secondPage = await fetchUsers(admin, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.names).toEqual(['de la Cruz', 'Test admin']);
  expect(secondPage).toMatchObject({ names: ['Test dispatcher', 'Zoe Park'], nextCursor: null });
});

it.each([
  ["o'BRI", ["Pat O'Brien"]],
  ['@Station7', ["Pat O'Brien"]],
  ['%', []],
])('matches the search %s as text in names and emails', async (q, expectedNames) => {
  const { admin, agency } = await createStaffedAgency();
  await inviteTestUser(admin, { name: "Pat O'Brien", email: `${agency.id}@station7.example.org` });

  expect((await fetchUsers(admin, { q })).names).toEqual(expectedNames);
});

it('counts each user once', async () => {
  const { admin } = await createStaffedAgency();
  await inviteTestUser(admin);
  await patchUser(admin, await inviteTestUser(admin), { active: false });

  const response = await createClient(admin).get('/users/counts');

  expect(response.body).toEqual({ activeCount: 2, invitedCount: 1, disabledCount: 1 });
});
