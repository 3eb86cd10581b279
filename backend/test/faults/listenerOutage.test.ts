import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SOCKET_CLOSE_DELAY_MS, startListenerOutage } from '../../src/realtime/listenerOutage';
import { startProxiedServerProcess, WAIT_OPTIONS } from '../support/faults/serverProcess';
import { buildSceneRequest } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { connectSocket, recordSocketEvents } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

describe('while the listener is down and the pool works', () => {
  setUpTestServer();

  async function dropListener({ proxy, server }) {
    proxy.dropQueries(/listen /);
    await server.waitForLogMessage('listener lost its connection');
  }

  it('repeats sync:required to a connected socket', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const deployment = await startProxiedServerProcess();
    const socket = await connectSocket(dispatcher, deployment.server.url);
    const events = recordSocketEvents(socket, 'sync:required');

    await dropListener(deployment);

    await expect.poll(() => events.length, WAIT_OPTIONS).toBeGreaterThan(1);
  });

  it('refuses a new socket with SERVICE_UNAVAILABLE', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const deployment = await startProxiedServerProcess();
    await dropListener(deployment);

    const connection = connectSocket(dispatcher, deployment.server.url);

    await expect(connection).rejects.toThrow('SERVICE_UNAVAILABLE');
  });

  it('accepts a transport request', async () => {
    const { dispatcher } = await createLinkedOrganizations();
    const deployment = await startProxiedServerProcess();
    const client = deployment.server.createClient(dispatcher);
    await dropListener(deployment);

    const response = await client.post('/incidents').send(await buildSceneRequest(dispatcher));

    expect(response.status).toBe(201);
  });
});

describe('startListenerOutage', () => {
  function startOutageWithSocket() {
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    const transport = { close: vi.fn() };
    const io = { emit: vi.fn(), sockets: { sockets: new Map([['id', { conn: transport }]]) } };
    return { transport, endOutage: startListenerOutage(io) };
  }

  it('closes the sockets when the outage reaches SOCKET_CLOSE_DELAY_MS', () => {
    const { transport } = startOutageWithSocket();

    vi.advanceTimersByTime(SOCKET_CLOSE_DELAY_MS);

    expect(transport.close).toHaveBeenCalledOnce();
  });

  it('keeps the sockets of a shorter outage', () => {
    const { transport, endOutage } = startOutageWithSocket();
    vi.advanceTimersByTime(SOCKET_CLOSE_DELAY_MS - 1);

    endOutage();

    vi.runAllTimers();
    expect(transport.close).not.toHaveBeenCalled();
  });
});
