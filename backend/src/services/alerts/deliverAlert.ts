import type { AlertPayload, AlertType } from '@liftline/domain';
import { withTimeout } from 'es-toolkit';
import { describeError } from '../../config/logger';
import { loadAlertRecipients, type AlertRecipient } from '../../repositories/alertRecipients';
import type { ServiceContext } from '../context';

const GATEWAY_TIMEOUT_MS = 6000;

export interface AlertDelivery {
  type: AlertType;
  payload: AlertPayload;
  orgIds: string[];
  /** Selects the recipients among the active users of `orgIds`. */
  isRecipient: (user: AlertRecipient) => boolean;
}

/** Never rejects: failures are logged. A request handler starts it without awaiting it. */
export async function deliverAlert(
  { database, pushGateway, logger }: ServiceContext,
  { type, payload, orgIds, isRecipient }: AlertDelivery,
): Promise<void> {
  function logFailure(error: unknown, userId?: string) {
    logger.error('Alert delivery failed', {
      type,
      userId,
      incidentId: payload.incidentId,
      ...describeError(error),
    });
  }

  async function sendToUser(userId: string) {
    try {
      await pushGateway.send(userId, type, payload);
    } catch (error) {
      logFailure(error, userId);
    }
  }

  try {
    const users = await loadAlertRecipients(database, orgIds);
    const sends = users.filter(isRecipient).map((user) => sendToUser(user.id));
    await withTimeout(() => Promise.all(sends), GATEWAY_TIMEOUT_MS);
  } catch (error) {
    logFailure(error);
  }
}
