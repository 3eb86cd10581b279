import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createStaffedAgency } from '../support/accounts';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

// The server runs in this process, so Vitest fails the run on an uncaught exception in it.
setUpTestServer();

async function connectDispatcher() {
  return connectSocket((await createStaffedAgency()).dispatcher);
}

describe.each(['incident:join', 'incident:leave', 'sync:permit'])('%s', (eventName) => {
  it.each([
    ['no payload', []],
    ['null', [null]],
    ['a string', ['incident']],
    ['an array', [[randomUUID()]]],
    ['binary data', [Buffer.from([0, 255])]],
    ['an unknown priority', [{ priority: 'highest' }]],
    ['a numeric id', [{ incidentId: 1e308 }]],
    ['an array of ids', [{ incidentId: [randomUUID()] }]],
    ['an invalid id', [{ incidentId: 'not-a-uuid' }]],
    ['an id with NUL', [{ incidentId: `${randomUUID()}\0` }]],
    ['an id with a lone surrogate', [{ incidentId: '\ud800' }]],
    ['an id of 60,000 characters', [{ incidentId: 'a'.repeat(60_000) }]],
  ])('answers %s with ok false', async (_title, eventArguments) => {
    const socket = await connectDispatcher();

    expect(await socket.emitWithAck(eventName, ...eventArguments)).toEqual({ ok: false });
  });

  it('closes the socket on a payload above 64 KB', async () => {
    const socket = await connectDispatcher();

    socket.emit(eventName, { incidentId: 'a'.repeat(70_000) });

    expect(await waitForSocketEvent(socket, 'disconnect')).toMatch(/^transport/);
  });
});

it.each(['incident:join', 'sync:permit', 'error', '__proto__', 'unknown'])(
  'keeps serving after the event %s without an acknowledgement',
  async (eventName) => {
    const socket = await connectDispatcher();

    socket.emit(eventName, null, 'not a function');

    const result = await socket.emitWithAck('incident:leave', { incidentId: randomUUID() });
    expect(result).toEqual({ ok: true });
  },
);

it.each(['2["incident:join",', '2{}', '2[{"toString":1}]', '9'])(
  'closes the socket on the undecodable packet %s',
  async (packet) => {
    const socket = await connectDispatcher();

    socket.io.engine.write(packet);

    expect(await waitForSocketEvent(socket, 'disconnect')).toBe('transport close');
  },
);

it.each([[null], [1], [['token']], [{}], ['\0'], ['a.b.c']])(
  'refuses the token %j with UNAUTHENTICATED',
  async (token) => {
    await expect(connectSocket({ token })).rejects.toThrow('UNAUTHENTICATED');
  },
);
