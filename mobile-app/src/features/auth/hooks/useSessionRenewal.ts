import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useUserScope } from '@/providers/userScope';

const RENEWAL_INTERVAL_MS = 12 * 60 * 60_000;

/** As a query, the renewal also runs with the refetch after every reconnection. */
export function useSessionRenewal(): void {
  const { renewSession, queryClient } = useUserScope();
  useQuery({
    queryKey: queryKeys.session,
    queryFn: renewSession,
    refetchInterval: RENEWAL_INTERVAL_MS,
  });
  useSocketEvent('session:changed', () => void queryClient.invalidateQueries());
}
