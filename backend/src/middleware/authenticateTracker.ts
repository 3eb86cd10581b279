import type { NextFunction, Request, Response } from 'express';
import { parseRecordId } from '../controllers/parseRecordId';
import { authenticateTrackerKey, isTrackerKey } from '../services/aircraft/trackerKeys';
import { readBearerToken } from './authenticateRequest';
import { limitTrackerCalls } from './limitCalls';
import { getServiceContext } from './requestContext';

/** Verifies the tracker key of aircraft `:id`. Any other bearer token goes to the next route. */
export async function authenticateTracker(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const bearerToken = readBearerToken(request);
  if (!isTrackerKey(bearerToken)) {
    next('route');
    return;
  }
  await authenticateTrackerKey(getServiceContext(request), parseRecordId(request), bearerToken);
  await limitTrackerCalls(request, response, next);
}
