import supertest from 'supertest';
import { getTestServer } from './testServer';

/** Returns an HTTP client for the test server, signed in if `session` is given. */
export function createClient(session?: { token: string }) {
  const client = supertest.agent(getTestServer().url);
  return session ? client.auth(session.token, { type: 'bearer' }) : client;
}
