import { randomUUID } from 'node:crypto';
import { limitAsync, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createClient } from '../support/api';
import { startServerProcess } from '../support/faults/serverProcess';
import { lockTable } from '../support/faults/tableLock';
import {
  buildSceneRequest,
  createTestIncident,
  fetchIncident,
  postStatus,
} from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

const WRITE_COUNT = 60;
const CONCURRENT_WRITE_COUNT = 20;
const ACKNOWLEDGED_COUNT_AT_KILL = 10;

setUpTestServer();

async function buildMessageInput(dispatcher) {
  const incident = await createTestIncident(dispatcher);
  return { incidentId: incident.id, thread: 'transport', body: 'LZ is secure' };
}

describe.each([
  ['incidents', buildSceneRequest],
  ['messages', buildMessageInput],
])('SIGKILL during concurrent writes of %s', (resource, buildBody) => {
  async function killServerDuringWrites() {
    const { dispatcher } = await createLinkedOrganizations();
    const baseBody = await buildBody(dispatcher);
    const bodies = range(WRITE_COUNT).map(() => ({ ...baseBody, clientId: randomUUID() }));
    const server = await startServerProcess();
    const acknowledgedRecords = [];

    // The limit leaves writes both in progress and unsent at the kill.
    const sendWrite = limitAsync(async (body) => {
      const request = server.createClient(dispatcher).post(`/${resource}`).send(body);
      const { id, clientId } = (await request.expect(201)).body;
      acknowledgedRecords.push({ id, clientId });
      if (acknowledgedRecords.length === ACKNOWLEDGED_COUNT_AT_KILL) {
        await server.stop('SIGKILL');
      }
    }, CONCURRENT_WRITE_COUNT);
    await Promise.allSettled(bodies.map((body) => sendWrite(body)));
    expect(acknowledgedRecords.length).toBeGreaterThanOrEqual(ACKNOWLEDGED_COUNT_AT_KILL);
    return { dispatcher, bodies, acknowledgedRecords };
  }

  function selectRecords(bodies) {
    const clientIds = bodies.map(({ clientId }) => clientId);
    return getTestServer()
      .database(resource)
      .whereIn('clientId', clientIds)
      .select('id', 'clientId');
  }

  it('keeps every acknowledged write', async () => {
    const { bodies, acknowledgedRecords } = await killServerDuringWrites();

    expect(await selectRecords(bodies)).toEqual(expect.arrayContaining(acknowledgedRecords));
  });

  it('stores each write once when all are retried', async () => {
    const { dispatcher, bodies } = await killServerDuringWrites();

    await Promise.all(
      bodies.map((body) => createClient(dispatcher).post(`/${resource}`).send(body)),
    );

    expect((await selectRecords(bodies)).map(({ clientId }) => clientId).sort()).toEqual(
      bodies.map(({ clientId }) => clientId).sort(),
    );
  });
});

describe('SIGKILL before the event of a status change is stored', () => {
  async function killServerDuringCancellation() {
    const { dispatcher } = await createLinkedOrganizations();
    const incident = await createTestIncident(dispatcher);
    const server = await startServerProcess();
    const lock = await lockTable('incident_events');
    const request = server.createClient(dispatcher).post(`/incidents/${incident.id}/status`);
    const settledCall = Promise.allSettled([request.send({ status: 'cancelled' })]);
    await lock.waitForBlockedQueries();
    await server.stop('SIGKILL');
    await Promise.all([settledCall, lock.releaseLock()]);
    return { dispatcher, incident };
  }

  it('rolls the change back', async () => {
    const { dispatcher, incident } = await killServerDuringCancellation();

    expect(await fetchIncident(dispatcher, incident)).toEqual(incident);
  });

  it('stores one event when the change is retried', async () => {
    const { dispatcher, incident } = await killServerDuringCancellation();

    const response = await postStatus(dispatcher, incident, { status: 'cancelled' });

    expect(response.body.events).toMatchObject([{ status: 'requested' }, { status: 'cancelled' }]);
  });
});
