import { getDistanceMeters, type Coordinates, type NamedLocation } from '@liftline/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { selectNearestAddresses } from '../../repositories/addresses';
import type { NearestRowsFilter } from '../../repositories/nearestRows';
import {
  selectMatchingTowns,
  selectStates,
  selectZipCodes,
  type Town,
} from '../../repositories/towns';
import { buildNameQuery, listSearchTerms } from '../../search/searchTerms';
import { formatAddress } from './addressText';

/** Matching towns keep this many results, however many street addresses are nearer. */
const RESERVED_TOWN_COUNT = 2;

function matchesWords(text: string, words: string[]): boolean {
  const terms = listSearchTerms(text);
  return words.every((word) => terms.includes(word));
}

function convertTownToLocation(row: Town): NamedLocation {
  const { town, state, lat, lng } = row;
  return { name: formatAddress({ town, state }), address: formatAddress(row), lat, lng };
}

async function searchTowns(
  database: Knex,
  words: string[],
  filter: NearestRowsFilter,
): Promise<Town[]> {
  const zips = words.filter((word) => /^\d{5}$/.test(word));
  if (zips.length === 0) {
    return selectMatchingTowns(database, filter);
  }
  const zipCodes = await selectZipCodes(database, zips);
  return zipCodes.filter((zipCode) => matchesWords(formatAddress(zipCode), words));
}

async function findMatchingLocations(
  database: Knex,
  words: string[],
  origin: Coordinates,
  limit: number,
): Promise<NamedLocation[]> {
  const textQuery = buildNameQuery(words);
  const [towns, addressRows] = await Promise.all([
    searchTowns(database, words, { origin, textQuery, limit }),
    // A large complex has several rows with one address.
    selectNearestAddresses(database, { origin, textQuery, limit: 2 * limit }),
  ]);

  const streetLocations = uniqBy(addressRows, ({ address }) => address)
    // A town's name or ZIP code alone asks for the town, not for the houses in it.
    .filter(({ streetLine }) => towns.length === 0 || matchesWords(streetLine, words.slice(0, 1)))
    .map(({ streetLine, ...location }) => ({ name: streetLine, ...location }));
  const locations = towns
    .map(convertTownToLocation)
    .toSpliced(RESERVED_TOWN_COUNT, 0, ...streetLocations)
    .slice(0, limit);
  return sortBy(locations, [(location) => getDistanceMeters(origin, location)]);
}

/** Replaces a final state name, complete or not, with its code. Returns undefined without one. */
async function abbreviateState(database: Knex, words: string[]): Promise<string[] | undefined> {
  const states = await selectStates(database);
  for (const wordCount of [2, 1]) {
    const namePrefix = words.slice(-wordCount).join(' ');
    const state = states.find(({ name }) => name.toLowerCase().startsWith(namePrefix));
    // Two letters are already a code: MA is not the start of Maine.
    if (state && namePrefix.length > 2 && words.length > wordCount) {
      return [...words.slice(0, -wordCount), state.code.toLowerCase()];
    }
  }
  return undefined;
}

/** Returns the towns, ZIP codes and street addresses that match `words`, nearest first. */
export async function searchAddresses(
  database: Knex,
  words: string[],
  origin: Coordinates,
  limit: number,
): Promise<NamedLocation[]> {
  const locations = await findMatchingLocations(database, words, origin, limit);
  // The words as typed take precedence, because streets and towns are named after states.
  const abbreviatedWords = locations.length === 0 && (await abbreviateState(database, words));
  return abbreviatedWords
    ? findMatchingLocations(database, abbreviatedWords, origin, limit)
    : locations;
}
