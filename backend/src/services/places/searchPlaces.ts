import type { PlaceSearchQuery, PlaceSearchResults } from '@liftline/domain';
import { selectMatchingPlaces } from '../../repositories/places';
import type { UserContext } from '../context';

export async function searchPlaces(
  { database, actor }: UserContext,
  { q }: PlaceSearchQuery,
): Promise<PlaceSearchResults> {
  const [landingZones, hospitals] = await Promise.all([
    selectMatchingPlaces(database, actor.orgId, 'landing_zone', q),
    selectMatchingPlaces(database, actor.orgId, 'hospital', q),
  ]);
  return { landingZones, hospitals, addresses: [] };
}
