import type { Knex } from 'knex';
import { afterAll, beforeAll, inject } from 'vitest';
import { readServerSettings, type ServerSettings } from '../../src/config/settings';
import { createConnectionPool } from '../../src/db/connection';
import type { Email } from '../../src/gateways/mailer';
import { createSocketPushGateway } from '../../src/gateways/pushGateway';
import { startApiServer, type ApiServerOptions } from '../../src/server';
import { createTemporaryDatabase } from './temporaryDatabase';

interface TestServer {
  url: string;
  settings: ServerSettings;
  database: Knex;
  sentEmails: Email[];
}

interface TestServerOptions extends Partial<Omit<ApiServerOptions, 'settings'>> {
  environment?: NodeJS.ProcessEnv;
}

let testServer: TestServer | undefined;

export function getTestServer(): TestServer {
  if (!testServer) {
    throw new Error('Call setUpTestServer() at the top of the test file');
  }
  return testServer;
}

/** Runs one API server on its own database for the tests of the calling file. */
export function setUpTestServer(
  getOptions: () => TestServerOptions | Promise<TestServerOptions> = () => ({}),
): void {
  let tearDown: () => Promise<void>;

  beforeAll(async () => {
    const { environment, ...overrides } = await getOptions();
    const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
    const settings = readServerSettings({
      DATABASE_URL: temporaryDatabase.url,
      JWT_SECRET: 'test-secret-of-at-least-32-characters',
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    });
    const sentEmails: Email[] = [];
    const apiServer = await startApiServer({
      settings,
      mailer: { send: (email) => Promise.resolve(void sentEmails.push(email)) },
      createPushGateway: createSocketPushGateway,
      ...overrides,
    });
    const database = createConnectionPool(temporaryDatabase.url);
    testServer = { url: `http://127.0.0.1:${apiServer.port}`, settings, database, sentEmails };

    tearDown = async () => {
      await apiServer.stop();
      await database.destroy();
      await temporaryDatabase.drop();
    };
  });

  afterAll(() => tearDown());
}
