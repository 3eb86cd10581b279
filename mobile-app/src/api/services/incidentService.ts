import type {
  CategorizedReason,
  Incident,
  IncidentListQuery,
  IncidentRequestBody,
  IncidentUpdate,
  Page,
  Reassignment,
  StatusChange,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

/** `kind` is that of the timeline event that the change produces. */
export type IncidentChange =
  | { kind: 'status'; body: StatusChange }
  | { kind: 'reassigned'; body: Reassignment }
  | { kind: 'aborted'; body: CategorizedReason }
  | { kind: 'details_updated'; body: IncidentUpdate };

/** `version` is that of the incident that the user saw. */
export type IncidentCommand = IncidentChange & { version: number };

const COMMAND_ROUTES = {
  status: { method: 'POST', path: '/status' },
  reassigned: { method: 'PUT', path: '/assignment' },
  aborted: { method: 'POST', path: '/abort' },
  details_updated: { method: 'PATCH', path: '' },
};

export function createIncidentService(http: HttpClient) {
  return {
    listActiveIncidents: () => http.getAllPages<Incident>('/incidents', { scope: 'active' }),
    listIncidents: (query: Partial<IncidentListQuery>) =>
      http.get<Page<Incident>>('/incidents', query),
    readIncident: (id: string) => http.get<Incident>(`/incidents/${id}`),
    createIncident: (body: IncidentRequestBody) => http.post<Incident>('/incidents', body),
    sendCommand: (id: string, { kind, body, version }: IncidentCommand) => {
      const { method, path } = COMMAND_ROUTES[kind];
      return http.request<Incident>({
        method,
        url: `/incidents/${id}${path}`,
        data: { ...body, version },
      });
    },
    acknowledgeIncident: (id: string, version: number) =>
      http.post<Incident>(`/incidents/${id}/acknowledgement`, { version }),
  };
}
