import type { Aircraft, Page, PageQuery } from '@liftline/domain';
import type { Knex } from 'knex';
import { selectPage } from './pagination';
import { getOnlyRow } from './rows';

type AircraftRow = Omit<Aircraft, 'incidentId' | 'available' | 'hasTrackerKey'>;
type NewAircraft = Pick<AircraftRow, 'orgId' | 'tailNumber' | 'mode' | 'base'> &
  Partial<AircraftRow>;

export const OPEN_INCIDENT_ID =
  '(select id from incidents where aircraft_id = aircraft.id and closed_at is null)';

export const AIRCRAFT_IS_AVAILABLE = `(removed_at is null and in_service and ${OPEN_INCIDENT_ID} is null)`;

function buildFleetQuery(database: Knex, orgId: string) {
  return database('aircraft')
    .where({ orgId, removedAt: null })
    .select<Aircraft[]>(
      'id',
      'orgId',
      'tailNumber',
      'mode',
      'base',
      'baseLat',
      'baseLng',
      'cruiseSpeedKnots',
      'inService',
      database.raw(`${OPEN_INCIDENT_ID} as incident_id`),
      database.raw(`${AIRCRAFT_IS_AVAILABLE} as available`),
      database.raw('tracker_key_hash is not null as has_tracker_key'),
    );
}

export function selectFleet(
  database: Knex,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Aircraft>> {
  return selectPage<Aircraft>(
    buildFleetQuery(database, orgId),
    {
      sortExpression: 'tail_number',
      sortType: 'text',
      idColumn: 'id',
      direction: 'asc',
      getSortValue: (aircraft) => aircraft.tailNumber,
    },
    pageQuery,
  );
}

export async function insertAircraft(database: Knex, aircraft: NewAircraft): Promise<Aircraft> {
  const { id } = getOnlyRow(
    await database<AircraftRow>('aircraft').insert(aircraft).returning('id'),
  );
  return getOnlyRow(await buildFleetQuery(database, aircraft.orgId).where({ id }));
}

export async function findAircraft(
  database: Knex,
  orgId: string,
  aircraftId: string,
): Promise<Aircraft | undefined> {
  const [aircraft] = await buildFleetQuery(database, orgId).where({ id: aircraftId });
  return aircraft;
}

export async function updateAircraft(
  database: Knex,
  aircraftId: string,
  columns: Partial<AircraftRow & { trackerKeyHash: string; removedAt: Date }>,
): Promise<void> {
  await database('aircraft').where({ id: aircraftId }).update(columns);
}

/** The row lock serializes an assignment with an edit or removal of the same aircraft. */
export function lockAircraft(
  transaction: Knex.Transaction,
  orgId: string,
  aircraftId: string,
): Promise<AircraftRow | undefined> {
  return transaction('aircraft')
    .where({ id: aircraftId, orgId, removedAt: null })
    .forNoKeyUpdate()
    .first<AircraftRow | undefined>();
}
