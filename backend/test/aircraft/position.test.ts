import { beforeEach, expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createIncidentInStatus, fetchIncident, postStatus } from '../support/incidents';
import { createLinkedOrganizations, createTestAircraft, createTestUser } from '../support/records';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const POSITION = { lat: 39.5, lng: -105.7 };

let parties, incident;

beforeEach(async () => {
  parties = await createLinkedOrganizations();
  incident = await createIncidentInStatus(parties, 'en_route');
});

function reportPosition(reporter, report = POSITION) {
  return createClient(reporter).post(`/aircraft/${parties.aircraft.id}/position`).send(report);
}

async function createTracker(aircraft) {
  const admin = await createTestUser(parties.company, 'admin');
  const response = await createClient(admin)
    .post(`/aircraft/${aircraft.id}/tracker-key`)
    .expect(201);
  return { token: response.body.key };
}

async function fetchVisiblePosition() {
  return (await fetchIncident(parties.dispatcher, incident)).aircraft.position;
}

it("emits a specialist's report to the incident's room", async () => {
  const socket = await connectSocket(parties.dispatcher);
  await socket.emitWithAck('incident:join', { incidentId: incident.id });
  const event = waitForSocketEvent(socket, 'aircraft:position');

  await reportPosition(parties.specialist).expect(204);

  expect(await event).toMatchObject({ ...POSITION, incidentId: incident.id });
});

it("stores a tracker's report", async () => {
  await reportPosition(await createTracker(parties.aircraft)).expect(204);

  expect(await fetchVisiblePosition()).toMatchObject(POSITION);
});

it("refuses another aircraft's tracker key", async () => {
  const response = await reportPosition(
    await createTracker(await createTestAircraft(parties.company)),
  );

  expect(response.status).toBe(401);
});

it('refuses a tracker key that was replaced', async () => {
  const oldTracker = await createTracker(parties.aircraft);
  await createTracker(parties.aircraft);

  expect((await reportPosition(oldTracker)).status).toBe(401);
});

it('ignores a report older than the stored one', async () => {
  await reportPosition(parties.specialist);

  await reportPosition(parties.specialist, {
    lat: 38,
    lng: -104,
    reportedAt: new Date(Date.now() - 60_000),
  }).expect(204);

  expect(await fetchVisiblePosition()).toMatchObject(POSITION);
});

it('does not let a fast clock hide later reports', async () => {
  await reportPosition(parties.specialist, {
    lat: 38,
    lng: -104,
    reportedAt: new Date(Date.now() + 60_000),
  }).expect(204);

  await reportPosition(parties.specialist);

  expect(await fetchVisiblePosition()).toMatchObject(POSITION);
});

it('records the position in the next status event', async () => {
  await reportPosition(parties.specialist);

  const response = await postStatus(parties.specialist, incident, { status: 'on_scene' });

  expect(response.body.events.at(-1)).toMatchObject(POSITION);
});

it('hides the position once the incident is closed', async () => {
  await reportPosition(parties.specialist);

  await postStatus(parties.dispatcher, incident, { status: 'cancelled' });

  expect(await fetchVisiblePosition()).toBeNull();
});

it("does not show an earlier mission's position on the next incident", async () => {
  await reportPosition(parties.specialist);
  await postStatus(parties.dispatcher, incident, { status: 'cancelled' });

  const nextIncident = await createIncidentInStatus(parties, 'accepted');

  expect(nextIncident.aircraft.position).toBeNull();
});

it('does not show a delayed report from an earlier mission on the next incident', async () => {
  await postStatus(parties.dispatcher, incident, { status: 'cancelled' });
  const nextIncident = await createIncidentInStatus(parties, 'accepted');

  await reportPosition(parties.specialist, { ...POSITION, reportedAt: incident.updatedAt }).expect(
    204,
  );

  expect((await fetchIncident(parties.dispatcher, nextIncident)).aircraft.position).toBeNull();
});

it('rejects the position 0, 0 of a receiver without a fix', async () => {
  const response = await reportPosition(parties.specialist, { lat: 0, lng: 0 });

  expect(response.status).toBe(400);
});
