import { throttle } from 'es-toolkit';
import { describeError } from '../config/logger';
import type { Notification } from '../repositories/notifications';
import type { ServiceContext } from '../services/context';
import { SYNC_INTERVAL_MS } from './listenerOutage';
import { relayNotification } from './relayNotification';
import { getRecipientRooms } from './recipientRooms';
import type { SocketServer } from './socketTypes';

/**
 * Relays each notification, and tells the recipients of a failed one to refetch. Other apps are not
 * told, because their refetches would add to an overload that made the relay fail.
 */
export function createNotificationHandler(context: ServiceContext, io: SocketServer) {
  const staleRooms = new Set<string>();
  const syncStaleRooms = throttle(() => {
    io.to([...staleRooms]).emit('sync:required');
    staleRooms.clear();
  }, SYNC_INTERVAL_MS);
  const syncAllSockets = throttle(() => io.emit('sync:required'), SYNC_INTERVAL_MS);
  let isStopped = false;

  async function relayOrRequestSync(notification: Notification) {
    const rooms = getRecipientRooms(notification);
    try {
      await relayNotification(context, io, notification, rooms);
    } catch (error) {
      context.logger.error('Notification relay failed', describeError(error));
      rooms.forEach((room) => staleRooms.add(room));
      syncStaleRooms();
    }
  }

  async function handlePayload(payload: string) {
    if (isStopped) {
      return;
    }
    try {
      await relayOrRequestSync(JSON.parse(payload) as Notification);
    } catch (error) {
      context.logger.error('Notification payload is invalid', describeError(error));
      syncAllSockets();
    }
  }

  function stopRelay() {
    isStopped = true;
    syncStaleRooms.cancel();
    syncAllSockets.cancel();
  }

  return { handlePayload, stopRelay };
}
