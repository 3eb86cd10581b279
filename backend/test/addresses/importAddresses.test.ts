import { beforeEach, expect, it, vi } from 'vitest';
import { capitalizeWords } from '../../src/services/addresses/addressText';
import { importAddressLines } from '../support/places';
import { getTestServer, setUpTestServer } from '../support/testServer';

setUpTestServer();

beforeEach(async () => {
  await getTestServer().database('addresses').delete();
});

const HEADER = 'lat,lng,address';

function listAddresses() {
  return getTestServer().database('addresses').pluck('address');
}

function generateRows(rowCount) {
  return Array.from({ length: rowCount }, (_value, index) => `39.22,-106,${index + 1} Assay St`);
}

it.each([
  [
    'OpenAddresses',
    'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE',
    '-106,39.22,12,NORTH ASSAY ROAD,4,FAIRPLAY,Park,,80440',
  ],
  [
    'National Address Database',
    'Add_Number,AddNo_Full,St_PreDir,St_Name,St_PosTyp,StNam_Full,Post_City,State,Zip_Code,Longitude,Latitude',
    '12,12,North,ASSAY,Road,North ASSAY Road,Not stated,CO,80440,-106,39.22',
  ],
  [
    'divided street',
    'Add_Number,StN_PreDir,StreetName,StN_PosTyp,Zip_Code,Longitude,Latitude',
    '12,North,Assay,Road,80440,-106,39.22',
  ],
  ['one-line', HEADER, '39.22,-106,"12 North Assay Road, Fairplay, CO 80440-1234"'],
  ['lowercase one-line', HEADER, '39.22,-106,"12 north assay road,,co,80440"'],
])('reads the %s layout', async (_layout, header, row) => {
  await importAddressLines([header, row]);

  expect(await listAddresses()).toEqual(['12 North Assay Road, Fairplay, CO 80440']);
});

it.each(['12,900;80,440', '12 900;80 440', '12900.0;80440.0'])(
  'removes the number format from %s',
  async (cells) => {
    await importAddressLines(['lat;lng;street;number;zip', `39.22;-106;Assay St;${cells}`]);

    expect(await listAddresses()).toEqual(['12900 Assay St, Fairplay, CO 80440']);
  },
);

it('removes periods from a state code', async () => {
  await importAddressLines([`${HEADER},state`, '39.22,-106,12 Assay St,Co.']);

  expect(await listAddresses()).toEqual(['12 Assay St, Fairplay, CO']);
});

it('takes the nearest town when the row has no town and no ZIP code', async () => {
  await importAddressLines([HEADER, '39.22,-106,12 Assay Ct', '39.575,-106.1,3 Sluice Ln']);

  expect(await listAddresses()).toEqual(['12 Assay Ct, Fairplay, CO', '3 Sluice Ln, Frisco, CO']);
});

it('reads the chosen columns', async () => {
  const chosenHeaders = { lat: 'Up', lng: 'Across', address: 'Situs' };

  await importAddressLines(['Up,Across,Situs', '39.22,-106,12 Assay St'], { chosenHeaders });

  expect(await listAddresses()).toEqual(['12 Assay St, Fairplay, CO']);
});

it('names the option for a column that is not recognized', async () => {
  const result = importAddressLines(['lat,lng,Situs', '39.22,-106,12 Assay St']);

  await expect(result).rejects.toMatchObject({
    fields: { address: expect.stringContaining('--column address=<header>') },
  });
});

it('stores every row of a file that spans several batches', async () => {
  const counts = await importAddressLines([HEADER, ...generateRows(2001)]);

  expect(counts.importedCount).toBe(2001);
});

it('adds nothing in a second import', async () => {
  const lines = [HEADER, ...generateRows(3)];
  await importAddressLines(lines);

  const counts = await importAddressLines(lines);

  expect(counts).toEqual({ importedCount: 0, duplicateCount: 3, invalidCount: 0 });
});

it.each([
  [',-106,12 Assay St', 'The coordinates are missing.'],
  ['39.22,-106,', 'The street is missing.'],
  [`39.22,-106,${'a'.repeat(201)}`, 'The address is longer than 200 characters.'],
])('reports invalid row %# with its line', async (row, reason) => {
  const onInvalidRow = vi.fn();

  await importAddressLines([HEADER, ...generateRows(1), row], { onInvalidRow });

  expect(onInvalidRow).toHaveBeenCalledExactlyOnceWith({ lineNumber: 3, reason });
});

it('adds no town that would take an address beyond 200 characters', async () => {
  await importAddressLines([HEADER, `39.22,-106,${'a'.repeat(200)}`]);

  expect((await listAddresses())[0]).toHaveLength(200);
});

it('stores nothing when the file is malformed after the first batch', async () => {
  const result = importAddressLines([HEADER, ...generateRows(1500), '39.22,-106,"12 Assay St']);

  await expect(result).rejects.toMatchObject({
    fields: { file: expect.stringContaining('Line 1502') },
  });
  expect(await listAddresses()).toEqual([]);
});

it.each([
  ['51 mcgill lane nw', '51 McGill Lane NW'],
  ['12B WEST 16TH AVENUE', '12B West 16th Avenue'],
  ['900 us hwy 285', '900 US Hwy 285'],
  ["4 O'NEIL'S WAY", "4 O'Neil's Way"],
  ['7 DeWitt CAÑON Road', '7 DeWitt Cañon Road'],
])('capitalizes %s', (text, expectedText) => {
  expect(capitalizeWords(text)).toBe(expectedText);
});
