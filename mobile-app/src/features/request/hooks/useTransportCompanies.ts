import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import type { RequestValues } from '@/store/draftStore';

/** Until the user chooses, the request goes to the oldest link that has not turned it down. */
export function useTransportCompanies(values?: RequestValues) {
  const companiesQuery = useQuery({
    queryKey: queryKeys.transportCompanies,
    queryFn: useApi().organization.listTransportCompanies,
  });
  const companies = companiesQuery.data ?? [];
  const turndowns = values?.previousIncident?.turndowns ?? [];
  const selectedCompany =
    companies.find(({ id }) => id === values?.transportOrgId) ??
    companies.find(
      ({ name }) => !turndowns.some((turndown) => turndown.organizationName === name),
    ) ??
    companies[0];
  return { companiesQuery, companies, selectedCompany };
}
