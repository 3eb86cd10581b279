import type { Knex } from 'knex';
import { acquireAdvisoryLock } from './locks';
import { MIGRATIONS, type Migration } from './migrations';

// A static source works the same from TypeScript files and from the bundle.
function createMigrationSource(migrations: Migration[]): Knex.MigrationSource<Migration> {
  return {
    getMigrations: () => Promise.resolve(migrations),
    getMigrationName: ({ name }) => name,
    getMigration: ({ name, sql }) =>
      Promise.resolve({
        up: (database) => database.raw(sql),
        down: () => Promise.reject(new Error(`Migration ${name} is forward-only`)),
      }),
  };
}

export async function migrateDatabase(database: Knex, migrations = MIGRATIONS): Promise<void> {
  await database.transaction(async (transaction) => {
    // Knex's own lock table does not exist before the first migration.
    await acquireAdvisoryLock(transaction, 'migrations');
    // transaction.migrate would switch off the pool's identifier conversion for good.
    await database.migrate.latest({ migrationSource: createMigrationSource(migrations) });
  });
}
