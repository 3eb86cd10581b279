import {
  buildAlertPayload,
  isFinalStatus,
  type Message,
  type MessageInput,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../../db/locks';
import { ApiError } from '../../errors';
import { findMessageByClientId, insertMessage } from '../../repositories/messages';
import { upsertThreads } from '../../repositories/messageThreads';
import { publishNotification } from '../../repositories/notifications';
import type { Actor } from '../../repositories/sessions';
import { deliverAlert, type AlertDelivery } from '../alerts/deliverAlert';
import type { UserContext } from '../context';
import { lockReadableIncident } from '../incidents/changeIncident';

/** Returns no `alert` for a message that was stored by an earlier call. */
async function storeMessage(
  transaction: Knex.Transaction,
  actor: Actor,
  input: MessageInput,
): Promise<{ message: Message; alert?: AlertDelivery }> {
  await acquireAdvisoryLock(transaction, `message:${actor.userId}:${input.clientId}`);
  const existingMessage = await findMessageByClientId(transaction, actor.userId, input.clientId);
  if (existingMessage) {
    return { message: existingMessage };
  }

  const { incident } = await lockReadableIncident(transaction, actor, input.incidentId);
  if (isFinalStatus(incident.status)) {
    throw new ApiError(
      'INCIDENT_CLOSED',
      `Incident ${incident.id} has status ${incident.status} and takes no messages`,
    );
  }
  const orgIds =
    input.thread === 'team' ? [actor.orgId] : [incident.requestingOrgId, incident.transportOrgId];
  const message = await insertMessage(transaction, actor, input);
  await upsertThreads(transaction, orgIds, incident.number, message);
  await publishNotification(transaction, { kind: 'message', messageId: message.id, orgIds });

  const payload = { ...buildAlertPayload('message', incident), thread: input.thread };
  return {
    message,
    alert: { type: 'message', payload, orgIds, isRecipient: (user) => user.id !== actor.userId },
  };
}

/** A repeated `clientId` returns the first message, with `isNew` false. */
export async function sendMessage(
  context: UserContext,
  input: MessageInput,
): Promise<{ message: Message; isNew: boolean }> {
  const { message, alert } = await context.database.transaction((transaction) =>
    storeMessage(transaction, context.actor, input),
  );
  if (alert) {
    void deliverAlert(context, alert);
  }
  return { message, isNew: alert !== undefined };
}
