import type {
  Coordinates,
  Place,
  PlaceKind,
  PlaceSearchQuery,
  PlaceSearchResults,
} from '@liftline/domain';
import { once, unionBy, uniq } from 'es-toolkit';
import { selectOrganization } from '../../repositories/organizations';
import { selectKnownNameTerms, selectNearestPlaces } from '../../repositories/places';
import { buildNameOrAddressQuery, buildNameQuery } from '../../search/searchTerms';
import { listCorrections } from '../../search/typoCorrections';
import { splitWords } from '../../search/words';
import { searchAddresses } from '../addresses/searchAddresses';
import type { UserContext } from '../context';

const GROUP_SIZE = 8;

/** Builds a tsquery literal on demand. An empty one matches nothing. */
type TextQueryBuilder = () => string | Promise<string>;

async function resolveOrigin(
  { database, actor }: UserContext,
  { lat, lng }: PlaceSearchQuery,
): Promise<Coordinates> {
  if (lat !== undefined && lng !== undefined) {
    return { lat, lng };
  }
  const { baseLat, baseLng } = await selectOrganization(database, actor.orgId);
  return { lat: baseLat, lng: baseLng };
}

async function buildTypoQuery({ database, actor }: UserContext, words: string[]): Promise<string> {
  const corrections = listCorrections(words);
  if (corrections.length === 0) {
    return '';
  }
  const candidateTerms = uniq(corrections.flatMap(({ requiredTerms }) => requiredTerms));
  const knownTerms = new Set(await selectKnownNameTerms(database, actor.orgId, candidateTerms));
  return corrections
    .filter(({ requiredTerms }) => requiredTerms.every((term) => knownTerms.has(term)))
    .map((correction) => buildNameQuery(correction.words))
    .join(' | ');
}

/** Fills one group with the nearest matches of each query in turn. */
async function searchGroup(
  { database, actor }: UserContext,
  kind: PlaceKind,
  origin: Coordinates,
  queryBuilders: TextQueryBuilder[],
): Promise<Place[]> {
  let places: Place[] = [];
  for (const buildTextQuery of queryBuilders) {
    const textQuery = places.length < GROUP_SIZE ? await buildTextQuery() : '';
    if (textQuery !== '') {
      const filter = { origin, textQuery, limit: GROUP_SIZE };
      const matches = await selectNearestPlaces(database, actor.orgId, kind, filter);
      places = unionBy(places, matches, ({ id }) => id);
    }
  }
  return places.slice(0, GROUP_SIZE);
}

async function listNearbyPlaces(
  { database, actor }: UserContext,
  origin: Coordinates,
): Promise<PlaceSearchResults> {
  const filter = { origin, limit: GROUP_SIZE };
  const [landingZones, hospitals] = await Promise.all([
    selectNearestPlaces(database, actor.orgId, 'landing_zone', filter),
    selectNearestPlaces(database, actor.orgId, 'hospital', filter),
  ]);
  return { landingZones, hospitals, addresses: [] };
}

export async function searchPlaces(
  context: UserContext,
  query: PlaceSearchQuery,
): Promise<PlaceSearchResults> {
  const origin = await resolveOrigin(context, query);
  if (query.q === '') {
    return listNearbyPlaces(context, origin);
  }
  const words = splitWords(query.q);
  if (words.length === 0) {
    return { landingZones: [], hospitals: [], addresses: [] };
  }

  const queryBuilders = [
    () => buildNameQuery(words),
    () => buildNameOrAddressQuery(words),
    once(() => buildTypoQuery(context, words)),
  ];
  const [landingZones, hospitals, addresses] = await Promise.all([
    searchGroup(context, 'landing_zone', origin, queryBuilders),
    searchGroup(context, 'hospital', origin, queryBuilders),
    searchAddresses(context.database, words, origin, GROUP_SIZE),
  ]);
  return { landingZones, hospitals, addresses };
}
