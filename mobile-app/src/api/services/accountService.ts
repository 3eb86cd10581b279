import type { AlertType, ChangePasswordInput, PushToken, Session } from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createAccountService(http: HttpClient) {
  return {
    renewSession: () => http.post<Session>('/auth/refresh'),
    revokeSession: () => http.post('/auth/logout'),
    changePassword: (input: ChangePasswordInput) => http.put('/me/password', input),
    savePushToken: (token: PushToken) => http.put('/me/push-token', token),
    sendTestAlert: (type: AlertType) => http.post('/me/test-alert', { type }),
  };
}
