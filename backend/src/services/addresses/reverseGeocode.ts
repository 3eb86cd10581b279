import {
  getCompassPoint,
  getDistanceMeters,
  METERS_PER_MILE,
  type Coordinates,
  type ReverseGeocodeResult,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { findAddressWithin } from '../../repositories/addresses';
import { selectNearestTowns, type Town } from '../../repositories/towns';
import type { ServiceContext } from '../context';
import { formatAddress } from './addressText';

const MAX_ADDRESS_DISTANCE_METERS = 100;
const MAX_TOWN_DISTANCE_METERS = 50 * METERS_PER_MILE;

/** Returns, for each of `positions`, the nearest town if it is within 50 miles. */
export async function findNearbyTowns(
  database: Knex,
  positions: Coordinates[],
): Promise<(Town | undefined)[]> {
  const towns = await selectNearestTowns(database, positions);
  return positions.map((position, index) => {
    const town = towns[index];
    return town && getDistanceMeters(town, position) <= MAX_TOWN_DISTANCE_METERS ? town : undefined;
  });
}

function formatOffsetFromTown(town: Town, position: Coordinates): string {
  const miles = (getDistanceMeters(town, position) / METERS_PER_MILE).toFixed(1);
  return miles === '0.0'
    ? formatAddress(town)
    : `${miles} mi ${getCompassPoint(town, position)} of ${formatAddress(town)}`;
}

export async function reverseGeocodePosition(
  { database }: ServiceContext,
  position: Coordinates,
): Promise<ReverseGeocodeResult> {
  const address = await findAddressWithin(database, position, MAX_ADDRESS_DISTANCE_METERS);
  if (address) {
    return { address };
  }
  const [town] = await findNearbyTowns(database, [position]);
  return { address: town ? formatOffsetFromTown(town, position) : null };
}
