import { MAX_IMPORT_BYTES } from '@liftline/domain';
import { identity } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { routers } from '../../src/routes';
import { sendRowRequest } from '../support/access/accessRow';
import { createStaffedAgency, postLogin, putPassword } from '../support/accounts';
import { createClient } from '../support/api';
import { listMutations } from '../support/faults/mutations';
import { getRowTitle, prepareValidRequest, ROUTE_ROWS } from '../support/faults/validRequests';
import { createAdminClient, uploadPlaces } from '../support/places';
import { TEST_PASSWORD } from '../support/records';
import { setUpTestServer } from '../support/testServer';

// 429 is absent, because a rate limit would hide the response to the malformed part.
const REFUSAL_STATUSES = [400, 401, 404, 413];
// Only its hash is stored, so a new password may hold any character.
const VALID_MUTATION_PATTERN = /^body: (password|newPassword): (NUL|lone surrogate)$/;

// The server runs in this process, so Vitest fails the run on an uncaught exception in it.
setUpTestServer();

it('has a valid request for every route', () => {
  const routes = routers
    .flatMap((router) => router.stack)
    .flatMap(({ route }) =>
      route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`),
    );

  expect(new Set(ROUTE_ROWS.map(({ route }) => route))).toEqual(new Set(routes));
});

describe('refuses each malformed variant of a valid request with a 4xx error', () => {
  it.each(ROUTE_ROWS.map((row) => [getRowTitle(row), row]))('%s', async (_title, row) => {
    const { session, parts } = await prepareValidRequest(row);
    const mutations = listMutations(row.route, parts).filter(
      ([title]) => !VALID_MUTATION_PATTERN.test(title),
    );
    const unexpectedResults = [];

    for (const [title, { headers = {}, ...replacedParts }] of mutations) {
      const request = sendRowRequest(row, { ...parts, ...replacedParts }, session).set(headers);
      const { status, body } = await (replacedParts.body ? request.serialize(identity) : request);
      if (!REFUSAL_STATUSES.includes(status) || !body.error?.code) {
        unexpectedResults.push(`${title} returned ${status}`);
      }
    }

    expect(unexpectedResults).toEqual([]);
    // The unchanged request succeeds, so each refusal was due to its mutation.
    expect((await sendRowRequest(row, parts, session)).status).toBe(row.successStatus);
  });
});

it('refuses a CSV body above MAX_IMPORT_BYTES with 413', async () => {
  const { client } = await createAdminClient();

  const response = await uploadPlaces(client, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));

  expect(response.status).toBe(413);
});

it('signs in with a password that holds NUL and a lone surrogate', async () => {
  const { dispatcher } = await createStaffedAgency();
  const password = 'password \0 \ud800';
  await putPassword(dispatcher, TEST_PASSWORD, password).expect(204);

  const response = await postLogin(dispatcher.user.email, password);

  expect(response.status).toBe(200);
});

it.each([
  ['three segments of text', 'a.b.c'],
  ['a payload that is not JSON', 'eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.ew.c2ln'],
  ['8,000 characters', 'a'.repeat(8000)],
])('refuses a bearer token with %s with 401', async (_title, token) => {
  const response = await createClient({ token }).get('/incidents');

  expect(response.status).toBe(401);
});
