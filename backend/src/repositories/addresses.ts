import type { Coordinates } from '@liftline/domain';
import type { Knex } from 'knex';
import { insertRows } from '../db/bulkInsert';
import { buildSearchVector } from '../search/searchTerms';
import { restrictToNearestRows, type NearestRowsFilter } from './nearestRows';

export interface StreetAddress extends Coordinates {
  streetLine: string;
  /** The street line, town, state and ZIP code on one line. */
  address: string;
}

/** Returns the number of addresses that were not already stored. */
export function insertAddresses(database: Knex, addresses: StreetAddress[]): Promise<number> {
  return insertRows(
    database,
    'addresses',
    { streetLine: 'text', address: 'text', lat: 'float8', lng: 'float8', searchTerms: 'tsvector' },
    addresses.map((row) => ({ ...row, searchTerms: buildSearchVector(row.address) })),
  );
}

export function selectNearestAddresses(
  database: Knex,
  filter: NearestRowsFilter,
): Promise<StreetAddress[]> {
  return database('addresses')
    .modify(restrictToNearestRows, filter)
    .select<StreetAddress[]>('streetLine', 'address', 'lat', 'lng');
}

/** Returns the nearest address within `radiusMeters` of `origin`. */
export async function findAddressWithin(
  database: Knex,
  origin: Coordinates,
  radiusMeters: number,
): Promise<string | undefined> {
  const [row] = await database('addresses')
    // The bounding box ends the index scan early when no address is near.
    .whereRaw(
      `earth_point <@ cube_enlarge(to_earth_point(:lat, :lng), :radiusMeters, 3)
       and earth_point <-> to_earth_point(:lat, :lng) <= :radiusMeters`,
      { ...origin, radiusMeters },
    )
    .modify(restrictToNearestRows, { origin, limit: 1 })
    .select<{ address: string }[]>('address');
  return row?.address;
}
