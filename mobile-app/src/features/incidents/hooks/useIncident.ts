import type { Incident } from '@liftline/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useSession, useUserScope } from '@/providers/userScope';
import { findListedIncident, storeIncident } from '../incidentCache';

/** Returns the function that reads the incident from the server and updates its cached copies. */
export function useIncidentFetch(incidentId: string): () => Promise<Incident> {
  const { api, queryClient } = useUserScope();
  const { orgId } = useSession();
  return async () =>
    storeIncident(queryClient, orgId, await api.incidents.readIncident(incidentId));
}

export function useIncident(incidentId: string) {
  const { queryClient } = useUserScope();
  return useQuery({
    queryKey: queryKeys.incidents.detail(incidentId),
    queryFn: useIncidentFetch(incidentId),
    initialData: () => findListedIncident(queryClient, incidentId),
  });
}
