import type { ErrorResponse, Session } from '@liftline/domain';
import { SEED_PASSWORD } from './seed/organizations';

export type CallApi = <Body = void>(method: string, path: string, body?: object) => Promise<Body>;

function createApiClient(apiUrl: string, token = ''): CallApi {
  return async <Body>(method: string, path: string, body?: object) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      const { error } = (await response.json()) as ErrorResponse;
      throw new Error(`${method} ${path} failed with ${error.code}: ${error.message}`);
    }
    return (response.headers.has('Content-Type') ? await response.json() : undefined) as Body;
  };
}

/** Signs in as a seeded user, and returns a function that calls the public API as that user. */
export async function signInSeedUser(apiUrl: string, email: string): Promise<CallApi> {
  const { token } = await createApiClient(apiUrl)<Session>('POST', '/auth/login', {
    email,
    password: SEED_PASSWORD,
  });
  return createApiClient(apiUrl, token);
}
