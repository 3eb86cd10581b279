import type { Incident } from '@liftline/domain';
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { isUnconfirmed } from '@/api/ApiError';
import { queryKeys } from '@/api/queryKeys';

const { incidents, messages } = queryKeys;

function matchesAnyKey({ queryKey }: Query, keys: QueryKey[]): boolean {
  return keys.some((key) => partialMatchKey(queryKey, key));
}

async function startRefetches(queryClient: QueryClient, predicate: (query: Query) => boolean) {
  // A fetch that began before the socket joined its rooms can miss a change.
  await queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}

/** Waits for the incidents among `keys`, but not for the messages. */
async function refetchKeys(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  const predicate = (query: Query) => matchesAnyKey(query, keys);
  await startRefetches(queryClient, predicate);
  await queryClient.refetchQueries(
    { queryKey: incidents.all, type: 'active', predicate },
    { cancelRefetch: false },
  );
}

export function listActiveIds(queryClient: QueryClient): string[] {
  return (queryClient.getQueryData<Incident[]>(incidents.active) ?? []).map(({ id }) => id);
}

export function hasOrHadActiveIncidents(
  queryClient: QueryClient,
  previousActiveIds: string[],
): boolean {
  return previousActiveIds.length > 0 || listActiveIds(queryClient).length > 0;
}

/** Refetches what concerns the incidents that are or were active. Returns the refetched keys. */
export async function refetchUrgentQueries(
  queryClient: QueryClient,
  previousActiveIds: string[],
): Promise<QueryKey[]> {
  const firstKeys = [incidents.active, incidents.allDetails, messages.allThreadMessages];
  await refetchKeys(queryClient, firstKeys);
  if (!hasRefetchSucceeded(queryClient)) {
    return firstKeys;
  }

  const activeIds = listActiveIds(queryClient);
  const dependentKeys: QueryKey[] = [];
  if (hasOrHadActiveIncidents(queryClient, previousActiveIds)) {
    dependentKeys.push(messages.threads);
  }
  // The Active screen takes a decline that a teammate has acknowledged from Recent.
  if (previousActiveIds.some((id) => !activeIds.includes(id))) {
    dependentKeys.push(incidents.allRecent);
  }
  await refetchKeys(queryClient, dependentKeys);
  return [...firstKeys, ...dependentKeys];
}

export function refetchOtherQueries(
  queryClient: QueryClient,
  refetchedKeys: QueryKey[],
): Promise<void> {
  return startRefetches(queryClient, (query) => !matchesAnyKey(query, refetchedKeys));
}

/** The Active list lacks an incident that has closed, so those open on a screen count too. */
export function hasRefetchSucceeded(queryClient: QueryClient): boolean {
  const activeList = queryClient.getQueryState(incidents.active);
  const hasFailedDetail = queryClient
    .getQueryCache()
    .findAll({ queryKey: incidents.allDetails, type: 'active' })
    .some(({ state }) => isUnconfirmed(state.fetchFailureReason));
  return activeList?.status === 'success' && activeList.fetchFailureCount === 0 && !hasFailedDetail;
}
