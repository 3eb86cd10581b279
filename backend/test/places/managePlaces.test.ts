import { expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createAdminClient } from '../support/places';
import {
  createLinkedCompany,
  createLinkedOrganizations,
  createTestPlace,
} from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const PLACE_INPUT = { kind: 'landing_zone', name: 'Quarry LZ', lat: 39.3, lng: -106.1 };

async function listPlaceNames(client, query = {}) {
  const response = await client.get('/places').query(query).expect(200);
  return response.body.items.map(({ name }) => name);
}

it('creates a place with an empty address and empty notes by default', async () => {
  const { client, organization } = await createAdminClient();

  const response = await client.post('/places').send(PLACE_INPUT);

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    ...PLACE_INPUT,
    id: expect.any(String),
    orgId: organization.id,
    address: '',
    notes: '',
  });
});

it('returns a message for each invalid field', async () => {
  const { client } = await createAdminClient();

  const response = await client.post('/places').send({ ...PLACE_INPUT, name: ' ', lat: 91 });

  expect(response.body.error.fields).toEqual({
    name: 'Enter a name',
    lat: 'Enter a latitude between -90 and 90',
  });
});

it('keeps the fields that an update omits', async () => {
  const { client, organization } = await createAdminClient();
  const place = await createTestPlace(organization, { notes: 'Wires to the east' });

  const response = await client.patch(`/places/${place.id}`).send({ name: 'Quarry LZ' });

  expect(response.body).toEqual({ ...place, name: 'Quarry LZ' });
});

it('finds a renamed place by its new name', async () => {
  const { client, organization } = await createAdminClient();
  const place = await createTestPlace(organization);

  await client.patch(`/places/${place.id}`).send({ name: 'Quarry LZ' });

  expect(await listPlaceNames(client, { q: 'quar' })).toEqual(['Quarry LZ']);
});

it('removes a place', async () => {
  const { client, organization } = await createAdminClient();
  const place = await createTestPlace(organization);

  await client.delete(`/places/${place.id}`).expect(204);

  expect(await listPlaceNames(client)).toEqual([]);
});

it.each(['patch', 'delete'])("returns 404 for %s on a linked company's place", async (method) => {
  const { client, organization } = await createAdminClient();
  const { company } = await createLinkedCompany(organization);
  const place = await createTestPlace(company);

  const response = await client[method](`/places/${place.id}`).send({ name: 'Renamed' });

  expect(response.status).toBe(404);
});

it.each([
  ['get', '/places'],
  ['get', '/places/counts'],
  ['post', '/places'],
  ['post', '/places/import'],
  ['patch', '/places/1'],
  ['delete', '/places/1'],
])('returns 403 to a dispatcher for %s %s', async (method, path) => {
  const { dispatcher } = await createLinkedOrganizations();

  const response = await createClient(dispatcher)[method](path);

  expect(response.status).toBe(403);
});

it('pages by name, whatever its case', async () => {
  const { client, organization } = await createAdminClient();
  for (const name of ['Cabin', 'airstrip', 'Ballfield']) {
    await createTestPlace(organization, { name });
  }
  const { nextCursor } = (await client.get('/places').query({ limit: 1 })).body;

  const names = await listPlaceNames(client, { cursor: nextCursor });

  expect(names).toEqual(['Ballfield', 'Cabin']);
});

it.each([
  [{ kind: 'hospital' }, ['Valley Hospital']],
  [{ q: 'fair' }, ['Fairgrounds LZ']],
  [{ q: 'alma' }, ['Valley Hospital']],
  [{ q: '%' }, []],
])('filters the list by %j', async (query, expectedNames) => {
  const { client, organization } = await createAdminClient();
  await createTestPlace(organization);
  await createTestPlace(organization, {
    kind: 'hospital',
    name: 'Valley Hospital',
    address: 'Alma, CO',
  });

  expect(await listPlaceNames(client, query)).toEqual(expectedNames);
});

it("counts the organization's own places by kind", async () => {
  const { client, organization } = await createAdminClient();
  const { company } = await createLinkedCompany(organization);
  await createTestPlace(organization);
  await createTestPlace(company, { kind: 'hospital' });

  const response = await client.get('/places/counts');

  expect(response.body).toEqual({ landing_zone: 1, hospital: 0 });
});

it('returns DUPLICATE_RECORD when the same place is added twice', async () => {
  const { client } = await createAdminClient();
  await client.post('/places').send(PLACE_INPUT);

  const response = await client.post('/places').send(PLACE_INPUT);

  expect(response.body.error.code).toBe('DUPLICATE_RECORD');
});
