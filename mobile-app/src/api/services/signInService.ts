import type {
  PasswordResetRequest,
  Session,
  SetPasswordInput,
  SignInInput,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createSignInService(http: HttpClient) {
  return {
    signIn: (input: SignInInput) => http.post<Session>('/auth/login', input),
    requestPasswordReset: (input: PasswordResetRequest) => http.post('/auth/reset', input),
    setPassword: (input: SetPasswordInput) => http.post('/auth/password', input),
  };
}
