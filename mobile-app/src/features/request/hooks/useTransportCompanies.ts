import type { TransportCompany } from '@liftline/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import type { RequestValues } from '@/store/draftStore';

export function hasTurnedDown(
  company: TransportCompany,
  values: RequestValues | undefined,
): boolean {
  return (
    values?.previousIncident?.turndowns.some(
      (turndown) => turndown.organizationName === company.name,
    ) ?? false
  );
}

/** Until the user chooses, the request goes to the oldest link that has not turned it down. */
export function useTransportCompanies(values?: RequestValues) {
  const companiesQuery = useQuery({
    queryKey: queryKeys.transportCompanies,
    queryFn: useApi().organization.listTransportCompanies,
  });
  const companies = companiesQuery.data ?? [];
  const selectedCompany = values?.transportOrgId
    ? companies.find(({ id }) => id === values.transportOrgId)
    : (companies.find((company) => !hasTurnedDown(company, values)) ?? companies[0]);
  return { companiesQuery, companies, selectedCompany };
}
