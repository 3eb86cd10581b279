import type { Page, PageQuery, Place, PlaceCounts, PlaceInput, PlaceKind } from '@liftline/domain';
import type { Knex } from 'knex';
import { insertRows } from '../db/bulkInsert';
import { buildSearchVector, listSearchTerms } from '../search/searchTerms';
import { restrictToNearestRows, type NearestRowsFilter } from './nearestRows';
import { selectPage, type SortOrder } from './pagination';
import { getOnlyRow } from './rows';

type NewPlace = Omit<Place, 'id'>;
type SortablePlace = Place & { sortName: string };

const PLACE_COLUMNS = ['id', 'orgId', 'kind', 'name', 'lat', 'lng', 'address', 'notes'] as const;

const INSERTED_COLUMN_TYPES = {
  orgId: 'uuid',
  kind: 'text',
  name: 'text',
  lat: 'float8',
  lng: 'float8',
  address: 'text',
  notes: 'text',
  searchTerms: 'tsvector',
};

/** `:orgId` and the transport companies linked to it. */
const VISIBLE_ORG_IDS =
  ':orgId ::uuid || array(select transport_org_id from organization_links where requesting_org_id = :orgId)';

/** About 20 m, which covers the rounding of coordinates that were saved in another format. */
const SAME_POSITION_DEGREES = 0.0002;

const NAME_ORDER: SortOrder<SortablePlace> = {
  sortExpression: 'lower(name)',
  sortType: 'text',
  idColumn: 'id',
  direction: 'asc',
  getSortValue: (place) => place.sortName,
};

function addSearchTerms(place: NewPlace) {
  return { ...place, searchTerms: buildSearchVector(place.name, place.address) };
}

async function insertNameTerms(database: Knex, orgId: string, names: string[]): Promise<void> {
  const terms = [...new Set(names.flatMap(listSearchTerms))];
  const rows = terms.map((term) => ({ term, orgId }));
  await insertRows(database, 'placeNameTerms', { term: 'text', orgId: 'uuid' }, rows);
}

export async function insertPlace(database: Knex, place: NewPlace): Promise<Place> {
  await insertNameTerms(database, place.orgId, [place.name]);
  return getOnlyRow(
    await database<Place>('places').insert(addSearchTerms(place)).returning(PLACE_COLUMNS),
  );
}

export async function insertPlaces(
  database: Knex,
  orgId: string,
  places: PlaceInput[],
): Promise<void> {
  await insertNameTerms(
    database,
    orgId,
    places.map(({ name }) => name),
  );
  const rows = places.map((place) => addSearchTerms({ ...place, orgId }));
  await insertRows(database, 'places', INSERTED_COLUMN_TYPES, rows);
}

export async function updatePlace(database: Knex, { id, ...place }: Place): Promise<void> {
  await insertNameTerms(database, place.orgId, [place.name]);
  await database('places').where({ id }).update(addSearchTerms(place));
}

/** Returns false if the organization has no such place. */
export async function deletePlaceRow(
  database: Knex,
  orgId: string,
  placeId: string,
): Promise<boolean> {
  return (await database('places').where({ id: placeId, orgId }).delete()) > 0;
}

export function findVisiblePlace(
  database: Knex,
  orgId: string,
  placeId: string,
): Promise<Place | undefined> {
  return database<Place>('places')
    .where({ id: placeId })
    .whereRaw(`org_id = any(${VISIBLE_ORG_IDS})`, { orgId })
    .first(...PLACE_COLUMNS);
}

export async function selectPlacePage(
  database: Knex,
  { orgId, kind, textQuery }: { orgId: string; kind?: PlaceKind; textQuery?: string },
  pageQuery: PageQuery,
): Promise<Page<Place>> {
  const query = database('places')
    .select(...PLACE_COLUMNS, database.raw('lower(name) as sort_name'))
    .where({ orgId });
  if (kind) {
    query.where({ kind });
  }
  if (textQuery !== undefined) {
    query.whereRaw('search_terms @@ ?::tsquery', [textQuery]);
  }
  const { items, nextCursor } = await selectPage(query, NAME_ORDER, pageQuery);
  return { items: items.map(({ sortName, ...place }) => place), nextCursor };
}

export async function selectPlaceCounts(database: Knex, orgId: string): Promise<PlaceCounts> {
  const rows = await database('places')
    .where({ orgId })
    .groupBy('kind')
    .select<{ kind: PlaceKind; count: number }[]>('kind', database.raw('count(*)'));
  const counts = Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
  return { landing_zone: 0, hospital: 0, ...counts };
}

/** Returns the nearest matching places of `orgId` and of its linked transport companies. */
export function selectNearestPlaces(
  database: Knex,
  orgId: string,
  kind: PlaceKind,
  filter: NearestRowsFilter,
): Promise<Place[]> {
  // A GiST scan in distance order takes one org_id, so each organization is scanned separately.
  const ownerPlaces = database('places')
    .where({ kind })
    .whereRaw('org_id = owner_id')
    .modify(restrictToNearestRows, filter);
  return database
    .from(database.raw(`unnest(${VISIBLE_ORG_IDS}) as owner_id`, { orgId }))
    .crossJoin(database.raw('lateral ? as places', [ownerPlaces]))
    .modify(restrictToNearestRows, { origin: filter.origin, limit: filter.limit })
    .select<Place[]>(...PLACE_COLUMNS);
}

/** Returns those of `terms` that have occurred in the name of a place visible to `orgId`. */
export function selectKnownNameTerms(
  database: Knex,
  orgId: string,
  terms: string[],
): Promise<string[]> {
  return (
    database<{ term: string }>('placeNameTerms')
      // The subquery hides the term count from the planner, which would scan the whole table.
      .whereRaw('term = any(array(select unnest(?::text[])))', [terms])
      .whereRaw(`org_id = any(${VISIBLE_ORG_IDS})`, { orgId })
      .pluck('term')
  );
}

/** Returns the indexes of the `places` that `orgId` has with the same kind, name and position. */
export async function selectSavedIndexes(
  database: Knex,
  orgId: string,
  places: PlaceInput[],
): Promise<number[]> {
  const candidates = places.map(({ kind, name, lat, lng }, index) => ({
    index,
    kind,
    name,
    lat,
    lng,
  }));
  const { rows } = await database.raw<{ rows: { index: number }[] }>(
    `select index
     from json_to_recordset(:candidates) as candidate (index int, kind text, name text, lat float8, lng float8)
     cross join lateral (
       select from places
       where org_id = :orgId and kind = candidate.kind and lower(name) = lower(candidate.name)
         and lat between candidate.lat - :tolerance and candidate.lat + :tolerance
         and lng between candidate.lng - :tolerance and candidate.lng + :tolerance
       order by lat limit 1
     ) as saved`,
    { candidates: JSON.stringify(candidates), orgId, tolerance: SAME_POSITION_DEGREES },
  );
  return rows.map(({ index }) => index);
}
