import { selectCommittedIncident } from '../repositories/incidents/incidentDetails';
import { selectMessage } from '../repositories/messages';
import type { Notification } from '../repositories/notifications';
import type { ServiceContext } from '../services/context';
import { announceSessionChange, getRoomSockets, recheckSessions } from './socketSessions';
import { getIncidentRoom, getOrganizationRoom, getUserRoom } from './rooms';
import type { SocketServer } from './socketTypes';

/** Emits the socket event for a database notification to this process's sockets. */
export async function relayNotification(
  { database }: ServiceContext,
  io: SocketServer,
  notification: Notification,
): Promise<void> {
  switch (notification.kind) {
    case 'message': {
      const message = await selectMessage(database, notification.messageId);
      io.to(notification.orgIds.map(getOrganizationRoom)).emit('message:new', message);
      break;
    }
    case 'position': {
      const { position } = notification;
      io.to(getIncidentRoom(position.incidentId)).emit('aircraft:position', position);
      break;
    }
    case 'fleet':
      io.to(getOrganizationRoom(notification.orgId)).emit('fleet:changed');
      break;
    case 'incident': {
      const { incidentId, version } = notification;
      const incident = await selectCommittedIncident(database, incidentId, version);
      const rooms = [incident.requestingOrgId, incident.transportOrgId].map(getOrganizationRoom);
      io.to(rooms).emit(notification.eventName, incident);
      break;
    }
    case 'sessionsRevoked':
      await recheckSessions(database, getRoomSockets(io, getUserRoom(notification.userId)));
      break;
    case 'userChanged':
      await announceSessionChange(database, io, getUserRoom(notification.userId));
      break;
    case 'organizationChanged':
      await announceSessionChange(database, io, getOrganizationRoom(notification.orgId));
      break;
    case 'alert':
      io.to(notification.userIds.map(getUserRoom)).emit('alert:new', notification.alert);
      break;
  }
}
