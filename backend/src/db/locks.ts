import type { Knex } from 'knex';

/** Serializes transactions that use the same `lockName`, across all server processes. */
export async function acquireAdvisoryLock(
  transaction: Knex.Transaction,
  lockName: string,
): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [lockName]);
}
