import type { Coordinates, NamedLocation, PlaceSearchResults } from '@liftline/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';

/** The results of any other search would pass for matches until the server answers. */
function isContinuedSearch(previousText: string, searchText: string): boolean {
  return previousText === '' ? searchText === '' : searchText.startsWith(previousText);
}

/** The saved places nearest to the organization's base. They stay on the phone for offline use. */
export function useBasePlaces(): PlaceSearchResults | undefined {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.basePlaces,
    queryFn: () => api.places.searchPlaces({ q: '' }),
    refetchOnMount: false,
  }).data;
}

function filterByName(
  { landingZones, hospitals }: PlaceSearchResults,
  searchText: string,
): PlaceSearchResults {
  const isMatch = ({ name }: NamedLocation) =>
    name.toLowerCase().includes(searchText.toLowerCase());
  return {
    landingZones: landingZones.filter(isMatch),
    hospitals: hospitals.filter(isMatch),
    addresses: [],
  };
}

/** An empty `searchText` finds the saved places nearest to `origin`. */
export function usePlaceSearch(searchText: string, origin: Coordinates, isEnabled = true) {
  const api = useApi();
  const query = { q: searchText, lat: origin.lat, lng: origin.lng };
  const basePlaces = useBasePlaces();
  const searchQuery = useQuery({
    queryKey: queryKeys.places.search(query),
    queryFn: () => api.places.searchPlaces(query),
    enabled: isEnabled,
    placeholderData: (previousResults, previousQuery) =>
      previousQuery && isContinuedSearch(previousQuery.queryKey[2].q, searchText)
        ? previousResults
        : undefined,
    gcTime: 60_000,
  });
  const isUnavailable = searchQuery.isPaused || searchQuery.isError;
  return {
    searchQuery,
    results: isUnavailable && basePlaces ? filterByName(basePlaces, searchText) : searchQuery.data,
  };
}
