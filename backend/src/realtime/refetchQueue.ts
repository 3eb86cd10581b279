import { setTimeout } from 'node:timers/promises';
import { REFETCH_PRIORITIES, type RefetchPriority } from '@liftline/domain';
import type { Knex } from 'knex';
import PQueue from 'p-queue';
import { countPendingQueries } from '../db/connection';
import { waitForIdleEventLoop } from '../lifecycle/waitForIdleEventLoop';

export const PERMIT_CONCURRENCY = 4;
// Half of the pool.
export const BUSY_QUERY_COUNT = 5;
export const MAX_POOL_WAIT_MS = 1000;
const POOL_POLL_INTERVAL_MS = 5;

export type WaitForRefetchPermit = (sessionId: string, priority: RefetchPriority) => Promise<void>;

/** The wait is bounded, so that a few blocked queries do not keep every app offline. */
async function waitForSpareCapacity(database: Knex): Promise<void> {
  await waitForIdleEventLoop();
  const deadline = performance.now() + MAX_POOL_WAIT_MS;
  while (countPendingQueries(database) >= BUSY_QUERY_COUNT && performance.now() < deadline) {
    await setTimeout(POOL_POLL_INTERVAL_MS);
  }
}

/**
 * After a restart or an outage every app refetches. Started at once, those calls would delay
 * dispatch calls beyond their timeout, so permits are granted as spare capacity allows.
 */
export function createRefetchQueue(database: Knex): WaitForRefetchPermit {
  const queue = new PQueue({ concurrency: PERMIT_CONCURRENCY });
  // A session has one entry per priority, whose position outlasts a reconnection.
  const pendingPermits = new Map<string, Promise<void>>();

  return (sessionId, priority) => {
    const key = `${sessionId}:${priority}`;
    const permit =
      pendingPermits.get(key) ??
      queue
        .add(() => waitForSpareCapacity(database), {
          priority: REFETCH_PRIORITIES.indexOf(priority),
        })
        .finally(() => pendingPermits.delete(key));
    pendingPermits.set(key, permit);
    return permit;
  };
}
