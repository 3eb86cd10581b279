import type { Incident, IncidentListQuery, Page } from '@liftline/domain';
import { createNotFoundError } from '../../errors';
import { findIncident } from '../../repositories/incidents/incidentDetails';
import { selectIncidentsAsJson } from '../../repositories/incidents/incidentLists';
import type { UserContext } from '../context';

type IncidentParties = Pick<Incident, 'requestingOrgId' | 'transportOrgId'>;

/** An incident of two other organizations is reported exactly like one that does not exist. */
export function requireReadableIncident<Row extends IncidentParties>(
  orgId: string,
  incidentId: string,
  incident: Row | undefined,
): Row {
  if (incident?.requestingOrgId !== orgId && incident?.transportOrgId !== orgId) {
    throw createNotFoundError('Incident', incidentId);
  }
  return incident;
}

export async function readIncident(
  { database, actor }: UserContext,
  incidentId: string,
): Promise<Incident> {
  return requireReadableIncident(actor.orgId, incidentId, await findIncident(database, incidentId));
}

export function listIncidentsAsJson(
  { database, actor }: UserContext,
  filter: IncidentListQuery,
): Promise<Page<string>> {
  return selectIncidentsAsJson(database, actor, filter);
}
