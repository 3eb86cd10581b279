import { range } from 'es-toolkit';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createConnectionPool } from '../../src/db/connection';
import { isDatabaseUnavailable } from '../../src/db/databaseErrors';
import { trackDatabaseSockets } from '../../src/db/databaseSockets';
import { createClient } from '../support/api';
import { startProxiedServerProcess } from '../support/faults/serverProcess';
import { lockTable } from '../support/faults/tableLock';
import { buildSceneRequest, createTestIncident } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { getTestServer, setUpTestServer } from '../support/testServer';

vi.setConfig({ testTimeout: 60_000 });
setUpTestServer();

it('answers 503 to more calls than the pool has connections', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const { proxy, server } = await startProxiedServerProcess();
  const client = server.createClient(dispatcher);
  const sendCalls = () => Promise.all(range(15).map(() => client.get('/incidents')));
  await sendCalls();
  proxy.stopForwarding();

  const responses = await sendCalls();

  expect(responses.map(({ status }) => status)).toEqual(Array(15).fill(503));
});

it('relays events again after the heartbeat replaces a silent listener', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const { proxy, server } = await startProxiedServerProcess();
  proxy.stopForwarding();
  proxy.restoreService();
  await server.waitForLogMessage('listener reconnected');
  const event = waitForSocketEvent(await connectSocket(dispatcher, server.url), 'incident:created');

  const incident = await createTestIncident(dispatcher);

  expect(await event).toMatchObject({ id: incident.id });
});

it('releases the locks of an unreachable process for a retry on another', async () => {
  const { dispatcher } = await createLinkedOrganizations();
  const body = await buildSceneRequest(dispatcher);
  const { proxy, server } = await startProxiedServerProcess();
  const lock = await lockTable('incident_events');
  const firstCall = Promise.resolve(server.createClient(dispatcher).post('/incidents').send(body));
  await lock.waitForBlockedQueries();
  proxy.stopForwarding();
  await lock.releaseLock();
  await firstCall;

  const response = await createClient(dispatcher).post('/incidents').send(body);

  expect(response.status).toBe(201);
});

it('fails a query whose own socket reaches the inactivity timeout', async () => {
  const { createSocket } = trackDatabaseSockets(300);
  const database = createConnectionPool(getTestServer().settings.DATABASE_URL, {
    stream: createSocket,
  });
  onTestFinished(() => database.destroy());
  await lockTable('places');

  const query = database('places').select();

  await expect(query).rejects.toSatisfy(isDatabaseUnavailable);
});
