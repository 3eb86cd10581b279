import { onTestFinished, vi } from 'vitest';
import { getTestServer } from '../testServer';
import { WAIT_OPTIONS } from './serverProcess';

/** Blocks every query on `tableName` until `releaseLock`, which holds a call at a known point. */
export async function lockTable(tableName: string) {
  const { database } = getTestServer();
  const transaction = await database.transaction();
  await transaction.raw('lock table ??', [tableName]);

  async function countBlockedQueries(): Promise<number> {
    const { rowCount } = await database.raw<{ rowCount: number }>(
      `select from pg_locks join pg_database on pg_database.oid = pg_locks.database
       where datname = current_database() and relation = ?::regclass and not granted`,
      [tableName],
    );
    return rowCount;
  }

  async function waitForBlockedQueries(expectedCount = 1): Promise<void> {
    await vi.waitUntil(async () => (await countBlockedQueries()) >= expectedCount, WAIT_OPTIONS);
  }

  async function releaseLock(): Promise<void> {
    if (!transaction.isCompleted()) {
      await transaction.commit();
    }
  }

  onTestFinished(releaseLock);
  return { transaction, waitForBlockedQueries, releaseLock };
}
