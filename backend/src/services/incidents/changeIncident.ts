import { isActionAllowedInState, type Incident, type IncidentAction } from '@liftline/domain';
import type { Knex } from 'knex';
import { isUniqueViolation } from '../../db/databaseErrors';
import { ApiError } from '../../errors';
import { selectIncident } from '../../repositories/incidents/incidentDetails';
import {
  lockIncident,
  updateIncident,
  type IncidentColumns,
  type IncidentRow,
} from '../../repositories/incidents/incidentRows';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { requireReadableIncident } from './readIncidents';
import { recordIncidentEvent, type TimelineEntry } from './recordIncidentEvent';

export interface LockedIncident {
  transaction: Knex.Transaction;
  incident: IncidentRow;
  changedAt: Date;
}

export interface IncidentChange extends TimelineEntry {
  columns: IncidentColumns;
}

/**
 * Runs one change of an incident: locks it, checks `action` against the actor and the state,
 * applies the result of `planChange`, increments `version` and records the event.
 */
export async function changeIncident(
  { database, actor }: UserContext,
  incidentId: string,
  action: IncidentAction,
  planChange: (locked: LockedIncident) => IncidentChange | Promise<IncidentChange>,
): Promise<Incident> {
  async function applyChange(transaction: Knex.Transaction) {
    const incident = requireReadableIncident(
      actor.orgId,
      incidentId,
      await lockIncident(transaction, incidentId),
    );
    requirePermission(actor, action);
    if (!isActionAllowedInState(incident, action)) {
      const state = incident.abort ? `${incident.status}, aborted` : incident.status;
      throw new ApiError('STATUS_CONFLICT', `${action} is not allowed in status ${state}`);
    }

    const changedAt = new Date();
    const { columns, ...entry } = await planChange({ transaction, incident, changedAt });
    const changedIncident = await updateIncident(transaction, incidentId, {
      ...columns,
      version: incident.version + 1,
      updatedAt: changedAt.toISOString(),
    });
    await recordIncidentEvent(transaction, actor, changedIncident, entry);
  }

  try {
    await database.transaction(applyChange);
  } catch (error) {
    if (isUniqueViolation(error, 'incidents_open_aircraft_unique')) {
      throw new ApiError('AIRCRAFT_UNAVAILABLE', 'aircraftId is assigned to another open incident');
    }
    throw error;
  }
  return selectIncident(database, incidentId);
}
