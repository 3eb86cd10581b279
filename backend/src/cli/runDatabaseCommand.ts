import type { Knex } from 'knex';
import { readDatabaseUrl } from '../config/settings';
import { openDatabase } from '../db/openDatabase';

/** Runs `operation` on the migrated database, and prints its result as one JSON line on stdout. */
export async function runDatabaseCommand(
  operation: (database: Knex) => Promise<object>,
): Promise<void> {
  const database = await openDatabase(readDatabaseUrl(process.env));
  try {
    console.log(JSON.stringify(await operation(database)));
  } finally {
    await database.destroy();
  }
}
