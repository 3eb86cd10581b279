import { describe, expect, it } from 'vitest';
import { allocateIncidentNumber } from '../../src/services/incidents/incidentNumbers';
import { createClient } from '../support/api';
import { createTestIncident, fetchIncident, postIncident } from '../support/incidents';
import {
  createLinkedOrganizations,
  createTestOrganization,
  createTestPlace,
  createTestUser,
} from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('scene call', () => {
  it('stores the request with status requested', async () => {
    const { dispatcher, agency, company } = await createLinkedOrganizations();

    const incident = await createTestIncident(dispatcher, { address: ' US-285 near Fairplay ' });

    expect(incident).toMatchObject({
      number: expect.stringMatching(/^\d{6}-\d{4}$/),
      status: 'requested',
      version: 1,
      address: 'US-285 near Fairplay',
      stakeholder: { agency: agency.name },
      transportOrg: { id: company.id, dispatchPhone: company.dispatchPhone },
      events: [
        {
          kind: 'status',
          status: 'requested',
          byUserId: dispatcher.user.id,
          at: incident.createdAt,
        },
      ],
    });
  });

  it('returns a field error for patientCount 0', async () => {
    const { dispatcher } = await createLinkedOrganizations();

    const response = await postIncident(dispatcher, {
      scene: { patientCount: 0, ageGroup: 'adult', complaint: 'Trauma' },
    });

    expect(response.status).toBe(400);
    expect(response.body.error.fields).toEqual({ 'scene.patientCount': 'Enter 1 to 10 patients' });
  });

  it('stores nothing for an unlinked company', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const unlinkedCompany = await createTestOrganization('transport_company');

    const response = await postIncident(dispatcher, { transportOrgId: unlinkedCompany.id });

    expect(Object.keys(response.body.error.fields)).toEqual(['transportOrgId']);
    expect((await createClient(dispatcher).get('/incidents')).body.items).toEqual([]);
  });

  it("rejects another organization's place", async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const place = await createTestPlace(await createTestOrganization('agency'));

    const response = await postIncident(dispatcher, { placeId: place.id });

    expect(Object.keys(response.body.error.fields)).toEqual(['placeId']);
  });

  it('keeps its copy of a place that is renamed later', async () => {
    const { dispatcher, agency } = await createLinkedOrganizations();
    const place = await createTestPlace(agency, { name: 'North field' });
    const incident = await createTestIncident(dispatcher, { placeId: place.id });

    await getTestServer()
      .database('places')
      .where({ id: place.id })
      .update({ name: 'South field' });

    expect((await fetchIncident(dispatcher, incident)).place.name).toBe('North field');
  });

  it('creates one incident for concurrent requests with one clientId', async () => {
    const { dispatcher } = await createLinkedOrganizations();

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postIncident(dispatcher, { clientId: 'repeated' })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 200, 201]);
    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
  });
});

describe('interfacility transfer', () => {
  const UNLISTED_HOSPITAL = { name: 'University Medical', lat: 39.74, lng: -104.84 };

  it("takes the sending hospital's position", async () => {
    const { dispatcher, company } = await createLinkedOrganizations();
    const hospital = await createTestPlace(company, { kind: 'hospital', lat: 38.54, lng: -106.01 });

    const incident = await createTestIncident(dispatcher, {
      type: 'interfacility',
      sendingHospitalId: hospital.id,
      receivingHospital: UNLISTED_HOSPITAL,
    });

    expect(incident).toMatchObject({
      lat: 38.54,
      lng: -106.01,
      sendingHospitalId: hospital.id,
      receivingHospital: UNLISTED_HOSPITAL,
    });
  });

  it('rejects the same hospital at both ends', async () => {
    const { dispatcher, agency } = await createLinkedOrganizations();
    const hospital = await createTestPlace(agency, { kind: 'hospital' });

    const response = await postIncident(dispatcher, {
      type: 'interfacility',
      sendingHospitalId: hospital.id,
      receivingHospitalId: hospital.id,
    });

    expect(response.body.error.fields).toEqual({
      receivingHospitalId: 'Choose two different hospitals',
    });
  });

  it('is forbidden to the EMS role', async () => {
    const { agency } = await createLinkedOrganizations();
    const hospital = await createTestPlace(agency, { kind: 'hospital' });

    const response = await postIncident(await createTestUser(agency, 'ems'), {
      type: 'interfacility',
      sendingHospitalId: hospital.id,
      receivingHospital: UNLISTED_HOSPITAL,
    });

    expect(response.body.error.code).toBe('FORBIDDEN');
  });
});

describe('incident number', () => {
  function allocateNumber(timestamp, timeZone) {
    return getTestServer().database.transaction((transaction) =>
      allocateIncidentNumber(transaction, new Date(timestamp), timeZone),
    );
  }

  it('uses the date in the configured time zone', async () => {
    expect(await allocateNumber('2020-03-02T03:00:00Z', 'America/Denver')).toBe('200301-0001');
  });

  it('grows to five digits after 9999', async () => {
    await getTestServer()
      .database('incidentCounters')
      .insert({ datePrefix: '200401', lastSequence: 9999 });

    expect(await allocateNumber('2020-04-01T12:00:00Z', 'UTC')).toBe('200401-10000');
  });
});
