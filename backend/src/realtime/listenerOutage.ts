import type { SocketServer } from './socketTypes';

// Equal to the app's delay between failed refetches.
export const SYNC_INTERVAL_MS = 2000;
export const SOCKET_CLOSE_DELAY_MS = 20_000;

/**
 * Keeps apps from showing stale data as live while notifications are lost. `sync:required` makes an
 * app either refetch or show that it is offline. A long outage closes the sockets, so that they
 * can move to another process. Returns the function that ends the outage.
 */
export function startListenerOutage(io: SocketServer): () => void {
  const syncTimer = setInterval(() => io.emit('sync:required'), SYNC_INTERVAL_MS);
  const closeTimer = setTimeout(
    () => io.sockets.sockets.forEach((socket) => socket.conn.close()),
    SOCKET_CLOSE_DELAY_MS,
  );
  return () => {
    clearInterval(syncTimer);
    clearTimeout(closeTimer);
  };
}
