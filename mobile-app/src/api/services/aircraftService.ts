import type { Aircraft, AircraftInput, AircraftUpdate, Coordinates } from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createAircraftService(http: HttpClient) {
  return {
    listFleet: () => http.getAllPages<Aircraft>('/aircraft'),
    addAircraft: (input: AircraftInput) => http.post<Aircraft>('/aircraft', input),
    updateAircraft: (id: string, update: AircraftUpdate) =>
      http.patch<Aircraft>(`/aircraft/${id}`, update),
    removeAircraft: (id: string) => http.delete(`/aircraft/${id}`),
    issueTrackerKey: (id: string) => http.post<{ key: string }>(`/aircraft/${id}/tracker-key`),
    reportPosition: (id: string, { lat, lng }: Coordinates) =>
      http.post(`/aircraft/${id}/position`, { lat, lng }),
  };
}
