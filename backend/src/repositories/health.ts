import type { Knex } from 'knex';

export async function pingDatabase(database: Knex): Promise<void> {
  await database.raw('select 1');
}
