import { schedule } from 'node-cron';
import { describeError } from '../config/logger';
import { pingFreeConnections } from '../db/connection';
import { repeatPendingAlerts } from '../services/alerts/incidentAlerts';
import { removeExpiredSessionsAndCodes } from '../services/auth/sessions';
import type { ServiceContext } from '../services/context';

// Every server process runs every job, so a job must be safe to run concurrently.
const JOBS = [
  { name: 'repeat-alerts', cronExpression: '* * * * * *', runJob: repeatPendingAlerts },
  // Calls fail as soon as a session expires; this interval bounds how long its sockets stay open.
  {
    name: 'remove-expired-sessions',
    cronExpression: '*/10 * * * * *',
    runJob: ({ database }: ServiceContext) => removeExpiredSessionsAndCodes(database),
  },
  // The pool closes a connection after 30 s without use.
  {
    name: 'ping-connections',
    cronExpression: '*/10 * * * * *',
    runJob: ({ database }: ServiceContext) => pingFreeConnections(database),
  },
];

/** Returns the function that stops the jobs. */
export function startJobs(context: ServiceContext): () => Promise<void> {
  const tasks = JOBS.map(({ name, cronExpression, runJob }) => {
    // Overlapping runs of a blocked job would each hold a connection of the pool.
    let isRunning = false;

    async function runUnlessRunning() {
      if (isRunning) {
        return;
      }
      isRunning = true;
      await runJob(context).catch((error: unknown) =>
        context.logger.error('Job failed', { job: name, ...describeError(error) }),
      );
      isRunning = false;
    }

    return schedule(cronExpression, runUnlessRunning, { suppressMissedWarning: true });
  });

  return async () => {
    for (const task of tasks) {
      await task.destroy();
    }
  };
}
