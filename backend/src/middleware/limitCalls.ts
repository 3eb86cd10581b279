import type { Request } from 'express';
import { rateLimit } from 'express-rate-limit';
import { MAX_CALLS_PER_MINUTE } from '../config/limits';
import { parseRecordId } from '../controllers/parseRecordId';
import { ApiError } from '../errors';
import { getUserContext } from './requestContext';

/** The returned middleware sets `Retry-After` when it refuses a call. */
function createCallLimiter(callerType: string, getCallerId: (request: Request) => string) {
  const message = `The limit is ${MAX_CALLS_PER_MINUTE} calls a minute per ${callerType}`;
  return rateLimit({
    windowMs: 60_000,
    limit: MAX_CALLS_PER_MINUTE,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: getCallerId,
    handler: (_request, _response, next) => next(new ApiError('RATE_LIMITED', message)),
  });
}

export const limitUserCalls = createCallLimiter(
  'user',
  (request) => getUserContext(request).actor.userId,
);

// An aircraft has one tracker key.
export const limitTrackerCalls = createCallLimiter('tracker', parseRecordId);
