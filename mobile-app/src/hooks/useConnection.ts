import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '@/providers/userScope';
import type { ConnectionStatus } from '@/store/connectionStore';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False only when neither the socket nor the health probe reaches the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

export function useConnectionStatus(): ConnectionStatus {
  const status = useStore(useUserScope().connectionStore, (state) => state.status);
  return useIsOnline() ? status : 'offline';
}
