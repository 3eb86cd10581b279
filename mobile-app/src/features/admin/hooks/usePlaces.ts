import type { PlaceInput, PlaceKind } from '@liftline/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createPagedQueryOptions } from '@/api/pagedQuery';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import { useAdminMutation } from './useAdminMutation';

const queryKey = queryKeys.places.all;

export function usePlaces(filter: { kind: PlaceKind; q: string }) {
  const { places } = useApi();
  return useInfiniteQuery(
    createPagedQueryOptions(queryKeys.places.list(filter), (cursor) =>
      places.listPlaces({ ...filter, cursor }),
    ),
  );
}

export function usePlaceCounts() {
  return useQuery({ queryKey: queryKeys.places.counts, queryFn: useApi().places.countPlaces }).data;
}

/** Adds a place if `placeId` is undefined. */
export function usePlaceSave(placeId: string | undefined) {
  const { places } = useApi();
  return useAdminMutation({
    sendChange: (input: PlaceInput) =>
      placeId ? places.updatePlace(placeId, input) : places.addPlace(input),
    queryKey,
    successMessage: 'Place saved',
  });
}

export function usePlaceRemoval() {
  return useAdminMutation({
    sendChange: useApi().places.removePlace,
    queryKey,
    successMessage: 'Place removed',
  });
}
