import type { Coordinates } from '@liftline/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';

/** The results of any other search would pass for matches until the server answers. */
function isContinuedSearch(previousText: string, searchText: string): boolean {
  return previousText === '' ? searchText === '' : searchText.startsWith(previousText);
}

/** An empty `searchText` finds the saved places nearest to `origin`. */
export function usePlaceSearch(searchText: string, origin: Coordinates, isEnabled = true) {
  const api = useApi();
  const query = { q: searchText, lat: origin.lat, lng: origin.lng };
  return useQuery({
    queryKey: queryKeys.places.search(query),
    queryFn: () => api.places.searchPlaces(query),
    enabled: isEnabled,
    placeholderData: (previousResults, previousQuery) =>
      previousQuery && isContinuedSearch(previousQuery.queryKey[2].q, searchText)
        ? previousResults
        : undefined,
    gcTime: 60_000,
  });
}
