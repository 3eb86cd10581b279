import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { IDLE_TRANSACTION_TIMEOUT_MS } from '../../src/db/openDatabase';
import { HEARTBEAT_TIMEOUT_MS } from '../../src/realtime/notificationListener';
import { startServerProcess } from '../support/faults/serverProcess';
import { lockTable } from '../support/faults/tableLock';
import { createAdminClient, uploadPlaces } from '../support/places';
import { setUpTestServer } from '../support/testServer';

vi.setConfig({ testTimeout: 60_000 });
setUpTestServer();

/** Blocks the first query of `operation` on `tableName` for longer than `timeoutMs`. */
async function runBeyondTimeout(tableName, timeoutMs, operation) {
  const lock = await lockTable(tableName);
  const result = Promise.resolve(operation());
  await lock.waitForBlockedQueries();
  await setTimeout(timeoutMs + 500);
  await lock.releaseLock();
  return result;
}

it('completes an import whose statement outlasts the heartbeat timeout', async () => {
  const { client } = await createAdminClient();

  const response = await runBeyondTimeout('places', HEARTBEAT_TIMEOUT_MS, () =>
    uploadPlaces(client, 'name,lat,lng\nNorth Field,39.22,-105.99\n'),
  );

  expect(response.body.importedCount).toBe(1);
});

it('starts after a migration that outlasts the idle transaction timeout', async () => {
  const server = await runBeyondTimeout(
    'knex_migrations',
    IDLE_TRANSACTION_TIMEOUT_MS,
    startServerProcess,
  );

  expect((await server.createClient().get('/health')).status).toBe(204);
});
