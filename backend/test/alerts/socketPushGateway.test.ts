import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ALERT_TYPES } from '@liftline/domain';
import { afterAll, expect, it, vi } from 'vitest';
import { createClient } from '../support/api';
import { createTestIncident } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { connectSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

const webhookBodies = [];
const webhookServer = createServer(async (request, response) => {
  webhookBodies.push(await json(request));
  response.end();
});

setUpTestServer(async () => {
  await once(webhookServer.listen(0, '127.0.0.1'), 'listening');
  return {
    environment: { PUSH_WEBHOOK_URL: `http://127.0.0.1:${webhookServer.address().port}/alerts` },
  };
});

afterAll(() => void webhookServer.close());

function registerPushToken(session, token) {
  return createClient(session).put('/me/push-token').send({ token, platform: 'ios' }).expect(204);
}

async function waitForWebhookBodies(session, expectedCount) {
  const listBodies = () => webhookBodies.filter((body) => body.userId === session.user.id);
  await vi.waitUntil(() => listBodies().length >= expectedCount, 10_000);
  return listBodies();
}

it("delivers an alert over the user's socket", async () => {
  const { dispatcher, specialist } = await createLinkedOrganizations();
  const alert = waitForSocketEvent(await connectSocket(specialist), 'alert:new');

  const incident = await createTestIncident(dispatcher);

  expect(await alert).toMatchObject({ type: 'new_request', incidentId: incident.id });
});

it("posts the user's push tokens to the webhook", async () => {
  const { dispatcher, specialist } = await createLinkedOrganizations();
  await registerPushToken(specialist, 'desk-phone');

  await createTestIncident(dispatcher);

  expect(await waitForWebhookBodies(specialist, 1)).toMatchObject([
    { type: 'new_request', pushTokens: [{ token: 'desk-phone', platform: 'ios' }] },
  ]);
});

it('sends no new_request to a token that a dispatcher registered after the specialist', async () => {
  const { dispatcher, specialist } = await createLinkedOrganizations();
  await registerPushToken(specialist, 'shared-phone');
  await registerPushToken(dispatcher, 'shared-phone');

  await createTestIncident(dispatcher);

  expect(await waitForWebhookBodies(specialist, 1)).toMatchObject([{ pushTokens: [] }]);
});

it('names a distinct channel and sound file for each alert type', async () => {
  const { specialist } = await createLinkedOrganizations();

  await Promise.all(
    ALERT_TYPES.map((type) => createClient(specialist).post('/me/test-alert').send({ type })),
  );

  const bodies = await waitForWebhookBodies(specialist, 3);
  expect(bodies.map(({ channelId, soundFile }) => `${channelId} ${soundFile}`).sort()).toEqual([
    'message_v1 message.wav',
    'new_request_v1 new_request.wav',
    'status_change_v1 status_change.wav',
  ]);
});
