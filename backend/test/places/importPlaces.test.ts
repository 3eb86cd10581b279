import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@liftline/domain';
import iconv from 'iconv-lite';
import { beforeEach, expect, it } from 'vitest';
import { createClient } from '../support/api';
import { createAdminClient, uploadPlaces } from '../support/places';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const HEADER = 'name,lat,lng\n';
const ROWS = 'Cañon Field,39.5,-106.25\nMiner’s Park,38.75,-105.5\n';
const CLEAN_FILE = HEADER + ROWS;
const EXPECTED_PLACES = [
  { name: 'Cañon Field', lat: 39.5, lng: -106.25 },
  { name: 'Miner’s Park', lat: 38.75, lng: -105.5 },
];

let client;

beforeEach(async () => {
  ({ client } = await createAdminClient());
});

async function listPlaces() {
  return (await client.get('/places')).body.items;
}

it.each([
  ['no irregularity', CLEAN_FILE],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
  [
    'Windows-1252 after many ASCII lines',
    iconv.encode(HEADER + '\n'.repeat(50_000) + ROWS, 'windows-1252'),
  ],
  ['UTF-16', iconv.encode(CLEAN_FILE, 'utf-16')],
  ['NUL padding', CLEAN_FILE.replace('Field', 'Field\0\0\0')],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['uppercase and padded headers', ` NAME , LATITUDE , LONGITUDE \n${ROWS}`],
  ['prefixed headers', `Site Name,Site Latitude,SiteLongitude\n${ROWS}`],
  ['a title', `Landing zones, Park County, by name\n\n${CLEAN_FILE}`],
  ['empty rows', `,,\n${CLEAN_FILE.replaceAll('\n', '\n\n,,\n')}`],
  [
    'minutes and seconds',
    `${HEADER}Cañon Field,N39 30.0,W106 15.0\nMiner’s Park,38°45'00"N,105°30'00"W`,
  ],
  ['one coordinates column', 'name,GPS\nCañon Field,"39.5, -106.25"\nMiner’s Park,38.75 -105.5'],
])('imports a file with %s', async (_description, file) => {
  await uploadPlaces(client, file).expect(200);

  expect(await listPlaces()).toMatchObject(EXPECTED_PLACES);
});

it('describes the columns and the first places', async () => {
  const response = await uploadPlaces(client, CLEAN_FILE);

  expect(response.body).toMatchObject({
    importedCount: 2,
    skippedRows: [],
    headers: ['name', 'lat', 'lng'],
    columns: { name: 'name', lat: 'lat', lng: 'lng', address: null },
    sampleRows: EXPECTED_PLACES,
  });
});

it('prefers latitude and longitude to X and Y', async () => {
  await uploadPlaces(client, 'X,Y,NAME,LATITUDE,LONGITUDE\n-11827695,4793547,Quarry,39.5,-106.25');

  expect(await listPlaces()).toMatchObject([{ lat: 39.5, lng: -106.25 }]);
});

it.each([
  ['1 Elm St,Lee,MA,1238', '1 Elm St, Lee, MA 01238'],
  ['"1 Elm St, Lee, MA 01238",Lee,MA,01238', '1 Elm St, Lee, MA 01238'],
  ['NOT AVAILABLE,Lee,US-MA,', 'Lee, MA'],
])('joins the address columns %s', async (cells, expectedAddress) => {
  await uploadPlaces(client, `name,lat,lng,address,city,state,zip\nQuarry,42.3,-73.2,${cells}`);

  expect(await listPlaces()).toMatchObject([{ address: expectedAddress }]);
});

it('joins the notes and hazards columns', async () => {
  await uploadPlaces(client, 'name,lat,lng,Notes,Hazards\nQuarry,39.5,-106.25,Gravel,Wires');

  expect(await listPlaces()).toMatchObject([{ notes: 'Gravel\nWires' }]);
});

it.each([
  ['Quarry,39.5,-106.25,CLOSED', 'closed'],
  ['Quarry [CLOSED],39.5,-106.25,', 'closed'],
  ['Quarry,,-106.25,', 'coordinates are missing'],
  ['Quarry,99.5,-106.25,', '90 degrees'],
  ['Quarry,39.5,106.25,', 'no direction'],
  [',39.5,-106.25,', 'name is missing'],
  [`${'Q'.repeat(201)},39.5,-106.25,`, 'at most 200 characters in the name'],
  ['Ca\uFFFDon,39.5,-106.25,', 'unreadable character'],
  ['Quarry,39,5,-106,25', 'more columns than the header'],
])('skips invalid row %# and names the cause', async (row, expectedCause) => {
  const response = await uploadPlaces(client, `name,lat,lng,status\n${row}`);

  expect(response.body).toMatchObject({
    importedCount: 0,
    skippedRows: [{ lineNumber: 2, reason: expect.stringContaining(expectedCause) }],
  });
});

it('counts titles, empty lines and line breaks in cells in a line number', async () => {
  const lines = ['Zones', 'name,lat,lng', '', '"North', 'Field",39.5,-106.25', ',,', 'Quarry,,'];

  const response = await uploadPlaces(client, lines.join('\r\n'));

  expect(response.body.skippedRows).toMatchObject([{ lineNumber: 7 }]);
});

it('skips a row that repeats an earlier row', async () => {
  const response = await uploadPlaces(client, `${CLEAN_FILE}CAÑON FIELD,39.5,-106.25`);

  expect(response.body.skippedRows).toEqual([{ lineNumber: 4, reason: 'Same place as line 2.' }]);
});

it('imports a saved name at another position', async () => {
  await uploadPlaces(client, CLEAN_FILE);

  const response = await uploadPlaces(client, `${HEADER}Cañon Field,39.501,-106.25`);

  expect(response.body.importedCount).toBe(1);
});

it('reports every row of a second import as already saved', async () => {
  await uploadPlaces(client, CLEAN_FILE);

  const response = await uploadPlaces(client, CLEAN_FILE);

  expect(response.body).toMatchObject({
    importedCount: 0,
    skippedRows: [2, 3].map((lineNumber) => ({
      lineNumber,
      reason: 'This place is already saved.',
    })),
  });
});

it('stores each place once when two imports run concurrently', async () => {
  await Promise.all([uploadPlaces(client, CLEAN_FILE), uploadPlaces(client, CLEAN_FILE)]);

  expect(await listPlaces()).toHaveLength(2);
});

it('stores nothing in a dry run', async () => {
  await uploadPlaces(client, CLEAN_FILE, { dryRun: true }).expect(200);

  expect(await listPlaces()).toEqual([]);
});

it('returns the same result for a dry run and the import', async () => {
  await uploadPlaces(client, CLEAN_FILE);
  const file = `${CLEAN_FILE}Quarry,39.1,-106.1\nQuarry,39.1,-106.1\nDam,,`;
  const preview = await uploadPlaces(client, file, { dryRun: true }).expect(200);

  const response = await uploadPlaces(client, file);

  expect(response.body).toEqual(preview.body);
});

it('returns the headers when columns are not recognized', async () => {
  const response = await uploadPlaces(client, `Our zones\nSpot,Up,Across\n${ROWS}`).expect(400);

  expect(response.body.error).toMatchObject({
    fields: {
      nameColumn: 'No name column was recognized.',
      latColumn: 'No latitude column was recognized.',
      lngColumn: 'No longitude column was recognized.',
    },
    headers: ['Spot', 'Up', 'Across'],
  });
});

it('rejects two columns that could both be the latitude', async () => {
  const response = await uploadPlaces(client, 'name,Pad Lat,Gate Lat,lng\nQuarry,39.5,39.6,-106.2');

  expect(response.body.error.fields).toEqual({
    latColumn: 'More than one column could be the latitude: Pad Lat, Gate Lat.',
  });
});

it('reads the chosen columns', async () => {
  const query = { nameColumn: 'Spot', latColumn: 'Up', lngColumn: 'across' };

  await uploadPlaces(client, `Spot,Up,Across\n${ROWS}`, query);

  expect(await listPlaces()).toMatchObject(EXPECTED_PLACES);
});

it.each([
  ['no text', '\n\n', 400, 'is empty'],
  ['only a header', HEADER, 400, 'no rows'],
  ['no header', ROWS, 400, 'no header row'],
  ['workbook content', Buffer.from('PK\x03\x04\x14\0\0\0\x08\0'), 400, 'isn’t a CSV file'],
  [
    'an unclosed quotation mark',
    `${CLEAN_FILE}"Quarry,39.1,-106.1\n${ROWS}`,
    400,
    'Line 4 opens a quotation mark',
  ],
  [
    'a quotation mark that a later row closes',
    `${HEADER}"Quarry,39.1,-106.1\n"Dam",39.2,-106.2`,
    400,
    'Line 2 opens a quotation mark',
  ],
  [
    'too many rows',
    HEADER + 'Quarry,39.1,-106.1\n'.repeat(MAX_IMPORT_ROWS + 1),
    413,
    'more than 50,000 rows',
  ],
  ['too many cells in a row', CLEAN_FILE + ','.repeat(200_000), 400, 'Line 4 is too long'],
  ['too many bytes', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, 'larger than 20 MB'],
])('rejects a whole file with %s', async (_description, file, expectedStatus, expectedCause) => {
  const response = await uploadPlaces(client, file).expect(expectedStatus);

  expect(response.body.error.fields.file).toContain(expectedCause);
  expect(await listPlaces()).toEqual([]);
});

it('checks the token before the size of the body', async () => {
  const response = await uploadPlaces(createClient(), CLEAN_FILE).set(
    'Content-Length',
    String(MAX_IMPORT_BYTES + 1),
  );

  expect(response.status).toBe(401);
});
