import type { Incident } from '@liftline/domain';
import type { Knex } from 'knex';
import { prepareQuery } from '../../db/preparedStatements';
import { getOnlyRow } from '../rows';
import { STORED_INCIDENT_COLUMNS } from './incidentRows';

function buildIsoTimestampSql(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildOrganizationContactSql(idColumn: string): string {
  return `(
    select json_build_object('id', id, 'name', name, 'dispatchPhone', dispatch_phone)
    from organizations where id = ${idColumn}
  )`;
}

// One statement reads an incident with its related rows, so all of them belong to one version.
const INCIDENT_COLUMNS = `
  ${STORED_INCIDENT_COLUMNS},
  place ->> 'id' as place_id,
  sending_hospital ->> 'id' as sending_hospital_id,
  receiving_hospital ->> 'id' as receiving_hospital_id,
  ${buildOrganizationContactSql('incidents.requesting_org_id')} as requesting_org,
  ${buildOrganizationContactSql('incidents.transport_org_id')} as transport_org,
  (select id from incidents as next where next.previous_incident_id = incidents.id)
    as next_incident_id,
  (
    select json_build_object(
      'id', id,
      'tailNumber', incidents.tail_number,
      'position', case
        when position_incident_id = incidents.id and incidents.closed_at is null then position
      end
    )
    from aircraft where id = incidents.aircraft_id
  ) as aircraft,
  to_json(array(
    select json_build_object(
      'orgId', org_id, 'cause', cause, 'createdAt', ${buildIsoTimestampSql('created_at')}
    )
    from pending_acknowledgements where incident_id = incidents.id
  )) as pending_acknowledgements,
  to_json(array(
    select json_build_object(
      'id', id, 'incidentId', incident_id, 'kind', kind, 'status', status,
      'byUserId', by_user_id, 'byUserName', by_user_name, 'byOrgId', by_org_id,
      'at', ${buildIsoTimestampSql('at')}, 'lat', lat, 'lng', lng, 'eventData', event_data
    )
    from incident_events where incident_id = incidents.id order by sequence
  )) as events`;

/** Selects incidents in the form that the API returns. */
export function buildIncidentQuery(database: Knex) {
  return database('incidents').select<Incident[]>(database.raw(INCIDENT_COLUMNS));
}

export async function findIncident(
  database: Knex,
  incidentId: string,
): Promise<Incident | undefined> {
  const [incident] = await prepareQuery(
    buildIncidentQuery(database).where({ id: incidentId }),
    'findIncident',
  );
  return incident;
}

export async function selectIncident(database: Knex, incidentId: string): Promise<Incident> {
  return getOnlyRow(
    await prepareQuery(buildIncidentQuery(database).where({ id: incidentId }), 'selectIncident'),
  );
}

const pendingReads = new Map<string, Promise<Incident>>();

/**
 * Reads the incident at the committed `version` or later. The response and the socket event of one
 * change ask at the same moment, and share one query.
 */
export function selectCommittedIncident(
  database: Knex,
  incidentId: string,
  version: number,
): Promise<Incident> {
  const key = `${incidentId}:${version}`;
  const read =
    pendingReads.get(key) ??
    selectIncident(database, incidentId).finally(() => pendingReads.delete(key));
  pendingReads.set(key, read);
  return read;
}
