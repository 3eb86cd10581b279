import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '@/config/appConfig';
import type { UserStorage } from '@/store/userStorage';
import { hasErrorCode } from './ApiError';
import type { PagedData } from './pagedQuery';

export const QUERY_CACHE_KEY = 'queryCache';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const PERSISTED_KEY_ROOTS: unknown[] = [
  'incidents',
  'messages',
  'fleet',
  'transportCompanies',
  'basePlaces',
];
// Android reads at most 2 MB from one AsyncStorage entry.
const MAX_PERSISTED_CHARACTERS = 1_500_000;

type StoredQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        // `startConnection` refetches, once the server has capacity for it.
        refetchOnReconnect: false,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'NETWORK_ERROR', 'SERVICE_UNAVAILABLE'),
      },
      // An action that cannot reach the server fails at once; it is never queued for later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches from scratch. Invalidation alone would keep a query's first fetch, however old. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function keepFirstPage(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as Partial<PagedData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1) }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps what fits: the main lists, whose keys are the shortest, and then the latest records. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map(keepFirstPage)
    .sort(
      (first, second) =>
        Number(first.queryKey.length > 2) - Number(second.queryKey.length > 2) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  let characterCount = 0;
  const fittingQueries = queries.filter((query) => {
    characterCount += JSON.stringify(query).length;
    return characterCount <= MAX_PERSISTED_CHARACTERS;
  });
  return JSON.stringify({ ...client, clientState: { queries: fittingQueries, mutations: [] } });
}

/** Restores the cache from `storage` and keeps saving it. Returns the function that stops saving. */
export async function persistCache(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<() => void> {
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: APP_VERSION,
    dehydrateOptions: {
      // A failed refetch leaves the earlier data, which must stay readable after a restart.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && PERSISTED_KEY_ROOTS.includes(queryKey[0]),
    },
  });
  // An unreadable cache is discarded by the persister, and the server has the data.
  await restoration.catch(() => undefined);
  return stopPersisting;
}
