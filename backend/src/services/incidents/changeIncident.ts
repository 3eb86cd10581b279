import { isActionAllowedInState, type Incident, type IncidentAction } from '@liftline/domain';
import type { Knex } from 'knex';
import { isUniqueViolation } from '../../db/databaseErrors';
import { ApiError } from '../../errors';
import { buildAircraftRelease } from '../../repositories/aircraftPositions';
import {
  deletePendingAcknowledgement,
  updateAcknowledgementCause,
} from '../../repositories/incidents/acknowledgements';
import {
  selectCommittedIncident,
  selectIncident,
} from '../../repositories/incidents/incidentDetails';
import {
  buildIncidentUpdate,
  insertIncidentEvent,
  lockIncident,
  type IncidentColumns,
  type IncidentRow,
  type LockedIncidentRow,
  type TimelineEntry,
} from '../../repositories/incidents/incidentRows';
import type { Actor } from '../../repositories/sessions';
import { sendChangeAlert } from '../alerts/incidentAlerts';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { requireReadableIncident } from './readIncidents';
import { recordIncidentEvent } from './recordIncidentEvent';

export interface LockedIncident {
  transaction: Knex.Transaction;
  actor: Actor;
  incident: LockedIncidentRow;
  /** The version that the actor saw when deciding on the change. */
  seenVersion: number;
  changedAt: Date;
}

export interface IncidentChange extends TimelineEntry {
  columns: IncidentColumns;
}

/** Returns the change to apply, or undefined if the request changes nothing. */
type ChangePlanner = (
  locked: LockedIncident,
) => IncidentChange | Promise<IncidentChange | undefined>;

export async function lockReadableIncident(
  transaction: Knex.Transaction,
  actor: Actor,
  incidentId: string,
  seenVersion?: number,
): Promise<LockedIncident> {
  const incident = requireReadableIncident(
    actor.orgId,
    incidentId,
    await lockIncident(transaction, incidentId),
  );
  return {
    transaction,
    actor,
    incident,
    seenVersion: seenVersion ?? incident.version,
    changedAt: new Date(),
  };
}

/** Changing an incident acknowledges the event that the actor's organization awaited. */
async function acknowledgeByChange(
  { transaction, actor, incident, seenVersion, changedAt }: LockedIncident,
  { columns }: IncidentChange,
): Promise<void> {
  const cause = await deletePendingAcknowledgement(
    transaction,
    incident.id,
    actor.orgId,
    seenVersion,
  );
  if (cause) {
    await insertIncidentEvent(
      transaction,
      actor,
      { ...incident, updatedAt: changedAt.toISOString() },
      { kind: 'acknowledged', eventData: { cause } },
    );
  } else if (incident.status === 'requested' && columns.status) {
    // The request is answered, so what remains unseen is a pin that moved after `seenVersion`.
    await updateAcknowledgementCause(transaction, incident.id, actor.orgId, 'pin_moved');
  }
}

/** Writes the change, increments `version` and records the event. */
export async function writeIncidentChange(
  locked: LockedIncident,
  change: IncidentChange,
): Promise<IncidentRow> {
  const { transaction, actor, incident, changedAt } = locked;
  const { columns, ...entry } = change;
  if (incident.awaitsAcknowledgement) {
    await acknowledgeByChange(locked, change);
  }

  const updatedAt = changedAt.toISOString();
  const changedColumns = { ...columns, version: incident.version + 1, updatedAt };
  const changedIncident = { ...incident, ...changedColumns };
  const writes = [buildIncidentUpdate(transaction, incident.id, changedColumns)];
  const { aircraftId } = incident;
  if (aircraftId && (changedIncident.closedAt || changedIncident.aircraftId !== aircraftId)) {
    writes.push(buildAircraftRelease(transaction, aircraftId, updatedAt));
  }
  await recordIncidentEvent(transaction, actor, changedIncident, entry, writes);
  return changedIncident;
}

/** Locks the incident, checks `action` against the actor and the state, and applies the plan. */
export async function changeIncident(
  context: UserContext,
  { incidentId, seenVersion }: { incidentId: string; seenVersion: number | undefined },
  action: IncidentAction,
  planChange: ChangePlanner,
): Promise<Incident> {
  const { database, actor } = context;

  async function applyChange(transaction: Knex.Transaction) {
    const locked = await lockReadableIncident(transaction, actor, incidentId, seenVersion);
    requirePermission(actor, action);
    const { status, abort } = locked.incident;
    if (!isActionAllowedInState(locked.incident, action)) {
      throw new ApiError(
        'STATUS_CONFLICT',
        `${action} is not allowed ${abort ? 'after an abort' : `in status ${status}`}`,
      );
    }
    const change = await planChange(locked);
    return change && { change, incident: await writeIncidentChange(locked, change) };
  }

  const result = await database.transaction(applyChange).catch((error: unknown) => {
    if (isUniqueViolation(error, 'incidents_open_aircraft_unique')) {
      throw new ApiError('AIRCRAFT_UNAVAILABLE', 'aircraftId is assigned to another open incident');
    }
    throw error;
  });
  if (!result) {
    return selectIncident(database, incidentId);
  }
  try {
    return await selectCommittedIncident(database, incidentId, result.incident.version);
  } finally {
    // The alert's queries start after the read, so that they do not delay the socket event.
    void sendChangeAlert(context, result.incident, result.change);
  }
}
