import { pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  linkOrganizations,
  unlinkOrganizations,
} from '../../src/services/organizations/organizationLinks';
import { createStaffedAgency, postRefresh } from '../support/accounts';
import { createClient } from '../support/api';
import { acceptIncident, createTestIncident, postIncident } from '../support/incidents';
import { createLinkedCompany, createLinkedOrganizations, createTestUser } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

function patchOrganization(admin, update) {
  return createClient(admin).patch('/organization').send(update);
}

describe('PATCH /organization', () => {
  it.each([
    { name: 'Park County EMS', baseLat: 0, baseLng: -105.5, dispatchPhone: '+1 719 555 0142' },
    { name: 'Park County EMS' },
    {},
  ])('changes exactly %j', async (update) => {
    const { admin, agency } = await createStaffedAgency();

    expect((await patchOrganization(admin, update)).body).toEqual({ ...agency, ...update });
  });

  it('leaves other organizations unchanged', async () => {
    const { admin } = await createStaffedAgency();
    const other = await createStaffedAgency();

    await patchOrganization(admin, { id: other.agency.id, name: 'Renamed' }).expect(200);

    expect((await postRefresh(other.admin)).body.organization).toEqual(other.agency);
  });

  it('reports each invalid field', async () => {
    const { admin } = await createStaffedAgency();

    const response = await patchOrganization(admin, {
      name: ' ',
      baseLat: 91,
      dispatchPhone: '911',
    });

    expect(response.body.error.fields).toEqual({
      name: 'Enter the organization name',
      baseLat: 'Enter a latitude between -90 and 90',
      dispatchPhone: 'Enter a dispatch number with 7 to 15 digits',
    });
  });
});

describe('links', () => {
  async function createLink() {
    const parties = await createLinkedOrganizations();
    return {
      ...parties,
      link: { requestingOrgId: parties.agency.id, transportOrgId: parties.company.id },
    };
  }

  it.each([
    ['agency', 'company'],
    ['company', 'agency'],
  ])('lists for the %s its linked %s', async (ownParty, otherParty) => {
    const parties = await createLinkedOrganizations();
    const admin = await createTestUser(parties[ownParty], 'admin');

    const response = await createClient(admin).get('/organization/links');

    const expected = pick(parties[otherParty], ['id', 'name', 'kind', 'dispatchPhone']);
    expect(response.body).toEqual({ items: [expected], nextCursor: null });
  });

  it('keeps the oldest link first when it is made again', async () => {
    const { agency, company, dispatcher, link } = await createLink();
    const { company: newerCompany } = await createLinkedCompany(agency);

    await linkOrganizations(getTestServer().database, link);

    const response = await createClient(dispatcher).get('/transport-companies');
    expect(response.body.items).toMatchObject([{ id: company.id }, { id: newerCompany.id }]);
  });

  it('refuses a new request after unlinking', async () => {
    const { company, dispatcher, link } = await createLink();

    await unlinkOrganizations(getTestServer().database, link);

    const response = await postIncident(dispatcher, { transportOrgId: company.id });
    expect(response.body.error.fields).toHaveProperty('transportOrgId');
  });

  it('lets the company accept an earlier request after unlinking', async () => {
    const { dispatcher, specialist, aircraft, link } = await createLink();
    const incident = await createTestIncident(dispatcher);

    await unlinkOrganizations(getTestServer().database, link);

    expect((await acceptIncident(specialist, incident, aircraft)).status).toBe(200);
  });
});
