import type { Coordinates } from '@liftline/domain';
import type { Knex } from 'knex';

export interface NearestRowsFilter {
  origin: Coordinates;
  /** A tsquery literal. Without it, every row matches. */
  textQuery?: string;
  limit: number;
}

/** Restricts a query on a table with `earth_point` and `search_terms` to the nearest matches. */
export function restrictToNearestRows(
  query: Knex.QueryBuilder,
  { origin, textQuery, limit }: NearestRowsFilter,
): void {
  if (textQuery !== undefined) {
    // The subquery hides the terms from the planner, which would treat the prefixes of one word as
    // independent, expect a single match, and sort all matches instead of scanning by distance.
    query.whereRaw('search_terms @@ (select ?::tsquery)', [textQuery]);
  }
  query.orderByRaw('earth_point <-> to_earth_point(?, ?)', [origin.lat, origin.lng]).limit(limit);
}
