import { setTimeout } from 'node:timers/promises';
import type { Knex } from 'knex';
import { countPendingQueries } from '../db/connection';
import { ALERT_BATCH_WINDOW_MS } from '../repositories/alertRecipients';

// An alert waits for its batch before its first query.
const POLL_INTERVAL_MS = 2 * ALERT_BATCH_WINDOW_MS;
// Above the mailer's and the alerts' own timeouts, so that their failure is logged before the exit.
const SEND_TIMEOUT_MS = 11_000;

interface Gateway<Arguments extends unknown[]> {
  send(...sendArguments: Arguments): Promise<void>;
}

/**
 * Alerts, reset emails and jobs continue after a response. Each is a sequence of queries and
 * gateway sends, so all have ended when neither a query nor a send is pending.
 */
export function trackBackgroundWork(database: Knex) {
  let pendingSendCount = 0;
  let sendDeadlineMs = 0;

  function trackGateway<Arguments extends unknown[]>(
    gateway: Gateway<Arguments>,
  ): Gateway<Arguments> {
    return {
      async send(...sendArguments) {
        pendingSendCount += 1;
        sendDeadlineMs = performance.now() + SEND_TIMEOUT_MS;
        try {
          await gateway.send(...sendArguments);
        } finally {
          pendingSendCount -= 1;
        }
      },
    };
  }

  function hasPendingSends(): boolean {
    return pendingSendCount > 0 && performance.now() < sendDeadlineMs;
  }

  async function waitUntilIdle(): Promise<void> {
    do {
      await setTimeout(POLL_INTERVAL_MS);
    } while (hasPendingSends() || countPendingQueries(database) > 0);
  }

  return { trackGateway, waitUntilIdle };
}
