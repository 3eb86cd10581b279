import { expect, it } from 'vitest';
import { createClient } from '../support/api';
import { uploadPlaces } from '../support/places';
import { createLinkedOrganizations, createTestPlace, createTestUser } from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const DENVER = { lat: 39.74, lng: -104.99 };
const HOSPITAL_FILE = `name,lat,lng,address
ST. ANTHONY'S COASTAL,27.8,-82.6,
SAINT ANTHONY FOOTHILLS,39.7,-105.1,
ST ANTHONY PEAKS,39.6,-106.1,`;

async function searchNames(session, group, query) {
  const response = await createClient(session).get('/places/search').query(query).expect(200);
  return response.body[group].map(({ name }) => name);
}

async function importCompanyHospitals(company) {
  const client = createClient(await createTestUser(company, 'admin'));
  await uploadPlaces(client, HOSPITAL_FILE, { kind: 'hospital' }).expect(200);
}

it("lists a linked company's hospitals, nearest first", async () => {
  const { company, dispatcher } = await createLinkedOrganizations();
  await importCompanyHospitals(company);

  const names = await searchNames(dispatcher, 'hospitals', { q: 'st anthony', ...DENVER });

  expect(names).toEqual(['SAINT ANTHONY FOOTHILLS', 'ST ANTHONY PEAKS', "ST. ANTHONY'S COASTAL"]);
});

it("omits an unlinked company's hospitals", async () => {
  await importCompanyHospitals((await createLinkedOrganizations()).company);
  const { dispatcher } = await createLinkedOrganizations();

  expect(await searchNames(dispatcher, 'hospitals', { q: 'st anthony', ...DENVER })).toEqual([]);
});

it("omits an agency's places for its transport company", async () => {
  const { agency, specialist } = await createLinkedOrganizations();
  await createTestPlace(agency);

  expect(await searchNames(specialist, 'landingZones', {})).toEqual([]);
});

it("lists the places nearest to the organization's base for an empty query", async () => {
  const { agency, company, dispatcher } = await createLinkedOrganizations();
  await createTestPlace(agency, { name: 'City LZ', ...DENVER });
  await createTestPlace(company, { name: 'Station LZ', lat: agency.baseLat, lng: agency.baseLng });

  expect(await searchNames(dispatcher, 'landingZones', {})).toEqual(['Station LZ', 'City LZ']);
});

it('ranks by distance on the ground, not in degrees', async () => {
  const { agency, dispatcher } = await createLinkedOrganizations();
  await createTestPlace(agency, { name: 'North LZ', lat: 61.1, lng: -150 });
  await createTestPlace(agency, { name: 'East LZ', lat: 61, lng: -149.85 });

  const names = await searchNames(dispatcher, 'landingZones', { q: 'lz', lat: 61, lng: -150 });

  expect(names).toEqual(['East LZ', 'North LZ']);
});

it.each([
  ['fairg', 'Fairgrounds LZ'],
  ['lz fair', 'Fairgrounds LZ'],
  ['main st', 'Main Street Park'],
  ['saint marys', 'St. Mary’s Field'],
  ['canon', 'Cañon Field'],
  ['lz4', 'LZ-4'],
  ['fairgronds', 'Fairgrounds LZ'],
  ['fiargrounds', 'Fairgrounds LZ'],
  ['dairgrounds', 'Fairgrounds LZ'],
  ['faiirgro', 'Fairgrounds LZ'],
  ['fair grounds', 'Fairgrounds LZ'],
  ['highschool', 'High School'],
  ['vial pass', 'Vail Pass'],
])('matches "%s" to %s', async (q, name) => {
  const { agency, dispatcher } = await createLinkedOrganizations();
  await createTestPlace(agency, { name });

  expect(await searchNames(dispatcher, 'landingZones', { q })).toEqual([name]);
});

it.each(['quarry', 'station 13', '%', "' | !x:* & (", '\\', '𠮷'.repeat(30)])(
  'does not match "%s" to Station 12',
  async (q) => {
    const { agency, dispatcher } = await createLinkedOrganizations();
    await createTestPlace(agency, { name: 'Station 12' });

    expect(await searchNames(dispatcher, 'landingZones', { q })).toEqual([]);
  },
);

it('ranks name matches, then address matches, then typo matches', async () => {
  const { agency, dispatcher } = await createLinkedOrganizations();
  await createTestPlace(agency, { name: 'Miller Field', ...DENVER });
  await createTestPlace(agency, { name: 'Quarry', address: '1 Milner Rd', lat: 39.8, lng: -105 });
  await createTestPlace(agency, { name: 'Milner Field', lat: 40.5, lng: -107 });

  const names = await searchNames(dispatcher, 'landingZones', { q: 'milner', ...DENVER });

  expect(names).toEqual(['Milner Field', 'Quarry', 'Miller Field']);
});
