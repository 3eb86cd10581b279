import { createStore } from 'zustand';
import { openPersistedStore, type UserStorage } from './userStorage';

/**
 * `live`: the socket is connected, and the data was refetched after it connected.
 * `connecting`: the first seconds without that. `offline`: any longer.
 */
export type ConnectionStatus = 'live' | 'connecting' | 'offline';

export function createConnectionStore() {
  return createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
}

/** Holds the last time at which the cached data was known to be current. */
export function openFreshnessStore(storage: UserStorage) {
  return openPersistedStore<{ lastUpdatedAt: number | null }>(storage, 'freshness', {
    lastUpdatedAt: null,
  });
}
