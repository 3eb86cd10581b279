import type { PushToken } from '@liftline/domain';
import type { PushGateway } from '@/adapters/types';

/** Records registrations, so that a development phone's token is stored on no server. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: PushToken[] = [];

  register(token: PushToken): Promise<void> {
    this.registeredTokens.push(token);
    return Promise.resolve();
  }
}
