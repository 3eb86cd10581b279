import type {
  Page,
  Place,
  PlaceCounts,
  PlaceInput,
  PlaceListQuery,
  PlaceUpdate,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../../db/locks';
import { ApiError, createNotFoundError } from '../../errors';
import {
  deletePlaceRow,
  findVisiblePlace,
  insertPlace,
  selectPlaceCounts,
  selectPlacePage,
  selectSavedIndexes,
  updatePlace,
} from '../../repositories/places';
import { buildNameOrAddressQuery } from '../../search/searchTerms';
import { splitWords } from '../../search/words';
import type { UserContext } from '../context';

/** Serializes writes to the organization's places, so that a retried import adds nothing twice. */
export function runPlacesTransaction<Result>(
  { database, actor }: UserContext,
  operation: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `places:${actor.orgId}`);
    return operation(transaction);
  });
}

export function listPlaces(
  { database, actor }: UserContext,
  { kind, q, ...pageQuery }: PlaceListQuery,
): Promise<Page<Place>> {
  const textQuery = q ? buildNameOrAddressQuery(splitWords(q)) : undefined;
  return selectPlacePage(database, { orgId: actor.orgId, kind, textQuery }, pageQuery);
}

export function countPlaces({ database, actor }: UserContext): Promise<PlaceCounts> {
  return selectPlaceCounts(database, actor.orgId);
}

export function createPlace(context: UserContext, input: PlaceInput): Promise<Place> {
  const { orgId } = context.actor;
  return runPlacesTransaction(context, async (transaction) => {
    if ((await selectSavedIndexes(transaction, orgId, [input])).length > 0) {
      throw new ApiError('DUPLICATE_RECORD', 'A place with this kind, name and position exists', {
        name: 'This place is already saved',
      });
    }
    return insertPlace(transaction, { ...input, orgId });
  });
}

export function changePlace(
  context: UserContext,
  placeId: string,
  update: PlaceUpdate,
): Promise<Place> {
  const { orgId } = context.actor;
  return runPlacesTransaction(context, async (transaction) => {
    const place = await findVisiblePlace(transaction, orgId, placeId);
    if (place?.orgId !== orgId) {
      throw createNotFoundError('Place', placeId);
    }
    const changedPlace = { ...place, ...update };
    await updatePlace(transaction, changedPlace);
    return changedPlace;
  });
}

export async function removePlace(
  { database, actor }: UserContext,
  placeId: string,
): Promise<void> {
  if (!(await deletePlaceRow(database, actor.orgId, placeId))) {
    throw createNotFoundError('Place', placeId);
  }
}
