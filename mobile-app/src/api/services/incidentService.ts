import type {
  Assignment,
  CategorizedReason,
  Incident,
  IncidentListQuery,
  IncidentRequestBody,
  IncidentUpdate,
  Page,
  StatusChange,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createIncidentService(http: HttpClient) {
  return {
    listActiveIncidents: () => http.getAllPages<Incident>('/incidents', { scope: 'active' }),
    listIncidents: (query: Partial<IncidentListQuery>) =>
      http.get<Page<Incident>>('/incidents', query),
    readIncident: (id: string) => http.get<Incident>(`/incidents/${id}`),
    createIncident: (body: IncidentRequestBody) => http.post<Incident>('/incidents', body),
    updateDetails: (id: string, update: IncidentUpdate) =>
      http.patch<Incident>(`/incidents/${id}`, update),
    changeStatus: (id: string, change: StatusChange) =>
      http.post<Incident>(`/incidents/${id}/status`, change),
    reassignIncident: (id: string, assignment: Assignment) =>
      http.put<Incident>(`/incidents/${id}/assignment`, assignment),
    abortIncident: (id: string, reason: CategorizedReason) =>
      http.post<Incident>(`/incidents/${id}/abort`, reason),
    acknowledgeIncident: (id: string, version: number) =>
      http.post<Incident>(`/incidents/${id}/acknowledgement`, { version }),
  };
}
