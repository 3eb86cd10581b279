import {
  createSocketPushGateway,
  type PushGateway,
  type PushGatewayDependencies,
} from '@liftline/backend/gateways/pushGateway';
import type { AlertPayload, AlertType } from '@liftline/domain';

/** Records each send, and has the app raise a local notification for it. It calls no webhook. */
export class FakePushGateway implements PushGateway {
  readonly sends: { userId: string; type: AlertType; payload: AlertPayload }[] = [];
  private readonly socketGateway: PushGateway;

  constructor({ database, settings }: PushGatewayDependencies) {
    this.socketGateway = createSocketPushGateway({
      database,
      settings: { ...settings, PUSH_WEBHOOK_URL: undefined },
    });
  }

  send(userId: string, type: AlertType, payload: AlertPayload): Promise<void> {
    this.sends.push({ userId, type, payload });
    return this.socketGateway.send(userId, type, payload);
  }
}
