import {
  isFinalStatus,
  RECENT_INCIDENT_DAYS,
  type IncidentListQuery,
  type Page,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { selectPage, type SortOrder } from '../pagination';
import type { Actor } from '../sessions';
import { INCIDENT_JSON } from './incidentJson';

const CLOSED_OR_CREATED_AT = 'coalesce(closed_at, created_at)';

const LATEST_FIRST: SortOrder<{ id: string; listedAt: string; incidentJson: string }> = {
  sortExpression: 'listed_at',
  sortType: 'timestamp',
  idColumn: 'match_id',
  direction: 'desc',
  getSortValue: (row) => row.listedAt,
};

/** Selects only indexed columns, so that a search by number reads no row that it rejects. */
function buildMatchQuery(database: Knex, actor: Actor, filter: IncidentListQuery) {
  const orgColumn = actor.orgKind === 'transport_company' ? 'transportOrgId' : 'requestingOrgId';
  const query = database('incidents').select(
    'id as matchId',
    database.raw(`${CLOSED_OR_CREATED_AT} as listed_at`),
  );

  if (filter.clientId) {
    query.where({ createdBy: actor.userId, clientId: filter.clientId });
  } else if (filter.scope === 'recent') {
    query
      .where(orgColumn, actor.orgId)
      .whereRaw(`${CLOSED_OR_CREATED_AT} >= now() - make_interval(days => ?)`, [
        RECENT_INCIDENT_DAYS,
      ]);
  } else {
    const openIds = database('incidents')
      .select('id')
      .where({ [orgColumn]: actor.orgId, closedAt: null });
    const unacknowledgedIds = database('pendingAcknowledgements')
      .select('incidentId')
      .where({ orgId: actor.orgId });
    query.whereIn('id', openIds.union(unacknowledgedIds));
  }

  if (filter.status) {
    query.where({ status: filter.status });
  }
  if (filter.status && !isFinalStatus(filter.status)) {
    // Implied by the status, and lets the planner use the index of open incidents.
    query.whereNull('closedAt');
  }
  if (filter.q) {
    query.whereRaw('strpos(number, ?) > 0', [filter.q]);
  }
  return query;
}

/** Each item is an incident's JSON text. Parsing a whole page would delay the status events. */
export async function selectIncidentsAsJson(
  database: Knex,
  actor: Actor,
  filter: IncidentListQuery,
): Promise<Page<string>> {
  const matches = buildMatchQuery(database, actor, filter).as('matches');
  const query = database('incidents')
    .join(matches, 'matchId', 'id')
    .select('id', 'listedAt', database.raw(`${INCIDENT_JSON}::text as incident_json`));
  const { items, nextCursor } = await selectPage(query, LATEST_FIRST, filter, { isPrepared: true });
  return { items: items.map((row) => row.incidentJson), nextCursor };
}
