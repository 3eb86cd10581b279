import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { usePermission } from '@/hooks/usePermission';
import { useApi } from '@/providers/userScope';

export function useFleet() {
  return useQuery({
    queryKey: queryKeys.fleet,
    queryFn: useApi().aircraft.listFleet,
    enabled: usePermission('readAircraft'),
  });
}
