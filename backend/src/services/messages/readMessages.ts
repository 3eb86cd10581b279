import type {
  Message,
  MessageListQuery,
  Page,
  PageQuery,
  ReadPosition,
  ThreadSummary,
} from '@liftline/domain';
import { createValidationError } from '../../errors';
import { findIncidentParties } from '../../repositories/incidents/incidentRows';
import { findThreadMessage, selectThreadMessages } from '../../repositories/messages';
import { selectThreads, upsertReadPosition } from '../../repositories/messageThreads';
import type { UserContext } from '../context';
import { requireReadableIncident } from '../incidents/readIncidents';

async function requireIncidentAccess(
  { database, actor }: UserContext,
  incidentId: string,
): Promise<void> {
  requireReadableIncident(actor.orgId, incidentId, await findIncidentParties(database, incidentId));
}

export async function listMessages(
  context: UserContext,
  listQuery: MessageListQuery,
): Promise<Page<Message>> {
  await requireIncidentAccess(context, listQuery.incidentId);
  return selectThreadMessages(context.database, context.actor.orgId, listQuery);
}

export function listThreads(
  { database, actor }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<ThreadSummary>> {
  return selectThreads(database, actor, pageQuery);
}

export async function markThreadRead(context: UserContext, position: ReadPosition): Promise<void> {
  const { database, actor } = context;
  await requireIncidentAccess(context, position.incidentId);
  const message = await findThreadMessage(database, actor.orgId, position, position.messageId);
  if (!message) {
    throw createValidationError({ messageId: 'messageId must name a message of the thread' });
  }
  await upsertReadPosition(database, actor.userId, message);
}
