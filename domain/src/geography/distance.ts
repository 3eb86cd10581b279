import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from '../schemas/fields';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function getDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  return getDistance(origin, destination);
}

/** Returns the direction from `origin` to `destination` on an eight-point compass. */
export function getCompassPoint(origin: Coordinates, destination: Coordinates): string {
  const pointIndex = Math.round(getGreatCircleBearing(origin, destination) / 45);
  // Bearings from 337.5 degrees round to index 8, which is north again.
  return COMPASS_POINTS[pointIndex] ?? 'N';
}
