import { randomUUID } from 'node:crypto';
import { getNextStatus } from '@liftline/domain';
import { expect, it, vi } from 'vitest';
import { extractCode, NEW_PASSWORD } from '../support/accounts';
import { startProxiedServerProcess, WAIT_OPTIONS } from '../support/faults/serverProcess';
import { startWebhookServer } from '../support/faults/webhookServer';
import { buildSceneRequest } from '../support/incidents';
import { createLinkedOrganizations, createTestUser, TEST_PASSWORD } from '../support/records';
import { connectSocket } from '../support/sockets';
import { getTestServer, setUpTestServer } from '../support/testServer';

const POSITION = { lat: 39.224719, lng: -106.002183 };
const PRIVATE_TEXT = {
  wrongPassword: 'wrong-password-text',
  pushToken: 'device-push-token-text',
  complaint: 'Penetrating chest trauma',
  phone: '719-555-0177',
  searchText: 'quandary',
  messageBody: 'Patient is combative',
};

setUpTestServer();

/** Sends the request while queries with `parameter` fail, then again. Returns the second body. */
async function sendWithRetry(proxy, parameter, createRequest) {
  proxy.dropQueries(new RegExp(parameter));
  await createRequest().expect(503);
  proxy.restoreService();
  const response = await createRequest();
  expect(response.ok).toBe(true);
  return response.body;
}

/** Resets the password of `email` and signs in. Returns the emailed code and the session. */
async function recoverAccount({ proxy, server }, email) {
  const postJson = (path, body) => server.createClient().post(path).type('json').send(body);
  await postJson('/auth/login', { email, password: PRIVATE_TEXT.wrongPassword }).expect(401);
  await postJson('/auth/login', `{"password":${TEST_PASSWORD}}`).expect(400);
  await postJson('/auth/reset', { email }).expect(202);
  const code = extractCode((await vi.waitUntil(() => server.receivedEmails[0], WAIT_OPTIONS)).text);
  await postJson('/auth/password', { email, code, password: NEW_PASSWORD }).expect(204);
  const session = await sendWithRetry(proxy, email, () =>
    postJson('/auth/login', { email, password: NEW_PASSWORD }),
  );
  return { code, session };
}

async function requestTransport({ proxy, server }, session) {
  const { pushToken, searchText, complaint, phone } = PRIVATE_TEXT;
  const client = server.createClient(session);
  const body = await buildSceneRequest(session, {
    ...POSITION,
    scene: { patientCount: 1, ageGroup: 'adult', complaint },
    contact: { phone },
  });
  await connectSocket(session, server.url);
  await client.put('/me/push-token').send({ token: pushToken, platform: 'ios' }).expect(204);
  await sendWithRetry(proxy, searchText, () =>
    client.get('/places/search').query({ q: searchText }),
  );
  await sendWithRetry(proxy, POSITION.lat, () => client.get('/geocode/reverse').query(POSITION));
  return sendWithRetry(proxy, complaint, () => client.post('/incidents').send(body));
}

/** PostgreSQL quotes the whole row in the error for a violated constraint. */
async function sendMessageWithServerError({ server }, session, incidentId) {
  const { database } = getTestServer();
  const body = {
    incidentId,
    thread: 'transport',
    body: PRIVATE_TEXT.messageBody,
    clientId: randomUUID(),
  };
  await database.raw('alter table messages add constraint injected_fault check (false)');
  await server.createClient(session).post('/messages').send(body).expect(500);
  await database.raw('alter table messages drop constraint injected_fault');
  await server.createClient(session).post('/messages').send(body).expect(201);
}

/** Returns the tracker key with which the position was reported. */
async function reportPosition({ proxy, server }, { company, aircraft }) {
  const adminClient = server.createClient(await createTestUser(company, 'admin'));
  const { key } = (await adminClient.post(`/aircraft/${aircraft.id}/tracker-key`)).body;
  await sendWithRetry(proxy, POSITION.lat, () =>
    server.createClient({ token: key }).post(`/aircraft/${aircraft.id}/position`).send(POSITION),
  );
  return key;
}

async function completeMission({ proxy, server }, { specialist, aircraft }, incidentId) {
  for (let status = 'accepted'; status; status = getNextStatus(status)) {
    const body = { status, aircraftId: aircraft.id, etaMinutes: 18 };
    await sendWithRetry(proxy, incidentId, () =>
      server.createClient(specialist).post(`/incidents/${incidentId}/status`).send(body),
    );
  }
}

it('logs no private value during a mission with failures', { timeout: 60_000 }, async () => {
  const parties = await createLinkedOrganizations();
  const deployment = await startProxiedServerProcess({
    LOG_LEVEL: 'debug',
    PUSH_WEBHOOK_URL: (await startWebhookServer(500)).url,
  });
  const { server } = deployment;

  const { code, session } = await recoverAccount(deployment, parties.dispatcher.user.email);
  const incident = await requestTransport(deployment, session);
  await sendMessageWithServerError(deployment, session, incident.id);
  const trackerKey = await reportPosition(deployment, parties);
  await completeMission(deployment, parties, incident.id);
  await server.stop();

  const output = [...server.logLines, await server.stderr].join('\n');
  const privateValues = [
    ...Object.values({ ...PRIVATE_TEXT, ...POSITION }),
    ...[TEST_PASSWORD, NEW_PASSWORD, code, code.replaceAll('-', '')],
    ...[session.token, parties.specialist.token, trackerKey],
  ];
  expect(output).toContain('Request failed');
  expect(output).toContain('Alert delivery failed');
  expect(privateValues.filter((value) => output.includes(value))).toEqual([]);
});
