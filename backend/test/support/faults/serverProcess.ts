import supertest from 'supertest';
import { vi } from 'vitest';
import { startBuiltServer } from '../builtServer';
import { startSmtpServer } from '../smtpServer';
import { getTestServer } from '../testServer';
import { startDatabaseProxy } from './databaseProxy';

export const WAIT_OPTIONS = { timeout: 25_000, interval: 20 };

/**
 * Runs the built server as a second process on the test server's database. Faults are injected
 * into this process, while `createClient` of support/api.ts keeps reaching the test server.
 */
export async function startServerProcess(environment: NodeJS.ProcessEnv = {}) {
  const { DATABASE_URL, JWT_SECRET } = getTestServer().settings;
  const { mailSettings, receivedEmails } = await startSmtpServer();
  const server = await startBuiltServer({
    DATABASE_URL,
    JWT_SECRET,
    ...mailSettings,
    ...environment,
  });

  function createClient(session?: { token: string }) {
    const client = supertest.agent(server.url);
    return session ? client.auth(session.token, { type: 'bearer' }) : client;
  }

  async function waitForLogMessage(message: string, expectedCount = 1) {
    await vi.waitUntil(
      () => server.logLines.filter((line) => line.includes(message)).length >= expectedCount,
      WAIT_OPTIONS,
    );
  }

  return { ...server, receivedEmails, createClient, waitForLogMessage };
}

export async function startProxiedServerProcess(environment: NodeJS.ProcessEnv = {}) {
  const proxy = await startDatabaseProxy(getTestServer().settings.DATABASE_URL);
  return { proxy, server: await startServerProcess({ DATABASE_URL: proxy.url, ...environment }) };
}
