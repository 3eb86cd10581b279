import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../../errors';
import { hasTrackerKey } from '../../repositories/aircraftPositions';
import type { ServiceContext } from '../context';

const TRACKER_KEY_PREFIX = 'tracker_';

export function generateTrackerKey(): string {
  return TRACKER_KEY_PREFIX + randomBytes(24).toString('base64url');
}

export function hashTrackerKey(key: string): string {
  return hash('sha256', key);
}

export function isTrackerKey(bearerToken: string): boolean {
  return bearerToken.startsWith(TRACKER_KEY_PREFIX);
}

export async function authenticateTrackerKey(
  { database }: ServiceContext,
  aircraftId: string,
  key: string,
): Promise<void> {
  if (!(await hasTrackerKey(database, aircraftId, hashTrackerKey(key)))) {
    throw new ApiError(
      'UNAUTHENTICATED',
      `The tracker key is not valid for aircraft ${aircraftId}`,
    );
  }
}
