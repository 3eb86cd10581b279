import { randomUUID } from 'node:crypto';
import type { Message } from '@liftline/domain';
import { createClient } from '../api';
import { createTestIncident } from '../incidents';
import type { AccessRow } from './accessRow';
import {
  AGENCY_USERS,
  ALL_USERS,
  PARTY_USERS,
  UNRELATED_USERS,
  type CallerName,
  type Parties,
} from './callers';

type Thread = Message['thread'];

async function buildMessageInput({ dispatcher }: Parties, thread: Thread) {
  const incident = await createTestIncident(dispatcher);
  return { incidentId: incident.id, thread, body: 'Use north field', clientId: randomUUID() };
}

export async function createDispatcherMessage(parties: Parties, thread: Thread): Promise<Message> {
  const input = await buildMessageInput(parties, thread);
  const response = await createClient(parties.dispatcher).post('/messages').send(input).expect(201);
  return response.body as Message;
}

function buildThreadRows(thread: Thread, readers: readonly CallerName[]): AccessRow[] {
  return [
    {
      route: 'POST /messages',
      variant: thread,
      prepareRequest: async (parties) => ({ body: await buildMessageInput(parties, thread) }),
      allowed: PARTY_USERS,
      successStatus: 201,
      notFound: UNRELATED_USERS,
    },
    {
      route: 'GET /messages',
      variant: thread,
      prepareRequest: async (parties) => {
        const { id, incidentId } = await createDispatcherMessage(parties, thread);
        return { id, query: { incidentId, thread } };
      },
      allowed: PARTY_USERS,
      successStatus: 200,
      notFound: UNRELATED_USERS,
      listedFor: readers,
    },
    {
      route: 'GET /message-threads',
      variant: thread,
      prepareRequest: async (parties) => ({
        id: (await createDispatcherMessage(parties, thread)).id,
      }),
      allowed: ALL_USERS,
      successStatus: 200,
      listedFor: readers,
    },
  ];
}

export const MESSAGE_ROWS: AccessRow[] = [
  ...buildThreadRows('transport', PARTY_USERS),
  ...buildThreadRows('team', AGENCY_USERS),
  {
    route: 'PUT /message-threads/read',
    prepareRequest: async (parties) => {
      const { id, incidentId, thread } = await createDispatcherMessage(parties, 'transport');
      return { body: { incidentId, thread, messageId: id } };
    },
    allowed: PARTY_USERS,
    successStatus: 204,
    notFound: UNRELATED_USERS,
  },
];
