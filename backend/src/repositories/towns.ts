import type { Coordinates } from '@liftline/domain';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import { analyzeTable, insertRows } from '../db/bulkInsert';
import { buildSearchVector } from '../search/searchTerms';
import { restrictToNearestRows, type NearestRowsFilter } from './nearestRows';

export interface State {
  code: string;
  name: string;
}

export interface Town extends Coordinates {
  town: string;
  state: string;
}

export interface ZipCode extends Town {
  zip: string;
}

const TOWN_COLUMN_TYPES = { town: 'text', state: 'text', lat: 'float8', lng: 'float8' };
const INSERT_BATCH_SIZE = 5000;

export async function insertStates(database: Knex, states: State[]): Promise<void> {
  await insertRows(database, 'states', { code: 'text', name: 'text' }, states);
}

export function selectStates(database: Knex): Promise<State[]> {
  return database<State>('states').orderBy('name');
}

export async function hasTowns(database: Knex): Promise<boolean> {
  return (await database<Town>('towns').first('town')) !== undefined;
}

export async function insertTowns(
  database: Knex,
  towns: (Town & { isApproximate: boolean })[],
): Promise<void> {
  for (const batch of chunk(towns, INSERT_BATCH_SIZE)) {
    await insertRows(
      database,
      'towns',
      { ...TOWN_COLUMN_TYPES, isApproximate: 'boolean', searchTerms: 'tsvector' },
      batch.map((row) => ({ ...row, searchTerms: buildSearchVector(`${row.town}, ${row.state}`) })),
    );
  }
  await analyzeTable(database, 'towns');
}

export async function insertZipCodes(database: Knex, zipCodes: ZipCode[]): Promise<void> {
  await insertRows(database, 'zipCodes', { ...TOWN_COLUMN_TYPES, zip: 'text' }, zipCodes);
}

export function selectZipCodes(database: Knex, zips: string[]): Promise<ZipCode[]> {
  return database<ZipCode>('zipCodes').whereRaw('zip = any(?)', [zips]);
}

export function selectMatchingTowns(database: Knex, filter: NearestRowsFilter): Promise<Town[]> {
  return database('towns')
    .modify(restrictToNearestRows, filter)
    .select<Town[]>('town', 'state', 'lat', 'lng');
}

/** Returns the nearest town to each of `positions`, in the same order. */
export function selectNearestTowns(database: Knex, positions: Coordinates[]): Promise<Town[]> {
  const nearestTowns = database.raw(
    `unnest(?::float8[], ?::float8[]) with ordinality as origin (lat, lng, ordinal)
     cross join lateral (
       select town, state, lat, lng from towns where not is_approximate
       order by earth_point <-> to_earth_point(origin.lat, origin.lng) limit 1
     ) as nearest`,
    [positions.map(({ lat }) => lat), positions.map(({ lng }) => lng)],
  );
  return database.from(nearestTowns).orderBy('ordinal').select<Town[]>('nearest.*');
}
