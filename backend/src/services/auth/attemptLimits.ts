import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../../errors';

interface Attempt {
  /** Each kind has its own count per email, so that wrong passwords do not block a reset. */
  kind: 'password' | 'code' | 'resetRequest';
  email: string;
  ipAddress: string;
}

const WINDOW_SECONDS = 15 * 60;

const emailLimiter = new RateLimiterMemory({ points: 10, duration: WINDOW_SECONDS });
const addressLimiter = new RateLimiterMemory({ points: 300, duration: WINDOW_SECONDS });

function getEmailKey({ kind, email, ipAddress }: Attempt): string {
  return `${kind} ${ipAddress} ${email}`;
}

function getCounters(attempt: Attempt) {
  return [
    { limiter: emailLimiter, key: getEmailKey(attempt) },
    { limiter: addressLimiter, key: attempt.ipAddress },
  ];
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): RateLimitError {
  return new RateLimitError(Math.max(1, Math.ceil(msBeforeNext / 1000)));
}

async function requireRemainingAttempt(attempt: Attempt): Promise<void> {
  for (const { limiter, key } of getCounters(attempt)) {
    const usage = await limiter.get(key);
    if (usage?.remainingPoints === 0) {
      throw createRateLimitError(usage);
    }
  }
}

/** Counts `attempt`, or throws `RateLimitError` if a limit is used up. */
export async function consumeAttempt(attempt: Attempt): Promise<void> {
  // A refused attempt creates no counter, which bounds the memory that one address can use.
  await requireRemainingAttempt(attempt);
  for (const { limiter, key } of getCounters(attempt)) {
    await limiter.consume(key).catch((usage: RateLimiterRes) => {
      throw createRateLimitError(usage);
    });
  }
}

/**
 * Runs `verifySecret` and counts a falsy result as a failure. The limit is checked again
 * afterwards: any number of concurrent correct attempts pass, but of concurrent guesses only those
 * within the limit learn their result.
 */
export async function limitFailures<Result>(
  attempt: Attempt,
  verifySecret: () => Promise<Result>,
): Promise<Result> {
  await requireRemainingAttempt(attempt);
  const result = await verifySecret();
  if (result) {
    await requireRemainingAttempt(attempt);
  } else {
    await consumeAttempt(attempt);
  }
  return result;
}

/** Clears the count of the email. The count of the IP address stays. */
export async function clearFailures(attempt: Attempt): Promise<void> {
  await emailLimiter.delete(getEmailKey(attempt));
}
