import type { Incident } from '@liftline/domain';
import type { Knex } from 'knex';
import { runPreparedSql } from '../../db/preparedStatements';
import { getOnlyRow } from '../rows';
import { INCIDENT_JSON } from './incidentJson';

const SELECT_INCIDENT = `select ${INCIDENT_JSON} as incident from incidents where id = ?`;

function selectIncidentById(database: Knex, incidentId: string) {
  return runPreparedSql<{ incident: Incident }>(database, SELECT_INCIDENT, [incidentId]);
}

export async function findIncident(
  database: Knex,
  incidentId: string,
): Promise<Incident | undefined> {
  const [row] = await selectIncidentById(database, incidentId);
  return row?.incident;
}

export async function selectIncident(database: Knex, incidentId: string): Promise<Incident> {
  return getOnlyRow(await selectIncidentById(database, incidentId)).incident;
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
