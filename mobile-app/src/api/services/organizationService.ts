import type {
  LinkedOrganization,
  Organization,
  OrganizationUpdate,
  TransportCompany,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createOrganizationService(http: HttpClient) {
  return {
    listTransportCompanies: () => http.getAllPages<TransportCompany>('/transport-companies'),
    listLinks: () => http.getAllPages<LinkedOrganization>('/organization/links'),
    updateSettings: (update: OrganizationUpdate) =>
      http.patch<Organization>('/organization', update),
  };
}
