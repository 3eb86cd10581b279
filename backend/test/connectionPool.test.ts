import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { pingFreeConnections } from '../src/db/connection';
import { trackDatabaseSockets } from '../src/db/databaseSockets';
import { openServerDatabase } from '../src/db/openDatabase';
import { getTestServer, setUpTestServer } from './support/testServer';

setUpTestServer();

async function openServerPool() {
  const { DATABASE_URL } = getTestServer().settings;
  const database = await openServerDatabase(DATABASE_URL, trackDatabaseSockets());
  onTestFinished(() => database.destroy());
  return database;
}

it('runs statements without JIT compilation', async () => {
  const database = await openServerPool();

  expect((await database.raw('show jit')).rows).toEqual([{ jit: 'off' }]);
});

it('pings each free connection', async () => {
  const database = await openServerPool();
  const backends = await Promise.all(
    range(3).map(() => database.first(database.raw('pg_backend_pid() as pid, pg_sleep(0.2)'))),
  );

  await pingFreeConnections(database);

  const lastQueries = await getTestServer()
    .database('pgStatActivity')
    .whereIn(
      'pid',
      backends.map(({ pid }) => pid),
    )
    .pluck('query');
  expect(new Set(lastQueries)).toEqual(new Set(['select 1']));
});
