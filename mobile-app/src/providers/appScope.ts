import { createContext } from 'react';
import type { Adapters } from '@/adapters/types';
import { createHttpClient } from '@/api/httpClient';
import { createSignInService } from '@/api/services/signInService';
import { createSessionStore } from '@/store/sessionStore';
import { useRequiredContext } from './useRequiredContext';

/** Creates what lives as long as the app does. */
export function createAppScope(apiUrl: string, adapters: Adapters) {
  return {
    apiUrl,
    adapters,
    sessionStore: createSessionStore(adapters.secureStorage),
    signInService: createSignInService(createHttpClient({ apiUrl })),
  };
}

export type AppScope = ReturnType<typeof createAppScope>;

export const AppScopeContext = createContext<AppScope | null>(null);

export function useAppScope(): AppScope {
  return useRequiredContext(AppScopeContext, 'RootProviders');
}

export function useAdapters(): Adapters {
  return useAppScope().adapters;
}
