import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { connect } from 'node:net';
import { noop } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startProxiedServerProcess, startServerProcess } from '../support/faults/serverProcess';
import { lockTable } from '../support/faults/tableLock';
import { startWebhookServer } from '../support/faults/webhookServer';
import { buildSceneRequest } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { getTestServer, setUpTestServer } from '../support/testServer';

const UPGRADE_HEADERS = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': '13',
  'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
};

setUpTestServer();

it('prints one line that names PORT when the port is in use', async () => {
  const { port } = new URL(getTestServer().url);

  const start = startServerProcess({ PORT: port });

  await expect(start).rejects.toThrow(
    /listening: Cannot listen on port \d+ \(EADDRINUSE\)\. Free it, or change PORT\.\n$/,
  );
});

describe('SIGTERM', () => {
  /** Releases `lock` after the server has begun to stop, and waits for the exit. */
  async function stopBlockedServer(server, lock) {
    const exitCode = server.stop();
    await server.waitForLogMessage('Server is stopping');
    await lock.releaseLock();
    expect(await exitCode).toBe(0);
  }

  async function stopDuringTransportRequest(environment) {
    const { dispatcher } = await createLinkedOrganizations();
    const body = await buildSceneRequest(dispatcher);
    const server = await startServerProcess(environment);
    const request = server.createClient(dispatcher).post('/incidents').send(body);
    const lock = await lockTable('incident_events');
    const response = Promise.resolve(request.agent(new Agent({ keepAlive: true })));
    await lock.waitForBlockedQueries();
    await stopBlockedServer(server, lock);
    return response;
  }

  it('finishes a call in progress as the last of its keep-alive connection', async () => {
    const response = await stopDuringTransportRequest();

    expect(response).toMatchObject({ status: 201, headers: { connection: 'close' } });
  });

  it('delivers the alert of a call in progress', async () => {
    const webhook = await startWebhookServer();

    const response = await stopDuringTransportRequest({ PUSH_WEBHOOK_URL: webhook.url });

    expect(webhook.receivedAlerts).toContainEqual(
      expect.objectContaining({ type: 'new_request', incidentId: response.body.id }),
    );
  });

  it('logs the timeout of an alert in progress before it exits', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const webhook = await startWebhookServer('none');
    const server = await startServerProcess({ PUSH_WEBHOOK_URL: webhook.url });
    const client = server.createClient(dispatcher);
    await client.post('/me/test-alert').send({ type: 'message' }).expect(202);

    await server.stop();

    expect(server.logLines).toContainEqual(expect.stringContaining('Alert delivery failed'));
  });

  it('sends the email of a reset request that is already answered', async () => {
    const { email } = (await createLinkedOrganizations()).dispatcher.user;
    const server = await startServerProcess();
    const lock = await lockTable('verification_codes');
    await server.createClient().post('/auth/reset').send({ email }).expect(202);

    await stopBlockedServer(server, lock);

    expect(server.receivedEmails).toMatchObject([{ to: [{ address: email }] }]);
  });

  it('closes a socket with a reason on which the client reconnects', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const server = await startServerProcess();
    const socket = await connectSocket(dispatcher, server.url);
    const disconnection = waitForSocketEvent(socket, 'disconnect');

    await server.stop();

    expect(await disconnection).toBe('transport close');
  });

  // A connection that delayed the exit would lead to the shutdown timeout and exit code 1.
  it('exits with 0 although clients never close their idle connections', async () => {
    const server = await startServerProcess();
    const { hostname, port } = new URL(server.url);
    const unusedSocket = connect({ host: hostname, port, allowHalfOpen: true }).on('error', noop);
    const agent = new Agent({ keepAlive: true });
    await server.createClient().get('/health').agent(agent);
    const [, webSocket] = await once(
      get(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers: UPGRADE_HEADERS }),
      'upgrade',
    );
    onTestFinished(() => [unusedSocket, agent, webSocket].forEach((client) => client.destroy()));

    const exitCode = await server.stop();

    expect(exitCode).toBe(0);
  });

  it('exits with 0 while the database is silent', async () => {
    const { proxy, server } = await startProxiedServerProcess();
    await server.createClient().get('/health');
    proxy.stopForwarding();

    const exitCode = await server.stop();

    expect(exitCode).toBe(0);
  });
});
