import { spawnSync } from 'node:child_process';
import { createConnectionPool } from '@liftline/backend/db/connection';
import { startApiServer } from '@liftline/backend/server';
import { createTemporaryDatabase } from '@liftline/backend/test/support/temporaryDatabase';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { signInSeedUser } from '../src/apiClient';
import { consoleMailer } from '../src/consoleMailer';
import { readDevelopmentSettings } from '../src/developmentSettings';
import { FakePushGateway } from '../src/FakePushGateway';
import { SEED_INCIDENTS, SPECIALIST_EMAIL } from '../src/seed/incidents';
import { seedDatabase } from '../src/seed/seedDatabase';
import { flyMission } from '../src/simulator/flyMission';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 120_000 });

let temporaryDatabase, settings, server, pushGateway;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  settings = readDevelopmentSettings({ DATABASE_URL: temporaryDatabase.url, PORT: '0' });
  await seedDatabase(settings);
  server = await startApiServer({
    settings,
    mailer: consoleMailer,
    createPushGateway: (dependencies) => (pushGateway = new FakePushGateway(dependencies)),
  });
});

afterAll(async () => {
  await server.stop();
  await temporaryDatabase.drop();
});

function signInUser(email) {
  return signInSeedUser(`http://127.0.0.1:${server.port}`, email);
}

async function sendRequest() {
  const callApi = await signInUser('dispatcher@blueriver.example');
  const companies = await callApi('GET', '/transport-companies');
  return callApi('POST', '/incidents', {
    ...SEED_INCIDENTS.at(-1).request,
    clientId: crypto.randomUUID(),
    transportOrgId: companies.items[0].id,
  });
}

it('changes nothing when seeding a second time', async () => {
  const database = createConnectionPool(temporaryDatabase.url);
  onTestFinished(() => database.destroy());
  const readTables = () =>
    Promise.all(
      ['organizations', 'users', 'aircraft', 'places', 'incidents', 'messages'].map((table) =>
        database(table).orderBy('id'),
      ),
    );
  const expectedRows = await readTables();

  await seedDatabase(settings);

  expect(await readTables()).toEqual(expectedRows);
});

it('records a send in the fake push gateway', async () => {
  const incident = await sendRequest();

  await expect
    .poll(() => pushGateway.sends.find((send) => send.payload.incidentId === incident.id)?.type, {
      timeout: 10_000,
    })
    .toBe('new_request');
});

it('simulates a mission from accepted to closed', async () => {
  const statuses = [];

  await flyMission(await sendRequest(), {
    callApi: await signInUser(SPECIALIST_EMAIL),
    stepMs: 0,
    onStatus: ({ status }) => statuses.push(status),
  });

  expect(statuses).toEqual([
    'accepted',
    'en_route',
    'on_scene',
    'patient_loaded',
    'in_flight',
    'landed',
    'closed',
  ]);
});

it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const stoppedServer = await startApiServer({
    settings,
    mailer: consoleMailer,
    createPushGateway: () => pushGateway,
  });
  await stoppedServer.stop();

  const { stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'src/runDevelopment.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: `postgres://liftline@127.0.0.1:${stoppedServer.port}/liftline`,
    },
    encoding: 'utf8',
  });

  expect(stderr).toMatch(/^Cannot connect to PostgreSQL .*DATABASE_URL\.\n$/);
});
