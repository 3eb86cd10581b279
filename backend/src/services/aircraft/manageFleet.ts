import type { Aircraft, AircraftInput, AircraftUpdate } from '@liftline/domain';
import type { Knex } from 'knex';
import { isUniqueViolation } from '../../db/databaseErrors';
import { ApiError, createNotFoundError } from '../../errors';
import {
  findAircraft,
  insertAircraft,
  lockAircraft,
  updateAircraft,
} from '../../repositories/aircraft';
import { publishNotification } from '../../repositories/notifications';
import { requirePermission } from '../auth/requirePermission';
import type { UserContext } from '../context';
import { generateTrackerKey, hashTrackerKey } from './trackerKeys';

export async function requireAircraft(
  database: Knex,
  orgId: string,
  aircraftId: string,
): Promise<Aircraft> {
  const aircraft = await findAircraft(database, orgId, aircraftId);
  if (!aircraft) {
    throw createNotFoundError('Aircraft', aircraftId);
  }
  return aircraft;
}

/** Reads after taking the lock, so the result includes an assignment that was being committed. */
async function requireLockedAircraft(
  transaction: Knex.Transaction,
  orgId: string,
  aircraftId: string,
): Promise<Aircraft> {
  await lockAircraft(transaction, orgId, aircraftId);
  return requireAircraft(transaction, orgId, aircraftId);
}

function requireNoMission(aircraft: Aircraft): void {
  if (aircraft.incidentId) {
    throw new ApiError(
      'AIRCRAFT_UNAVAILABLE',
      `Aircraft ${aircraft.id} is assigned to open incident ${aircraft.incidentId}`,
    );
  }
}

async function changeFleet<Result>(
  { database, actor }: UserContext,
  applyChange: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction(async (transaction) => {
      await publishNotification(transaction, { kind: 'fleet', orgId: actor.orgId });
      return applyChange(transaction);
    });
  } catch (error) {
    if (isUniqueViolation(error, 'aircraft_tail_number_unique')) {
      throw new ApiError('DUPLICATE_RECORD', 'tailNumber is already used in the company', {
        tailNumber: 'This tail number is already in your fleet',
      });
    }
    throw error;
  }
}

export function addAircraft(context: UserContext, input: AircraftInput): Promise<Aircraft> {
  return changeFleet(context, (transaction) =>
    insertAircraft(transaction, { ...input, orgId: context.actor.orgId }),
  );
}

/** A specialist may change `inService` and nothing else. */
export function editAircraft(
  context: UserContext,
  aircraftId: string,
  update: AircraftUpdate,
): Promise<Aircraft> {
  const { actor } = context;
  if (Object.keys(update).some((field) => field !== 'inService')) {
    requirePermission(actor, 'manageAircraft');
  }
  return changeFleet(context, async (transaction) => {
    const aircraft = await requireLockedAircraft(transaction, actor.orgId, aircraftId);
    const mode = update.mode ?? aircraft.mode;
    if (mode !== aircraft.mode) {
      requireNoMission(aircraft);
    }
    await updateAircraft(transaction, aircraftId, { ...update, mode });
    return requireAircraft(transaction, actor.orgId, aircraftId);
  });
}

export function removeAircraft(context: UserContext, aircraftId: string): Promise<void> {
  return changeFleet(context, async (transaction) => {
    requireNoMission(await requireLockedAircraft(transaction, context.actor.orgId, aircraftId));
    await updateAircraft(transaction, aircraftId, { removedAt: new Date() });
  });
}

/** Replaces the aircraft's tracker key. Only its hash is stored. */
export function issueTrackerKey(
  context: UserContext,
  aircraftId: string,
): Promise<{ key: string }> {
  return changeFleet(context, async (transaction) => {
    await requireLockedAircraft(transaction, context.actor.orgId, aircraftId);
    const key = generateTrackerKey();
    await updateAircraft(transaction, aircraftId, { trackerKeyHash: hashTrackerKey(key) });
    return { key };
  });
}
