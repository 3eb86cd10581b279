import { describe, expect, it } from 'vitest';
import { routers } from '../../src/routes';
import { getExpectedStatus, sendRowRequest } from '../support/access/accessRow';
import { ACCOUNT_ROWS } from '../support/access/accountRows';
import { AIRCRAFT_ROWS } from '../support/access/aircraftRows';
import { ALL_CALLERS, createCallers } from '../support/access/callers';
import { INCIDENT_ROWS } from '../support/access/incidentRows';
import { MESSAGE_ROWS } from '../support/access/messageRows';
import { PLACE_ROWS } from '../support/access/placeRows';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const ROWS = [...ACCOUNT_ROWS, ...INCIDENT_ROWS, ...MESSAGE_ROWS, ...AIRCRAFT_ROWS, ...PLACE_ROWS];
const TITLED_ROWS = ROWS.map((row) => [
  row.variant ? `${row.route} (${row.variant})` : row.route,
  row,
]);

async function mapCallers(getValue) {
  const entries = ALL_CALLERS.map(async (name) => [name, await getValue(name)]);
  return Object.fromEntries(await Promise.all(entries));
}

it('has a row for every route', () => {
  const routes = routers
    .flatMap((router) => router.stack)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );

  expect(new Set(ROWS.map(({ route }) => route))).toEqual(new Set(routes));
});

describe('answers each caller with the expected status', () => {
  it.each(TITLED_ROWS)('%s', async (_title, row) => {
    const { parties, sessions } = await createCallers();

    const statuses = await mapCallers(async (name) => {
      const requestParts = await row.prepareRequest?.(
        parties,
        sessions[name] ?? parties.dispatcher,
      );
      return (await sendRowRequest(row, requestParts, sessions[name])).status;
    });

    expect(statuses).toEqual(await mapCallers((name) => getExpectedStatus(row, name)));
  });
});

describe('lists a record only for the callers who may read it', () => {
  it.each(TITLED_ROWS.filter(([, row]) => row.listedFor))('%s', async (_title, row) => {
    const { parties, sessions } = await createCallers();
    const requestParts = await row.prepareRequest(parties);

    const isListed = await mapCallers(async (name) => {
      const response = await sendRowRequest(row, requestParts, sessions[name]);
      return response.text.includes(requestParts.id);
    });

    expect(isListed).toEqual(await mapCallers((name) => row.listedFor.includes(name)));
  });
});
