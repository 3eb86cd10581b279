import type { Knex } from 'knex';
import { StartupError } from '../errors';
import { loadBundledAddresses } from './bundledAddresses/loadBundledAddresses';
import { createConnectionPool } from './connection';
import { migrateDatabase } from './migrate';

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
