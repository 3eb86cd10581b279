import { setTimeout } from 'node:timers/promises';
import { REFETCH_PRIORITIES, type RefetchPriority } from '@liftline/domain';
import type { Knex } from 'knex';
import PQueue from 'p-queue';
import { countPendingQueries } from '../db/connection';
import { waitForIdleEventLoop } from '../lifecycle/waitForIdleEventLoop';

export const PERMIT_BATCH_SIZE = 4;
// Half of the pool.
export const BUSY_QUERY_COUNT = 5;
const POOL_POLL_INTERVAL_MS = 5;

export type WaitForRefetchPermit = (priority: RefetchPriority) => Promise<void>;

/**
 * After a restart or an outage every app refetches. Started at once, those calls would delay
 * dispatch calls beyond their timeout, so permits are granted only while there is spare capacity.
 */
export function createRefetchQueue(database: Knex): WaitForRefetchPermit {
  const queue = new PQueue({ concurrency: PERMIT_BATCH_SIZE });

  async function waitForSpareCapacity() {
    await waitForIdleEventLoop();
    while (countPendingQueries(database) >= BUSY_QUERY_COUNT) {
      await setTimeout(POOL_POLL_INTERVAL_MS);
    }
  }

  return (priority) =>
    queue.add(waitForSpareCapacity, { priority: REFETCH_PRIORITIES.indexOf(priority) });
}
