import { expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createIncidentInStatus, createTestIncident } from '../support/incidents';
import { createLinkedOrganizations, createTestUser } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

async function listIncidentIds(session, query) {
  const response = await createClient(session).get('/incidents').query(query).expect(200);
  return response.body.items.map((incident) => incident.id);
}

async function createIncidentClosedDaysAgo(parties, dayCount) {
  const incident = await createIncidentInStatus(parties, 'closed');
  const closedAt = new Date(Date.now() - dayCount * 86_400_000);
  await getTestServer()
    .database('incidents')
    .where({ id: incident.id })
    .update({ createdAt: closedAt, closedAt });
  return incident;
}

it('lists only open incidents as active', async () => {
  const parties = await createLinkedOrganizations();
  await createIncidentInStatus(parties, 'closed');
  const openIncident = await createTestIncident(parties.dispatcher);

  expect(await listIncidentIds(parties.specialist, { scope: 'active' })).toEqual([openIncident.id]);
});

it('limits recent to the last 30 days', async () => {
  const parties = await createLinkedOrganizations();
  await createIncidentClosedDaysAgo(parties, 31);
  const recentIncident = await createIncidentClosedDaysAgo(parties, 29);

  expect(await listIncidentIds(parties.dispatcher, { scope: 'recent' })).toEqual([
    recentIncident.id,
  ]);
});

it('filters by an open status', async () => {
  const parties = await createLinkedOrganizations();
  await createTestIncident(parties.dispatcher);
  const acceptedIncident = await createIncidentInStatus(parties, 'accepted');

  const ids = await listIncidentIds(parties.dispatcher, { scope: 'recent', status: 'accepted' });

  expect(ids).toEqual([acceptedIncident.id]);
});

it('filters by status', async () => {
  const parties = await createLinkedOrganizations();
  const closedIncident = await createIncidentInStatus(parties, 'closed');
  await createTestIncident(parties.dispatcher);

  expect(await listIncidentIds(parties.dispatcher, { scope: 'recent', status: 'closed' })).toEqual([
    closedIncident.id,
  ]);
});

it('searches by part of the number', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const incident = await createTestIncident(dispatcher);
  await createTestIncident(dispatcher);

  expect(
    await listIncidentIds(dispatcher, { scope: 'recent', q: incident.number.slice(-5) }),
  ).toEqual([incident.id]);
});

it("finds by clientId only the caller's own incident", async () => {
  const { dispatcher, agency } = await createLinkedOrganizations();
  await createTestIncident(await createTestUser(agency, 'ems'), { clientId: 'shared' });
  const incident = await createTestIncident(dispatcher, { clientId: 'shared' });

  expect(await listIncidentIds(dispatcher, { clientId: 'shared' })).toEqual([incident.id]);
});

it('continues a list from its cursor', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const oldestIncident = await createTestIncident(dispatcher);
  await createTestIncident(dispatcher);
  await createTestIncident(dispatcher);
  const firstPage = await createClient(dispatcher).get('/incidents').query({ limit: 2 });

  const incidentIds = await listIncidentIds(dispatcher, {
    limit: 2,
    cursor: firstPage.body.nextCursor,
  });

  expect(incidentIds).toEqual([oldestIncident.id]);
});

it('hides an incident from an unrelated organization', async () => {
  const incident = await createTestIncident((await createLinkedOrganizations()).dispatcher);
  const { dispatcher: unrelatedDispatcher } = await createLinkedOrganizations();

  const response = await createClient(unrelatedDispatcher).get(`/incidents/${incident.id}`);

  expect(response.status).toBe(404);
});
