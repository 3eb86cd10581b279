import type { Place, PlaceKind } from '@liftline/domain';
import type { Knex } from 'knex';
import { getOnlyRow } from './rows';

const PLACE_COLUMNS = ['id', 'orgId', 'kind', 'name', 'lat', 'lng', 'address', 'notes'] as const;
const SEARCH_RESULT_LIMIT = 8;

/** The places of `orgId` and of the transport companies linked to it. */
function buildVisiblePlacesQuery(database: Knex, orgId: string) {
  return database<Place>('places')
    .select(...PLACE_COLUMNS)
    .whereRaw(
      `org_id = any(
        :orgId ::uuid || array(select transport_org_id from organization_links where requesting_org_id = :orgId)
      )`,
      { orgId },
    );
}

export async function insertPlace(database: Knex, place: Omit<Place, 'id'>): Promise<Place> {
  return getOnlyRow(await database<Place>('places').insert(place).returning(PLACE_COLUMNS));
}

export function findVisiblePlace(
  database: Knex,
  orgId: string,
  placeId: string,
): Promise<Place | undefined> {
  return buildVisiblePlacesQuery(database, orgId).where({ id: placeId }).first();
}

export function selectMatchingPlaces(
  database: Knex,
  orgId: string,
  kind: PlaceKind,
  searchText: string,
): Promise<Place[]> {
  return buildVisiblePlacesQuery(database, orgId)
    .where({ kind })
    .whereRaw('strpos(lower(name), lower(?)) > 0', [searchText])
    .orderBy('name')
    .limit(SEARCH_RESULT_LIMIT);
}
