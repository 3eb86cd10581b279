import {
  RECENT_INCIDENT_DAYS,
  type Incident,
  type IncidentListQuery,
  type Page,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { selectPage, type SortOrder } from '../pagination';
import type { Actor } from '../sessions';
import { buildIncidentQuery } from './incidentDetails';

const CLOSED_OR_CREATED_AT = 'coalesce(closed_at, created_at)';

const LATEST_FIRST: SortOrder<Incident> = {
  sortExpression: CLOSED_OR_CREATED_AT,
  sortType: 'timestamp',
  idColumn: 'id',
  direction: 'desc',
  getSortValue: (incident) => incident.closedAt ?? incident.createdAt,
};

export function selectIncidents(
  database: Knex,
  actor: Actor,
  filter: IncidentListQuery,
): Promise<Page<Incident>> {
  const orgColumn = actor.orgKind === 'transport_company' ? 'transportOrgId' : 'requestingOrgId';
  const query = buildIncidentQuery(database);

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
  if (filter.q) {
    query.whereRaw('strpos(number, ?) > 0', [filter.q]);
  }
  return selectPage(query, LATEST_FIRST, filter);
}
