import { schedule } from 'node-cron';
import { describeError } from '../config/logger';
import { removeExpiredSessionsAndCodes } from '../services/auth/sessions';
import type { ServiceContext } from '../services/context';

// Calls fail as soon as a session expires; this interval bounds how long its sockets stay open.
const EVERY_TEN_SECONDS = '*/10 * * * * *';

/** Returns the function that stops the job. */
export function startSessionCleanupJob({ database, logger }: ServiceContext): () => Promise<void> {
  const task = schedule(
    EVERY_TEN_SECONDS,
    () =>
      removeExpiredSessionsAndCodes(database).catch((error: unknown) => {
        logger.error('Session cleanup failed', describeError(error));
      }),
    { noOverlap: true },
  );
  return async () => task.destroy();
}
