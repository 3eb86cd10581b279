import { expect, it } from 'vitest';
import { createIncidentInStatus, createTestIncident } from '../support/incidents';
import { patchIncident } from '../support/mission';
import { createLinkedOrganizations, createTestPlace } from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const TRANSFER = {
  type: 'interfacility',
  sendingHospital: { name: 'Valley General', lat: 38.54, lng: -106.01 },
  receivingHospital: { name: 'University Medical', lat: 39.74, lng: -104.84 },
};

it('merges a section and keeps its other fields', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const incident = await createTestIncident(dispatcher, {
    scene: {
      patientCount: 2,
      ageGroup: 'adult',
      complaint: 'Burn',
      lzNotes: 'Gravel',
      weightKg: 80,
    },
  });

  const response = await patchIncident(dispatcher, incident, { scene: { hazards: 'Wires' } });

  expect(response.body.scene).toEqual({ ...incident.scene, hazards: 'Wires' });
});

it('names only the fields whose value changed', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const incident = await createTestIncident(dispatcher);

  const response = await patchIncident(dispatcher, incident, {
    scene: { hazards: 'Wires' },
    contact: incident.contact,
  });

  expect(response.body.events.at(-1).eventData.changedFields).toEqual(['scene.hazards']);
});

it('keeps the version when nothing changes', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const incident = await createTestIncident(dispatcher);

  const response = await patchIncident(dispatcher, incident, { contact: incident.contact });

  expect(response.body.version).toBe(incident.version);
});

it('drops the old address and place when the pin moves', async () => {
  const { dispatcher, agency } = await createLinkedOrganizations();
  const place = await createTestPlace(agency);
  const incident = await createTestIncident(dispatcher, {
    address: 'North field',
    placeId: place.id,
  });

  const response = await patchIncident(dispatcher, incident, { lat: 39.3, lng: -106.1 });

  expect(response.body).toMatchObject({ lat: 39.3, address: '', placeId: null, place: null });
});

it('changes the destination of a transfer', async () => {
  const { dispatcher, agency } = await createLinkedOrganizations();
  const hospital = await createTestPlace(agency, { kind: 'hospital' });

  const response = await patchIncident(dispatcher, await createTestIncident(dispatcher, TRANSFER), {
    receivingHospitalId: hospital.id,
  });

  expect(response.body).toMatchObject({
    receivingHospitalId: hospital.id,
    sendingHospital: TRANSFER.sendingHospital,
  });
});

it('rejects a hospital for a scene call', async () => {
  const { dispatcher } = await createLinkedOrganizations();

  const response = await patchIncident(dispatcher, await createTestIncident(dispatcher), {
    sendingHospital: TRANSFER.sendingHospital,
  });

  expect(Object.keys(response.body.error.fields)).toEqual(['sendingHospital']);
});

it('returns STATUS_CONFLICT after landing', async () => {
  const parties = await createLinkedOrganizations();

  const response = await patchIncident(
    parties.dispatcher,
    await createIncidentInStatus(parties, 'landed'),
    { scene: { hazards: 'Wires' } },
  );

  expect(response.body.error.code).toBe('STATUS_CONFLICT');
});
