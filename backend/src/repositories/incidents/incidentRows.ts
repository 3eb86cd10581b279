import type { Incident, IncidentEvent } from '@liftline/domain';
import type { Knex } from 'knex';
import { prepareQuery, runPreparedSql } from '../../db/preparedStatements';
import { getOnlyRow } from '../rows';
import type { Actor } from '../sessions';
import { INCIDENT_ROW_JSON } from './incidentJson';

type DerivedField =
  | 'requestingOrg'
  | 'transportOrg'
  | 'placeId'
  | 'sendingHospitalId'
  | 'receivingHospitalId'
  | 'aircraft'
  | 'nextIncidentId'
  | 'pendingAcknowledgements'
  | 'events';

/** The columns of the `incidents` table. */
export interface IncidentRow extends Omit<Incident, DerivedField> {
  tailNumber: string | null;
}

export type IncidentColumns = Partial<Omit<IncidentRow, 'id'>>;

export type TimelineEntry = Pick<IncidentEvent, 'kind' | 'eventData'>;

export interface LockedIncidentRow extends IncidentRow {
  /** As of the call for the lock. An event committed during the wait is one that nobody has seen. */
  awaitsAcknowledgement: boolean;
}

const LOCK_INCIDENT = `select ${INCIDENT_ROW_JSON} as incident from (select * from incidents where id = ? for update) as incidents`;

// pg would send a JavaScript array as a PostgreSQL array, not as JSON.
function serializeColumns({ turndowns, ...columns }: IncidentColumns) {
  return { ...columns, turndowns: turndowns && JSON.stringify(turndowns) };
}

export async function insertIncident(
  transaction: Knex.Transaction,
  columns: IncidentColumns,
): Promise<IncidentRow> {
  return getOnlyRow(
    await transaction('incidents').insert(serializeColumns(columns)).returning<IncidentRow[]>('*'),
  );
}

export function buildIncidentUpdate(
  transaction: Knex.Transaction,
  incidentId: string,
  columns: IncidentColumns,
): Knex.QueryBuilder {
  return transaction('incidents').where({ id: incidentId }).update(serializeColumns(columns));
}

export async function incrementIncidentVersion(
  transaction: Knex.Transaction,
  incidentId: string,
): Promise<number> {
  const rows = await transaction('incidents')
    .where({ id: incidentId })
    .increment('version')
    .returning<{ version: number }[]>('version');
  return getOnlyRow(rows).version;
}

/** The row lock serializes concurrent changes of one incident. */
export async function lockIncident(
  transaction: Knex.Transaction,
  incidentId: string,
): Promise<LockedIncidentRow | undefined> {
  const [row] = await runPreparedSql<{ incident: LockedIncidentRow }>(transaction, LOCK_INCIDENT, [
    incidentId,
  ]);
  return row?.incident;
}

export async function selectIncidentRow(database: Knex, incidentId: string): Promise<IncidentRow> {
  return getOnlyRow(await database<IncidentRow>('incidents').where({ id: incidentId }));
}

export function findIncidentParties(
  database: Knex,
  incidentId: string,
): Promise<Pick<IncidentRow, 'requestingOrgId' | 'transportOrgId'> | undefined> {
  return database<IncidentRow>('incidents')
    .where({ id: incidentId })
    .first('requestingOrgId', 'transportOrgId');
}

export async function findIncidentIdByClientId(
  database: Knex,
  userId: string,
  clientId: string,
): Promise<string | undefined> {
  const row = await database<IncidentRow>('incidents')
    .where({ createdBy: userId, clientId })
    .first('id');
  return row?.id;
}

/** Returns the next sequence of the day. The counter's row stays locked until the commit. */
export async function incrementIncidentCounter(
  transaction: Knex.Transaction,
  datePrefix: string,
): Promise<number> {
  const rows = await transaction('incidentCounters')
    .insert({ datePrefix, lastSequence: 1 })
    .onConflict('datePrefix')
    .merge({ lastSequence: transaction.raw('incident_counters.last_sequence + 1') })
    .returning<{ lastSequence: number }[]>('lastSequence');
  return getOnlyRow(rows).lastSequence;
}

export function buildEventInsert(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: TimelineEntry,
): Knex.QueryBuilder {
  function selectAircraftCoordinate(key: 'lat' | 'lng') {
    return transaction.raw(
      '(select (position ->> ?)::float8 from aircraft where id = ? and position_incident_id = ?)',
      [key, incident.aircraftId, incident.id],
    );
  }

  return transaction('incidentEvents').insert({
    ...entry,
    incidentId: incident.id,
    status: incident.status,
    byUserId: actor.userId,
    byUserName: actor.userName,
    byOrgId: actor.orgId,
    at: incident.updatedAt,
    lat: selectAircraftCoordinate('lat'),
    lng: selectAircraftCoordinate('lng'),
  });
}

export async function insertIncidentEvent(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: TimelineEntry,
): Promise<void> {
  await prepareQuery(buildEventInsert(transaction, actor, incident, entry));
}
