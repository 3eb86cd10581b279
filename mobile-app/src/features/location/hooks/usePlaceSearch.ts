import type { Coordinates } from '@liftline/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';

/** An empty `searchText` finds the saved places nearest to `origin`. */
export function usePlaceSearch(searchText: string, origin: Coordinates, isEnabled = true) {
  const api = useApi();
  const query = { q: searchText, lat: origin.lat, lng: origin.lng };
  return useQuery({
    queryKey: queryKeys.places.search(query),
    queryFn: () => api.places.searchPlaces(query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}
