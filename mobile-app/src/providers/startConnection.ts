import { getRefetchPriorities, type RefetchPriority } from '@liftline/domain';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import {
  hasOrHadActiveIncidents,
  hasRefetchSucceeded,
  listActiveIds,
  refetchOtherQueries,
  refetchUrgentQueries,
} from './cacheRefetch';
import type { UserScope } from './userScope';

const OFFLINE_DELAY_MS = 2500;
const RETRY_DELAY_MS = 2000;

/**
 * Keeps the user's socket connected, refetches whenever events may have been missed, and reports
 * the result in `connectionStore`. Returns the function that stops it.
 */
export function startConnection({
  socket,
  queryClient,
  connectionStore,
  freshnessStore,
  handleErrorCode,
  orgKind,
}: UserScope): () => void {
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // Incremented by every interruption, so that the result of an earlier refetch is ignored.
  let interruptionCount = 0;
  let isServerReachable = true;
  let wasInBackground = false;

  function markInterrupted() {
    interruptionCount += 1;
    clearTimeout(retryTimer);
    onlineManager.setOnline(socket.connected || isServerReachable);
    if (connectionStore.getState().status !== 'offline') {
      connectionStore.setState({ status: 'connecting' });
      offlineTimer ??= setTimeout(
        () => connectionStore.setState({ status: 'offline' }),
        OFFLINE_DELAY_MS,
      );
    }
  }

  function markLive() {
    clearTimeout(offlineTimer);
    offlineTimer = undefined;
    connectionStore.setState({ status: 'live' });
    recordFreshness();
  }

  function recordFreshness() {
    if (connectionStore.getState().status === 'live') {
      freshnessStore.setState({ lastUpdatedAt: Date.now() });
    }
  }

  /** Waits until the server has capacity for a refetch, or the socket disconnects. */
  async function waitForPermit(priority: RefetchPriority) {
    await socket.emitWithAck('sync:permit', { priority }).catch(() => undefined);
  }

  async function synchronizeCache() {
    markInterrupted();
    const startCount = interruptionCount;
    const isInterrupted = () => interruptionCount !== startCount;
    const previousActiveIds = listActiveIds(queryClient);
    const getPriorities = () =>
      getRefetchPriorities(orgKind, hasOrHadActiveIncidents(queryClient, previousActiveIds));

    await waitForPermit(getPriorities().urgentPriority);
    if (isInterrupted()) {
      return;
    }
    const refetchedKeys = await refetchUrgentQueries(queryClient, previousActiveIds);
    if (isInterrupted()) {
      return;
    }
    if (!hasRefetchSucceeded(queryClient)) {
      retryTimer = setTimeout(handleSyncRequired, RETRY_DELAY_MS);
      return;
    }
    markLive();

    await waitForPermit(getPriorities().otherPriority);
    if (!isInterrupted()) {
      await refetchOtherQueries(queryClient, refetchedKeys);
    }
  }

  function handleSyncRequired() {
    void synchronizeCache();
  }

  // Socket.IO reconnects by itself unless the server closed or refused the socket.
  function handleDisconnect(reason: string) {
    markInterrupted();
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  }

  function handleConnectError(error: Error) {
    handleErrorCode(error.message);
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  }

  /** A link can die without an event, so an existing connection is not trusted. */
  function replaceConnection() {
    socket.disconnect().connect();
  }

  socket.on('connect', handleSyncRequired);
  socket.on('sync:required', handleSyncRequired);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleConnectError);
  socket.io.on('ping', recordFreshness);
  markInterrupted();
  socket.connect();

  let previousNetwork: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(
    ({ type, isConnected, isInternetReachable }) => {
      const wasServerReachable = isServerReachable;
      const network: string = isConnected === false ? 'none' : type;
      const hasNetworkChanged = previousNetwork !== undefined && network !== previousNetwork;
      previousNetwork = network;
      isServerReachable = isConnected !== false && isInternetReachable !== false;
      if (hasNetworkChanged || (isServerReachable && !wasServerReachable && !socket.connected)) {
        replaceConnection();
      }
      onlineManager.setOnline(socket.connected || isServerReachable);
    },
  );

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
      focusManager.setFocused(false);
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      focusManager.setFocused(true);
      replaceConnection();
    }
  });

  return () => {
    interruptionCount += 1;
    clearTimeout(offlineTimer);
    clearTimeout(retryTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    focusManager.setFocused(undefined);
    socket.off('connect', handleSyncRequired);
    socket.off('sync:required', handleSyncRequired);
    socket.off('disconnect', handleDisconnect);
    socket.off('connect_error', handleConnectError);
    socket.io.off('ping', recordFreshness);
    socket.disconnect();
  };
}
