import { randomUUID } from 'node:crypto';
import { MESSAGE_THREADS } from '@liftline/domain';
import type { Message, MessageInput, ThreadReference, ThreadSummary, User } from '@liftline/domain';
import { assertOrReject, getById, type Database } from './Database';
import { ORGANIZATIONS } from './fixtures';
import { listOrganizationRooms, listReadableIncidents } from './incidents';

export function listMessages(
  database: Database,
  user: User,
  { incidentId, thread }: ThreadReference,
): Message[] {
  return database.messages.filter(
    (message) =>
      message.incidentId === incidentId &&
      message.thread === thread &&
      (thread === 'transport' || message.orgId === user.orgId),
  );
}

export function createMessage(database: Database, user: User, input: MessageInput): Message {
  const incident = getById(listReadableIncidents(database, user), input.incidentId);
  const firstMessage = database.messages.find(
    ({ clientId, senderId }) => clientId === input.clientId && senderId === user.id,
  );
  if (firstMessage) {
    return firstMessage;
  }
  assertOrReject(!incident.closedAt, 'INCIDENT_CLOSED');
  const message: Message = {
    ...input,
    id: randomUUID(),
    sequence: listMessages(database, user, input).length + 1,
    orgId: user.orgId,
    orgName: getById(ORGANIZATIONS, user.orgId).name,
    senderId: user.id,
    senderName: user.name,
    sentAt: new Date().toISOString(),
  };
  database.messages.unshift(message);
  const rooms = input.thread === 'team' ? [`org:${user.orgId}`] : listOrganizationRooms(incident);
  database.emitEvent(rooms, 'message:new', message);
  return message;
}

function countUnreadMessages(database: Database, user: User, messages: Message[]): number {
  const lastReadMessage = messages.find(({ id }) =>
    database.readPositions.some(({ userId, messageId }) => userId === user.id && messageId === id),
  );
  return messages.filter(
    ({ sequence, senderId }) => sequence > (lastReadMessage?.sequence ?? 0) && senderId !== user.id,
  ).length;
}

export function listThreads(database: Database, user: User): ThreadSummary[] {
  return listReadableIncidents(database, user)
    .flatMap(({ id: incidentId, number: incidentNumber }) =>
      MESSAGE_THREADS.flatMap((thread) => {
        const messages = listMessages(database, user, { incidentId, thread });
        const [lastMessage] = messages;
        const unreadCount = countUnreadMessages(database, user, messages);
        const id = `${incidentId}:${thread}`;
        return lastMessage
          ? { id, incidentId, incidentNumber, thread, lastMessage, unreadCount }
          : [];
      }),
    )
    .sort((first, second) => second.lastMessage.sentAt.localeCompare(first.lastMessage.sentAt));
}
