import type { Incident } from '@liftline/domain';

import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useUserScope } from '@/providers/userScope';
import { findListedIncident, pickNewerIncident } from '../incidentCache';

export function useIncidentQueryOptions(incidentId: string) {
  const { api, queryClient } = useUserScope();
  const queryKey = queryKeys.incidents.detail(incidentId);
  return queryOptions({
    queryKey,
    queryFn: async () => {
      const fetchedIncident = await api.incidents.readIncident(incidentId);
      return pickNewerIncident(queryClient.getQueryData<Incident>(queryKey), fetchedIncident);
    },
    initialData: () => findListedIncident(queryClient, incidentId),
  });
}

export function useIncident(incidentId: string) {
  return useQuery(useIncidentQueryOptions(incidentId));
}
