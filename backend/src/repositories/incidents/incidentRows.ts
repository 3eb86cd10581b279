import type { Incident, IncidentEvent } from '@liftline/domain';
import type { Knex } from 'knex';
import { getOnlyRow } from '../rows';
import type { Actor } from '../sessions';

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

export async function updateIncident(
  transaction: Knex.Transaction,
  incidentId: string,
  columns: IncidentColumns,
): Promise<IncidentRow> {
  return getOnlyRow(
    await transaction('incidents')
      .where({ id: incidentId })
      .update(serializeColumns(columns))
      .returning<IncidentRow[]>('*'),
  );
}

export async function incrementIncidentVersion(
  transaction: Knex.Transaction,
  incidentId: string,
): Promise<void> {
  await transaction('incidents').where({ id: incidentId }).increment('version');
}

/** The row lock serializes concurrent changes of one incident. */
export function lockIncident(
  transaction: Knex.Transaction,
  incidentId: string,
): Promise<IncidentRow | undefined> {
  return transaction<IncidentRow>('incidents').where({ id: incidentId }).forUpdate().first();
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

export async function insertIncidentEvent(
  transaction: Knex.Transaction,
  actor: Actor,
  incident: IncidentRow,
  entry: Pick<IncidentEvent, 'kind' | 'eventData'>,
): Promise<void> {
  function selectAircraftCoordinate(key: 'lat' | 'lng') {
    return transaction('aircraft')
      .where({ id: incident.aircraftId, positionIncidentId: incident.id })
      .select(transaction.raw('(position ->> ?)::double precision', [key]));
  }

  await transaction('incidentEvents').insert({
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
