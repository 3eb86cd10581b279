import type {
  Coordinates,
  Page,
  Place,
  PlaceCounts,
  PlaceImportQuery,
  PlaceImportResult,
  PlaceInput,
  PlaceListQuery,
  PlaceSearchQuery,
  PlaceSearchResults,
  ReverseGeocodeResult,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

// An upload of 20 MB does not fit in the default timeout on a cellular link.
const IMPORT_TIMEOUT_MS = 120_000;

export function createPlaceService(http: HttpClient) {
  return {
    searchPlaces: (query: PlaceSearchQuery) =>
      http.get<PlaceSearchResults>('/places/search', query),
    reverseGeocode: ({ lat, lng }: Coordinates) =>
      http.get<ReverseGeocodeResult>('/geocode/reverse', { lat, lng }),
    listPlaces: (query: Partial<PlaceListQuery>) => http.get<Page<Place>>('/places', query),
    countPlaces: () => http.get<PlaceCounts>('/places/counts'),
    addPlace: (input: PlaceInput) => http.post<Place>('/places', input),
    updatePlace: (id: string, input: PlaceInput) => http.patch<Place>(`/places/${id}`, input),
    removePlace: (id: string) => http.delete(`/places/${id}`),
    importPlaces: (fileBytes: ArrayBuffer, query: PlaceImportQuery) =>
      http.request<PlaceImportResult>({
        method: 'POST',
        url: '/places/import',
        params: query,
        data: fileBytes,
        headers: { 'Content-Type': 'text/csv' },
        timeout: IMPORT_TIMEOUT_MS,
      }),
  };
}
