import type { Session } from '@liftline/domain';
import { createContext } from 'react';
import { ApiError } from '@/api/ApiError';
import { createUserApi, type UserApi } from '@/api/createUserApi';
import { createHttpClient } from '@/api/httpClient';
import { createQueryClient, persistCache, QUERY_CACHE_KEY } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { createConnectionStore, openFreshnessStore } from '@/store/connectionStore';
import { openDraftStore } from '@/store/draftStore';
import { openMessageQueueStore } from '@/store/messageQueueStore';
import type { ActiveSession, SessionEndReason } from '@/store/sessionStore';
import { openUnconfirmedChangeStore } from '@/store/unconfirmedChangeStore';
import { createUserStorage } from '@/store/userStorage';
import type { AppScope } from './appScope';
import { useRequiredContext } from './useRequiredContext';

/**
 * Opens everything that belongs to one signed-in user: API client, socket, cache and stores.
 * Nothing is shared between two scopes, so one user's data cannot reach the next user of a phone.
 */
export async function openUserScope(
  { apiUrl, adapters, sessionStore }: AppScope,
  session: Session,
) {
  let { token } = session;
  let isEnded = false;

  const storage = createUserStorage(session.user.id);
  const queryClient = createQueryClient();
  const socket = adapters.createSocket(apiUrl, () => token);
  const api = createUserApi(
    createHttpClient({
      apiUrl,
      getToken: getActiveToken,
      onError: ({ code }) => handleErrorCode(code),
    }),
  );

  const [
    stopPersistingCache,
    draftStore,
    messageQueueStore,
    unconfirmedChangeStore,
    freshnessStore,
  ] = await Promise.all([
    persistCache(queryClient, storage),
    openDraftStore(storage),
    openMessageQueueStore(storage),
    openUnconfirmedChangeStore(storage),
    openFreshnessStore(storage),
  ]);

  /** Work that resumes after sign-out must not call the server, where the session may still exist. */
  function getActiveToken(): string {
    if (isEnded) {
      throw new ApiError('UNAUTHENTICATED');
    }
    return token;
  }

  /** An expired session keeps the draft and the message queue for the same user's next sign-in. */
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (isEnded) {
      return;
    }
    isEnded = true;
    storage.closeForWrites();
    await Promise.all([
      reason === 'expired' ? storage.removeItem(QUERY_CACHE_KEY) : storage.removeAllItems(),
      sessionStore.getState().clearSession(reason),
      adapters.notifications.clearDevice(),
    ]);
  }

  /** Reacts to the error code of a failed call or a refused socket. */
  function handleErrorCode(code: string): void {
    if (code === 'UNAUTHENTICATED') {
      void endSession('expired');
    } else if (code === 'ACCOUNT_DISABLED') {
      void endSession('disabled');
    } else if (code === 'FORBIDDEN') {
      // The role may have changed.
      void queryClient.invalidateQueries({ queryKey: queryKeys.session }, { cancelRefetch: false });
    }
  }

  async function renewSession(): Promise<Session> {
    const renewedSession = await api.account.renewSession();
    if (!isEnded) {
      token = renewedSession.token;
      await sessionStore.getState().saveSession(renewedSession);
    }
    return renewedSession;
  }

  /** After a crash a new scope opens the same storage, which this one must no longer write. */
  function closeScope(): void {
    storage.closeForWrites();
    stopPersistingCache();
    queryClient.clear();
  }

  return {
    orgKind: session.organization.kind,
    api,
    socket,
    queryClient,
    draftStore,
    messageQueueStore,
    unconfirmedChangeStore,
    freshnessStore,
    connectionStore: createConnectionStore(),
    endSession,
    renewSession,
    handleErrorCode,
    closeScope,
  };
}

export type UserScope = Awaited<ReturnType<typeof openUserScope>>;

export const UserScopeContext = createContext<UserScope | null>(null);
export const SessionContext = createContext<Omit<ActiveSession, 'token'> | null>(null);

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserProviders');
}

export function useApi(): UserApi {
  return useUserScope().api;
}

export function useSession(): Omit<ActiveSession, 'token'> {
  return useRequiredContext(SessionContext, 'UserProviders');
}
