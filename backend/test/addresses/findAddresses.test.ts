import { beforeAll, describe, expect, it } from 'vitest';
import { createAdminClient, importAddressLines } from '../support/places';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

let client;

beforeAll(async () => {
  ({ client } = await createAdminClient());
  await importAddressLines([
    'lat,lng,address,zip',
    '39.1,-106.1,5 County Rd 999,80440',
    '39.58,-106.1,12 West Assay Street,80443',
    '39.2248,-106.0021,1200 W Assay St,80440',
    '39.2268,-106.0021,1200 W Assay St,80440',
  ]);
});

describe('GET /places/search', () => {
  async function searchAddresses(query) {
    return (await client.get('/places/search').query(query).expect(200)).body.addresses;
  }

  it('returns the street line as the name and the full address', async () => {
    expect(await searchAddresses({ q: '12 w assay st, frisco, co 80443-1234' })).toEqual([
      {
        name: '12 West Assay Street',
        address: '12 West Assay Street, Frisco, CO 80443',
        lat: 39.58,
        lng: -106.1,
      },
    ]);
  });

  it.each([
    [{ q: 'assay stre' }, ['1200 W Assay St', '12 West Assay Street']],
    [{ q: 'assay', lat: 39.6, lng: -106.1 }, ['12 West Assay Street', '1200 W Assay St']],
    [{ q: '12 assay' }, ['12 West Assay Street']],
    [{ q: 'saint assay' }, []],
    [{ q: 'fairplay co' }, ['Fairplay, CO']],
    [{ q: 'fairplay colorado' }, ['Fairplay, CO']],
    [{ q: 'tucumcari new mex' }, ['Tucumcari, NM']],
    [{ q: 'cr 999' }, ['5 County Rd 999']],
    [{ q: 'ft collins' }, ['Fort Collins, CO']],
    [{ q: 'hartsel co' }, ['Hartsel, CO']],
    [{ q: '' }, []],
  ])('answers %j with %j', async (query, expectedNames) => {
    const addresses = await searchAddresses(query);

    expect(addresses.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('finds a ZIP code', async () => {
    expect(await searchAddresses({ q: '80440' })).toMatchObject([
      { name: 'Fairplay, CO', address: 'Fairplay, CO 80440' },
    ]);
  });
});

describe('GET /geocode/reverse', () => {
  async function getAddress(lat, lng) {
    return (await client.get('/geocode/reverse').query({ lat, lng }).expect(200)).body.address;
  }

  it('returns a street address that is 89 m away', async () => {
    expect(await getAddress(39.5808, -106.1)).toBe('12 West Assay Street, Frisco, CO 80443');
  });

  it('returns the town when the street address is 111 m away', async () => {
    expect(await getAddress(39.581, -106.1)).toBe('0.5 mi N of Frisco, CO');
  });

  it('returns the distance and direction from the nearest town', async () => {
    expect(await getAddress(39.2575, -106.0443)).toBe('3.2 mi NW of Fairplay, CO');
  });

  it("returns only the town's name at its center", async () => {
    expect(await getAddress(39.7392, -104.9847)).toBe('Denver, CO');
  });

  it('returns null more than 50 miles from a town', async () => {
    expect(await getAddress(30, -140)).toBeNull();
  });

  it('returns 400 without a longitude', async () => {
    const response = await client.get('/geocode/reverse').query({ lat: 39, lng: '' });

    expect(response.status).toBe(400);
  });
});
