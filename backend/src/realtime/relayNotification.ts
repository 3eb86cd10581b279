import { selectCommittedIncident } from '../repositories/incidents/incidentDetails';
import { selectMessage } from '../repositories/messages';
import type { Notification } from '../repositories/notifications';
import type { ServiceContext } from '../services/context';
import { getRoomSockets, recheckSessions } from './socketSessions';
import type { SocketServer } from './socketTypes';

/** Emits the socket event for a database notification to this process's sockets in `rooms`. */
export async function relayNotification(
  { database }: ServiceContext,
  io: SocketServer,
  notification: Notification,
  rooms: string[],
): Promise<void> {
  if (!rooms.some((room) => io.sockets.adapter.rooms.has(room))) {
    return;
  }

  const recipients = io.to(rooms);
  switch (notification.kind) {
    case 'message':
      recipients.emit('message:new', await selectMessage(database, notification.messageId));
      break;
    case 'position':
      recipients.emit('aircraft:position', notification.position);
      break;
    case 'fleet':
      recipients.emit('fleet:changed');
      break;
    case 'incident': {
      const { eventName, incidentId, version } = notification;
      recipients.emit(eventName, await selectCommittedIncident(database, incidentId, version));
      break;
    }
    case 'sessionsRevoked':
      await recheckSessions(database, getRoomSockets(io, rooms));
      break;
    case 'userChanged':
    case 'organizationChanged':
      await recheckSessions(database, getRoomSockets(io, rooms));
      recipients.emit('session:changed');
      break;
    case 'alert':
      recipients.emit('alert:new', notification.alert);
      break;
  }
}
