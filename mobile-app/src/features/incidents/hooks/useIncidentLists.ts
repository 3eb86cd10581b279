import type { Incident, IncidentListQuery } from '@liftline/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createPagedQueryOptions } from '@/api/pagedQuery';
import { queryKeys } from '@/api/queryKeys';
import { useSession, useUserScope } from '@/providers/userScope';
import { reconcileActiveList, refreshCachedDetails } from '../incidentCache';

export function useActiveIncidents<Selection>(select: (incidents: Incident[]) => Selection) {
  const { api, queryClient } = useUserScope();
  const { orgId } = useSession();
  return useQuery({
    queryKey: queryKeys.incidents.active,
    queryFn: async () => {
      const fetchStartedAt = Date.now();
      const fetchedList = await api.incidents.listActiveIncidents();
      return refreshCachedDetails(
        queryClient,
        reconcileActiveList(queryClient, orgId, fetchedList, fetchStartedAt),
      );
    },
    // Structural sharing compares by index, and would copy every incident after one that moved.
    structuralSharing: false,
    select,
  });
}

/** Every new incident invalidates this list, so it is fetched only for a focused screen. */
export function useRecentIncidents(
  filter: Pick<IncidentListQuery, 'status' | 'q'>,
  isEnabled = true,
) {
  const { api, queryClient } = useUserScope();
  const isScreenFocused = useIsFocused();
  return useInfiniteQuery({
    ...createPagedQueryOptions(queryKeys.incidents.recent(filter), async (cursor) => {
      const page = await api.incidents.listIncidents({ scope: 'recent', ...filter, cursor });
      return { ...page, items: refreshCachedDetails(queryClient, page.items) };
    }),
    enabled: isEnabled && isScreenFocused,
  });
}
