import type { Knex } from 'knex';
import type pg from 'pg';
import { StartupError } from '../errors';
import { loadBundledAddresses } from './bundledAddresses/loadBundledAddresses';
import { createConnectionPool } from './connection';
import type { DatabaseSockets } from './databaseSockets';
import { migrateDatabase } from './migrate';

export const IDLE_TRANSACTION_TIMEOUT_MS = 6000;

const SESSION_SETTINGS = [
  // Releases the locks of a transaction whose server process has become unreachable.
  `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`,
  // A list's estimated cost grows with the history. Compiling it takes ten times its run time.
  'set jit = off',
].join(';');

function applySessionSettings(connection: pg.Client, done: (error: Error) => void): void {
  connection.query(SESSION_SETTINGS, done);
}

/** Throws a one-line `StartupError` that names `DATABASE_URL` if PostgreSQL does not answer. */
export async function verifyConnection(database: Knex): Promise<void> {
  try {
    await database.raw('select 1');
  } catch (error) {
    await database.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
    );
  }
}

/** Connects to PostgreSQL, brings its schema up to date and loads the bundled address data. */
export async function openDatabase(databaseUrl: string): Promise<Knex> {
  const database = createConnectionPool(databaseUrl);
  await verifyConnection(database);
  await migrateDatabase(database);
  await loadBundledAddresses(database);
  return database;
}

/**
 * Like `openDatabase`, but returns the pool for API calls. Its timeouts apply neither to migrations
 * nor to operator commands.
 */
export async function openServerDatabase(
  databaseUrl: string,
  { createSocket }: DatabaseSockets,
): Promise<Knex> {
  const migrationPool = await openDatabase(databaseUrl);
  await migrationPool.destroy();
  return createConnectionPool(
    databaseUrl,
    { stream: createSocket },
    { afterCreate: applySessionSettings },
  );
}
