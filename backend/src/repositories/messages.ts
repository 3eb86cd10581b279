import type {
  Message,
  MessageInput,
  MessageListQuery,
  Page,
  ThreadReference,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { selectPage } from './pagination';
import { getOnlyRow } from './rows';
import type { Actor } from './sessions';

export const MESSAGE_COLUMNS = [
  'id',
  'incidentId',
  'thread',
  'sequence',
  'orgId',
  'orgName',
  'senderId',
  'senderName',
  'body',
  'sentAt',
  'clientId',
];

/** The team thread's key is the reader's own `orgId`, so no query reaches the other team's. */
export function buildThreadFilter(orgId: string, { incidentId, thread }: ThreadReference) {
  return { incidentId, threadKey: thread === 'team' ? orgId : 'transport' };
}

function buildMessageQuery(database: Knex) {
  return database('messages').select<Message[]>(MESSAGE_COLUMNS);
}

/** The caller holds the incident's row lock, which keeps `sequence` free of gaps. */
export async function insertMessage(
  transaction: Knex.Transaction,
  sender: Actor,
  input: MessageInput,
): Promise<Message> {
  const threadFilter = buildThreadFilter(sender.orgId, input);
  // For max(), the planner expects a short thread and reads all of it.
  const lastSequence = transaction('messages')
    .where(threadFilter)
    .orderBy('sequence', 'desc')
    .select('sequence')
    .limit(1);
  const rows = await transaction('messages')
    .insert({
      ...input,
      ...threadFilter,
      sequence: transaction.raw('coalesce(?, 0) + 1', [lastSequence]),
      orgId: sender.orgId,
      orgName: sender.orgName,
      senderId: sender.userId,
      senderName: sender.userName,
    })
    .returning<Message[]>(MESSAGE_COLUMNS);
  return getOnlyRow(rows);
}

export async function findMessageByClientId(
  database: Knex,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  const [message] = await buildMessageQuery(database).where({ senderId, clientId });
  return message;
}

export async function findThreadMessage(
  database: Knex,
  orgId: string,
  thread: ThreadReference,
  messageId: string,
): Promise<Message | undefined> {
  const [message] = await buildMessageQuery(database).where({
    ...buildThreadFilter(orgId, thread),
    id: messageId,
  });
  return message;
}

export async function selectMessage(database: Knex, messageId: string): Promise<Message> {
  return getOnlyRow(await buildMessageQuery(database).where({ id: messageId }));
}

/** Newest first. */
export function selectThreadMessages(
  database: Knex,
  orgId: string,
  listQuery: MessageListQuery,
): Promise<Page<Message>> {
  return selectPage<Message>(
    buildMessageQuery(database).where(buildThreadFilter(orgId, listQuery)),
    {
      sortExpression: 'sequence',
      sortType: 'integer',
      direction: 'desc',
      getSortValue: (message) => String(message.sequence),
    },
    listQuery,
  );
}
