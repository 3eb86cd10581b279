import { randomUUID } from 'node:crypto';
import type {
  Incident,
  Message,
  MessageThread,
  Page,
  Session,
  ThreadSummary,
} from '@liftline/domain';
import { createClient } from './api';

export function postMessage(sender: Session, incident: Incident, overrides: object = {}) {
  return createClient(sender)
    .post('/messages')
    .send({
      incidentId: incident.id,
      thread: 'transport',
      body: 'LZ is secure',
      clientId: randomUUID(),
      ...overrides,
    });
}

export async function listMessages(
  reader: Session,
  incident: Incident,
  thread: MessageThread,
): Promise<Message[]> {
  const response = await createClient(reader)
    .get('/messages')
    .query({ incidentId: incident.id, thread })
    .expect(200);
  return (response.body as Page<Message>).items;
}

export async function listThreads(reader: Session): Promise<ThreadSummary[]> {
  const response = await createClient(reader).get('/message-threads').expect(200);
  return (response.body as Page<ThreadSummary>).items;
}
