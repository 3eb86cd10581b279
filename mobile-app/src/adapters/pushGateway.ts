import type { UserApi } from '@/api/createUserApi';
import type { PushGateway } from './types';

/** Stores the token on the Liftline server, which hands it to the operator's webhook. */
export function createServerPushGateway(api: UserApi): PushGateway {
  return { register: (token) => api.account.savePushToken(token) };
}
