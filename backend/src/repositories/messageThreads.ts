import type { Message, Page, PageQuery, ThreadSummary } from '@liftline/domain';
import type { Knex } from 'knex';
import { selectMessagesByIds } from './messages';
import { selectPage } from './pagination';
import { getOnlyRow } from './rows';
import type { Actor } from './sessions';

interface ThreadRow extends Omit<ThreadSummary, 'lastMessage'> {
  lastMessageId: string;
  lastSentAt: string;
}

const INCIDENT_NUMBER =
  '(select number from incidents where id = message_threads.incident_id) as incident_number';

const UNREAD_COUNT = `(
  select count(*) from messages
  where messages.incident_id = message_threads.incident_id
    and thread_key = (select thread_key from messages where id = message_threads.last_message_id)
    and sender_id <> :userId
    and sequence > coalesce((
      select sequence from read_positions
      where user_id = :userId
        and incident_id = message_threads.incident_id
        and thread = message_threads.thread
    ), 0)
) as unread_count`;

export async function upsertThreads(
  database: Knex,
  readerOrgIds: string[],
  lastMessage: Message,
): Promise<void> {
  const { incidentId, thread, id: lastMessageId, sentAt: lastSentAt } = lastMessage;
  await database('messageThreads')
    .insert(readerOrgIds.map((orgId) => ({ orgId, incidentId, thread, lastMessageId, lastSentAt })))
    .onConflict(['incidentId', 'thread', 'orgId'])
    .merge(['lastMessageId', 'lastSentAt']);
}

/** Latest message first. */
export async function selectThreads(
  database: Knex,
  { orgId, userId }: Actor,
  pageQuery: PageQuery,
): Promise<Page<ThreadSummary>> {
  const query = database('messageThreads')
    .where({ orgId })
    .select(
      'id',
      'incidentId',
      'thread',
      'lastMessageId',
      'lastSentAt',
      database.raw(INCIDENT_NUMBER),
      database.raw(UNREAD_COUNT, { userId }),
    );
  const { items, nextCursor } = await selectPage<ThreadRow>(
    query,
    {
      sortExpression: 'last_sent_at',
      sortType: 'timestamp',
      idColumn: 'id',
      direction: 'desc',
      getSortValue: (row) => row.lastSentAt,
    },
    pageQuery,
  );

  const lastMessages = await selectMessagesByIds(
    database,
    items.map((row) => row.lastMessageId),
  );
  return {
    items: items.map(({ lastMessageId, lastSentAt, ...summary }) => ({
      ...summary,
      lastMessage: getOnlyRow(lastMessages.filter((message) => message.id === lastMessageId)),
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
