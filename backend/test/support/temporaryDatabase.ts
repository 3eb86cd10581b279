import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import type { Knex } from 'knex';
import { createConnectionPool } from '../../src/db/connection';
import { verifyConnection } from '../../src/db/openDatabase';

/** `DATABASE_URL`, or `liftline_dev` on the local PostgreSQL as the operating system's user. */
export function getDevelopmentDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/liftline_dev`
  );
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the development PostgreSQL server. */
export async function runOnMaintenanceDatabase(
  operation: (database: Knex) => Promise<unknown>,
): Promise<void> {
  const database = createConnectionPool(buildDatabaseUrl('postgres'));
  await verifyConnection(database);
  try {
    await operation(database);
  } finally {
    await database.destroy();
  }
}

export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `liftline_test_${randomUUID().replaceAll('-', '')}`;
  await runOnMaintenanceDatabase((database) =>
    database.raw(`create database ${name} template ${templateName} encoding 'UTF8'`),
  );
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () =>
      runOnMaintenanceDatabase((database) => database.raw(`drop database ${name} with (force)`)),
  };
}
