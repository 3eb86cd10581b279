import type { Incident, RefetchPriority } from '@liftline/domain';
import { partialMatchKey, type Query, type QueryClient } from '@tanstack/react-query';
import type { AppSocket } from '@/adapters/types';
import { isUnconfirmed } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';

const LIVE_QUERY_KEYS = [queryKeys.incidents.active, queryKeys.incidents.allDetails];
const URGENT_QUERY_KEYS = [...LIVE_QUERY_KEYS, queryKeys.messages.allThreadMessages];

function isUrgentQuery({ queryKey }: Query): boolean {
  return URGENT_QUERY_KEYS.some((urgentKey) => partialMatchKey(queryKey, urgentKey));
}

async function restartMatchingQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // A fetch that began before the socket joined its rooms can miss a change.
  await queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}

/** Refetches the Active list and the incidents and threads on screen. Waits for the incidents. */
export async function refetchUrgentQueries(queryClient: QueryClient): Promise<void> {
  await restartMatchingQueries(queryClient, isUrgentQuery);
  await Promise.all(
    LIVE_QUERY_KEYS.map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false }),
    ),
  );
}

export function refetchOtherQueries(queryClient: QueryClient): Promise<void> {
  return restartMatchingQueries(queryClient, (query) => !isUrgentQuery(query));
}

/** The Active list lacks an incident that has closed, so those open on a screen count too. */
export function hasRefetchSucceeded(queryClient: QueryClient): boolean {
  const activeList = queryClient.getQueryState(queryKeys.incidents.active);
  const hasFailedDetail = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.incidents.allDetails, type: 'active' })
    .some(({ state }) => isUnconfirmed(state.fetchFailureReason));
  return activeList?.status === 'success' && activeList.fetchFailureCount === 0 && !hasFailedDetail;
}

export function hasActiveIncidents(queryClient: QueryClient): boolean {
  return Boolean(queryClient.getQueryData<Incident[]>(queryKeys.incidents.active)?.length);
}

/**
 * Returns the function that waits until the server has capacity for a refetch, or the socket
 * disconnects. A repeated call joins the pending request, and so keeps its position in the queue.
 */
export function createPermitRequester(socket: AppSocket) {
  const pendingPermits = new Map<RefetchPriority, Promise<unknown>>();

  return function waitForPermit(priority: RefetchPriority): Promise<unknown> {
    const removePermit = () => pendingPermits.delete(priority);
    const permit =
      pendingPermits.get(priority) ??
      socket.emitWithAck('sync:permit', { priority }).then(removePermit, removePermit);
    pendingPermits.set(priority, permit);
    return permit;
  };
}
