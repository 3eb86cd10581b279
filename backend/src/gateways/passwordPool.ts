import { availableParallelism } from 'node:os';
import { genSaltSync } from 'bcryptjs';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import { ApiError } from '../errors';
import type * as passwordWorker from './passwordWorker';

type WorkerTasks = typeof passwordWorker;

const BCRYPT_COST = 12;
const BCRYPT_HASH_LENGTH = 60;
// Well formed, so that verifying against it takes as long as against a stored hash.
const UNMATCHABLE_HASH = genSaltSync(BCRYPT_COST).padEnd(BCRYPT_HASH_LENGTH, '.');

// Half of the cores stay free for the event loop and its garbage collector.
const THREAD_COUNT = clamp(Math.floor(availableParallelism() / 2), 1, 4);
// At about 300 ms a hash, the last queued task finishes within the app's 15 s timeout.
export const MAX_QUEUED_TASK_COUNT = THREAD_COUNT * 32;

// Threads start on demand, and an idle thread does not keep the process alive.
const pool = new Piscina({
  filename: new URL('./passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: 60_000,
  // On Linux, halves a thread's share of a busy core. A higher value starves sign-ins.
  niceIncrement: process.platform === 'linux' ? 3 : 0,
});

async function runTask<Name extends keyof WorkerTasks>(
  name: Name,
  task: Parameters<WorkerTasks[Name]>[0],
) {
  if (pool.queueSize >= MAX_QUEUED_TASK_COUNT) {
    throw new ApiError(
      'SERVICE_UNAVAILABLE',
      `The password queue is at its limit of ${MAX_QUEUED_TASK_COUNT} tasks`,
    );
  }
  return (await pool.run(task, { name })) as ReturnType<WorkerTasks[Name]>;
}

export function hashPassword(password: string): Promise<string> {
  return runTask('hashPassword', { password, cost: BCRYPT_COST });
}

/** Does the same work without a `passwordHash`, so that the duration reveals no account. */
export function verifyPassword(password: string, passwordHash?: string | null): Promise<boolean> {
  return runTask('verifyPassword', { password, passwordHash: passwordHash ?? UNMATCHABLE_HASH });
}
