import type { AircraftPosition } from '@liftline/domain';
import type { Knex } from 'knex';
import { OPEN_INCIDENT_ID } from './aircraft';

export function buildAircraftRelease(
  database: Knex,
  aircraftId: string,
  releasedAt: string,
): Knex.QueryBuilder {
  return database('aircraftReleases').insert({ aircraftId, releasedAt });
}

// A delayed report from an earlier mission could show that mission's scene, so it gets no incident.
const REPORTED_INCIDENT_ID = `case
  when not exists (select from aircraft_releases where aircraft_id = aircraft.id and released_at > ?)
  then ${OPEN_INCIDENT_ID}
end`;

/**
 * Stores `position` unless a later one is stored. Returns the id of the aircraft's open incident
 * if the position was stored and there is one.
 */
export async function updateAircraftPosition(
  database: Knex,
  aircraftId: string,
  position: AircraftPosition,
): Promise<string | undefined> {
  const [row] = await database('aircraft')
    .where({ id: aircraftId })
    .whereRaw(`(position is null or (position ->> 'reportedAt')::timestamptz <= ?)`, [
      position.reportedAt,
    ])
    .update({
      position,
      positionIncidentId: database.raw(REPORTED_INCIDENT_ID, [position.reportedAt]),
    })
    .returning<{ positionIncidentId: string | null }[]>('positionIncidentId');
  return row?.positionIncidentId ?? undefined;
}

export async function hasTrackerKey(
  database: Knex,
  aircraftId: string,
  trackerKeyHash: string,
): Promise<boolean> {
  const matchingIds = await database('aircraft')
    .where({ id: aircraftId, trackerKeyHash, removedAt: null })
    .pluck('id');
  return matchingIds.length > 0;
}
