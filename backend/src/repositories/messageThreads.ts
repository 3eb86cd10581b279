import type { Message, Page, PageQuery, ThreadSummary } from '@liftline/domain';
import { without } from 'es-toolkit';
import type { Knex } from 'knex';
import { buildThreadFilter, MESSAGE_COLUMNS } from './messages';
import { selectPage, type SortOrder } from './pagination';
import type { Actor } from './sessions';

/** A thread joined with its last message. `id` is the thread's. */
interface ThreadRow extends Message, Omit<ThreadSummary, 'lastMessage'> {
  messageId: string;
}

const LATEST_FIRST: SortOrder<ThreadRow> = {
  sortExpression: 'last_sent_at',
  sortType: 'timestamp',
  idColumn: 'thread_id',
  direction: 'desc',
  getSortValue: (row) => row.sentAt,
};

const UNREAD_COUNT = `(
  select count(*) from messages as unread
  where incident_id = messages.incident_id
    and thread_key = messages.thread_key
    and sender_id <> :userId
    and sequence > coalesce((
      select sequence from read_positions
      where user_id = :userId and incident_id = messages.incident_id and thread = messages.thread
    ), 0)
) as unread_count`;

export async function upsertThreads(
  database: Knex,
  readerOrgIds: string[],
  incidentNumber: string,
  lastMessage: Message,
): Promise<void> {
  const rows = readerOrgIds.map((orgId) => ({
    ...buildThreadFilter(orgId, lastMessage),
    orgId,
    incidentNumber,
    thread: lastMessage.thread,
    lastSequence: lastMessage.sequence,
    lastSentAt: lastMessage.sentAt,
  }));
  await database('messageThreads')
    .insert(rows)
    .onConflict(['incidentId', 'thread', 'orgId'])
    .merge(['lastSequence', 'lastSentAt']);
}

export async function selectThreads(
  database: Knex,
  { orgId, userId }: Actor,
  pageQuery: PageQuery,
): Promise<Page<ThreadSummary>> {
  const threads = database('messageThreads')
    .where({ orgId })
    .select('id as threadId', 'incidentNumber', 'lastSentAt')
    .select('incidentId', 'threadKey', 'lastSequence as sequence')
    .as('threads');
  const query = database('messages')
    .join(threads, (join) => join.using(['incidentId', 'threadKey', 'sequence']))
    .select('threadId as id', 'incidentNumber', database.raw(UNREAD_COUNT, { userId }))
    .select('id as messageId', ...without(MESSAGE_COLUMNS, 'id'));

  const { items, nextCursor } = await selectPage(query, LATEST_FIRST, pageQuery, {
    isPrepared: true,
  });
  return {
    items: items.map(({ id, incidentNumber, unreadCount, messageId, ...message }) => ({
      id,
      incidentId: message.incidentId,
      thread: message.thread,
      incidentNumber,
      unreadCount,
      lastMessage: { id: messageId, ...message },
    })),
    nextCursor,
  };
}

/** The position only moves forward, so a late call from a second phone changes nothing. */
export async function upsertReadPosition(
  database: Knex,
  userId: string,
  { incidentId, thread, sequence }: Message,
): Promise<void> {
  await database('readPositions')
    .insert({ userId, incidentId, thread, sequence })
    .onConflict(['userId', 'incidentId', 'thread'])
    .merge({ sequence: database.raw('greatest(read_positions.sequence, excluded.sequence)') });
}
