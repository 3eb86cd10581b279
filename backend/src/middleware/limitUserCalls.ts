import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors';
import { getUserContext } from './requestContext';

const MAX_CALLS_PER_MINUTE = 1200;

/** Sets `Retry-After` when it refuses a call. */
export const limitUserCalls = rateLimit({
  windowMs: 60_000,
  limit: MAX_CALLS_PER_MINUTE,
  standardHeaders: 'draft-7',
  legacyHeaders: false,
  keyGenerator: (request) => getUserContext(request).actor.userId,
  handler: (_request, _response, next) =>
    next(
      new ApiError('RATE_LIMITED', `The limit is ${MAX_CALLS_PER_MINUTE} calls a minute per user`),
    ),
});
