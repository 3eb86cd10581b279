import { randomUUID } from 'node:crypto';
import { ALERT_TONES, type Alert, type AlertPayload, type AlertType } from '@liftline/domain';
import axios from 'axios';
import DataLoader from 'dataloader';
import { chunk, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { ServerSettings } from '../config/settings';
import { selectPushTokens } from '../repositories/alertRecipients';
import { publishNotification, type Notification } from '../repositories/notifications';

const WEBHOOK_TIMEOUT_MS = 5000;
// Keeps a notification within PostgreSQL's 8,000 bytes.
const MAX_USERS_PER_NOTIFICATION = 150;

export interface PushGateway {
  send(userId: string, type: AlertType, payload: AlertPayload): Promise<void>;
}

export interface PushGatewayDependencies {
  database: Knex;
  settings: ServerSettings;
}

interface AlertSend {
  userId: string;
  alert: Alert;
}

function buildAlertNotifications(sends: readonly AlertSend[]): Notification[] {
  return uniq(sends.map((send) => send.alert)).flatMap((alert) => {
    const recipientIds = sends.filter((send) => send.alert === alert).map((send) => send.userId);
    return chunk(recipientIds, MAX_USERS_PER_NOTIFICATION).map((userIds) => ({
      kind: 'alert' as const,
      userIds,
      alert,
    }));
  });
}

/**
 * Delivers an alert to the user's sockets, on whichever server process holds them, and posts it
 * to `PUSH_WEBHOOK_URL` if that is set.
 */
export function createSocketPushGateway({
  database,
  settings,
}: PushGatewayDependencies): PushGateway {
  // The sends of one event pass the same payload object, and share one alert.
  const alertsByPayload = new WeakMap<AlertPayload, Alert>();
  // The loaders turn the sends of one event into one query each, however many users it has.
  const notificationPublisher = new DataLoader(
    async (sends: readonly AlertSend[]) => {
      await publishNotification(database, ...buildAlertNotifications(sends));
      return sends;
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
      const alert = alertsByPayload.get(payload) ?? { id: randomUUID(), type, ...payload };
      alertsByPayload.set(payload, alert);
      await notificationPublisher.load({ userId, alert });
      if (settings.PUSH_WEBHOOK_URL) {
        await postToWebhook(settings.PUSH_WEBHOOK_URL, userId, alert);
      }
    },
  };
}
