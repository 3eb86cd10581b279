import { randomUUID } from 'node:crypto';
import type { AlertPayload, AlertType } from '@liftline/domain';
import type { Knex } from 'knex';
import type { Logger } from 'winston';
import type { ServerSettings } from '../config/settings';
import { publishNotification } from '../repositories/notifications';

export interface PushGateway {
  send(userId: string, type: AlertType, payload: AlertPayload): Promise<void>;
}

export interface PushGatewayDependencies {
  database: Knex;
  settings: ServerSettings;
  logger: Logger;
}

/** Delivers an alert to the user's sockets, on whichever server process holds them. */
export function createSocketPushGateway({ database }: PushGatewayDependencies): PushGateway {
  return {
    send: (userId, type, payload) =>
      publishNotification(database, {
        kind: 'alert',
        userId,
        alert: { ...payload, id: randomUUID(), type },
      }),
  };
}
