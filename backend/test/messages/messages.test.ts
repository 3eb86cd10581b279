import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createTestIncident, postStatus } from '../support/incidents';
import { listMessages, listThreads, postMessage } from '../support/messages';
import { createLinkedOrganizations, createTestUser } from '../support/records';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

let agency, dispatcher, specialist, incident;

beforeEach(async () => {
  ({ agency, dispatcher, specialist } = await createLinkedOrganizations());
  incident = await createTestIncident(dispatcher);
});

function markRead(reader, { incidentId, thread, id }) {
  return createClient(reader)
    .put('/message-threads/read')
    .send({ incidentId, thread, messageId: id });
}

describe('sending', () => {
  it('stores emoji, other scripts and markup exactly', async () => {
    const body = `🚁 着陸 مرحبا <b>"wires"</b> '); -- ? :name\nsecond line`;

    await postMessage(dispatcher, incident, { body });

    expect(await listMessages(specialist, incident, 'transport')).toMatchObject([{ body }]);
  });

  it.each([' ', 'x'.repeat(1001)])('returns a field error for invalid body %#', async (body) => {
    const response = await postMessage(dispatcher, incident, { body });

    expect(Object.keys(response.body.error.fields)).toEqual(['body']);
  });

  it('stores one message for concurrent sends of one clientId', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => postMessage(dispatcher, incident, { clientId: 'repeated' })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
  });

  it('returns INCIDENT_CLOSED after the incident closes', async () => {
    await postStatus(dispatcher, incident, { status: 'cancelled' });

    const response = await postMessage(dispatcher, incident);

    expect(response.body.error.code).toBe('INCIDENT_CLOSED');
  });

  it('confirms a retried message that was stored before the incident closed', async () => {
    await postMessage(dispatcher, incident, { clientId: 'retried' });
    await postStatus(dispatcher, incident, { status: 'cancelled' });

    const response = await postMessage(dispatcher, incident, { clientId: 'retried' });

    expect(response.status).toBe(200);
  });
});

describe('reading', () => {
  it('pages from newest to oldest', async () => {
    for (const body of ['first', 'second', 'third']) {
      await postMessage(dispatcher, incident, { body });
    }
    const query = { incidentId: incident.id, thread: 'transport', limit: 2 };
    const firstPage = await createClient(specialist).get('/messages').query(query);

    const secondPage = await createClient(specialist)
      .get('/messages')
      .query({ ...query, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ body: 'first' }], nextCursor: null });
  });

  it('lists a thread with exactly its last message', async () => {
    await postMessage(dispatcher, incident);
    const lastMessage = (await postMessage(dispatcher, incident, { body: 'Wind 270' })).body;

    expect(await listThreads(specialist)).toEqual([
      {
        id: expect.any(String),
        incidentId: incident.id,
        incidentNumber: incident.number,
        thread: 'transport',
        lastMessage,
        unreadCount: 2,
      },
    ]);
  });

  it('pages threads from the latest message to the earliest', async () => {
    await postMessage(dispatcher, incident);
    await postMessage(dispatcher, incident, { thread: 'team' });
    await postMessage(dispatcher, incident);
    const firstPage = await createClient(dispatcher).get('/message-threads').query({ limit: 1 });

    const secondPage = await createClient(dispatcher)
      .get('/message-threads')
      .query({ limit: 1, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ thread: 'team' }], nextCursor: null });
  });

  it("counts only other users' messages as unread", async () => {
    await postMessage(dispatcher, incident);
    await postMessage(specialist, incident, { body: 'Copy' });

    expect(await listThreads(specialist)).toMatchObject([
      { incidentNumber: incident.number, lastMessage: { body: 'Copy' }, unreadCount: 1 },
    ]);
  });

  it('does not move the read position backwards', async () => {
    const olderMessage = (await postMessage(dispatcher, incident)).body;
    await markRead(specialist, (await postMessage(dispatcher, incident)).body);

    await markRead(specialist, olderMessage).expect(204);

    expect(await listThreads(specialist)).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('a team message', () => {
  const TEAM_MESSAGE = { thread: 'team', body: 'Private', clientId: 'team-message' };

  it('is listed for a teammate', async () => {
    await postMessage(dispatcher, incident, TEAM_MESSAGE);

    expect(await listMessages(await createTestUser(agency, 'ems'), incident, 'team')).toMatchObject(
      [TEAM_MESSAGE],
    );
  });

  it.each(['team', 'transport'])(
    "is absent from the other organization's %s thread",
    async (thread) => {
      await postMessage(dispatcher, incident, TEAM_MESSAGE);

      expect(await listMessages(specialist, incident, thread)).toEqual([]);
    },
  );

  it("is absent from the other organization's previews and unread counts", async () => {
    await postMessage(specialist, incident, { thread: 'team', body: 'Own note' });

    await postMessage(dispatcher, incident, TEAM_MESSAGE);

    expect(await listThreads(specialist)).toMatchObject([
      { lastMessage: { body: 'Own note' }, unreadCount: 0 },
    ]);
  });

  it("is not emitted to the other organization's socket in the incident's room", async () => {
    const socket = await connectSocket(specialist);
    await socket.emitWithAck('incident:join', { incidentId: incident.id });
    const firstMessage = waitForSocketEvent(socket, 'message:new');
    const teamDelivery = waitForSocketEvent(await connectSocket(dispatcher), 'message:new');

    await postMessage(dispatcher, incident, TEAM_MESSAGE);
    await teamDelivery;
    await postMessage(dispatcher, incident, { body: 'Shared' });

    expect(await firstMessage).toMatchObject({ body: 'Shared' });
  });

  it('is not returned to another user who reuses its clientId', async () => {
    await postMessage(dispatcher, incident, TEAM_MESSAGE);

    const response = await postMessage(specialist, incident, { ...TEAM_MESSAGE, body: 'Own note' });

    expect(response.body).toMatchObject({ body: 'Own note', sequence: 1 });
  });

  it('cannot be marked read by the other organization', async () => {
    const message = (await postMessage(dispatcher, incident, TEAM_MESSAGE)).body;

    const response = await markRead(specialist, message);

    expect(response.status).toBe(400);
  });
});
