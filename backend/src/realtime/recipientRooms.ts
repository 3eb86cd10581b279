import type { Notification } from '../repositories/notifications';
import { getIncidentRoom, getOrganizationRoom, getUserRoom } from './rooms';

export function getRecipientRooms(notification: Notification): string[] {
  switch (notification.kind) {
    case 'incident':
    case 'message':
      return notification.orgIds.map(getOrganizationRoom);
    case 'fleet':
    case 'organizationChanged':
      return [getOrganizationRoom(notification.orgId)];
    case 'position':
      return [getIncidentRoom(notification.position.incidentId)];
    case 'sessionsRevoked':
    case 'userChanged':
      return [getUserRoom(notification.userId)];
    case 'alert':
      return notification.userIds.map(getUserRoom);
  }
}
