import { randomUUID } from 'node:crypto';
import { ALERT_TONES, type Alert, type AlertPayload, type AlertType } from '@liftline/domain';
import axios from 'axios';
import DataLoader from 'dataloader';
import type { Knex } from 'knex';
import type { ServerSettings } from '../config/settings';
import { selectPushTokens } from '../repositories/alertRecipients';
import { publishNotification, type Notification } from '../repositories/notifications';

const WEBHOOK_TIMEOUT_MS = 5000;

export interface PushGateway {
  send(userId: string, type: AlertType, payload: AlertPayload): Promise<void>;
}

export interface PushGatewayDependencies {
  database: Knex;
  settings: ServerSettings;
}

/**
 * Delivers an alert to the user's sockets, on whichever server process holds them, and posts it
 * to `PUSH_WEBHOOK_URL` if that is set.
 */
export function createSocketPushGateway({
  database,
  settings,
}: PushGatewayDependencies): PushGateway {
  // The loaders turn the sends of one event into one query each, however many users it has.
  const notificationPublisher = new DataLoader(
    async (notifications: readonly Notification[]) => {
      await publishNotification(database, ...notifications);
      return notifications;
    },
    { cache: false, maxBatchSize: 1000 },
  );
  const pushTokenLoader = new DataLoader(
    async (userIds: readonly string[]) => {
      const rows = await selectPushTokens(database, userIds);
      return userIds.map((userId) =>
        rows
          .filter((row) => row.userId === userId)
          .map(({ token, platform }) => ({ token, platform })),
      );
    },
    { cache: false },
  );

  async function postToWebhook(webhookUrl: string, userId: string, alert: Alert) {
    const { soundFile, channelId } = ALERT_TONES[alert.type];
    const pushTokens = await pushTokenLoader.load(userId);
    await axios.post(
      webhookUrl,
      { ...alert, userId, pushTokens, soundFile, channelId },
      { timeout: WEBHOOK_TIMEOUT_MS, maxRedirects: 0 },
    );
  }

  return {
    async send(userId, type, payload) {
      const alert = { id: randomUUID(), type, ...payload };
      await notificationPublisher.load({ kind: 'alert', userId, alert });
      if (settings.PUSH_WEBHOOK_URL) {
        await postToWebhook(settings.PUSH_WEBHOOK_URL, userId, alert);
      }
    },
  };
}
