import { MAX_NAME_LENGTH } from '@liftline/domain';
import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { StreetAddress } from '../../repositories/addresses';
import { selectZipCodes } from '../../repositories/towns';
import type { AddressRecord } from './addressRows';
import { formatAddress } from './addressText';
import { findNearbyTowns } from './reverseGeocode';

/** Fills in a missing town or state from the ZIP code, or else from the nearest town. */
export async function completeAddresses(
  database: Knex,
  records: AddressRecord[],
): Promise<StreetAddress[]> {
  const incompleteRecords = records.filter(({ town, state }) => town === '' || state === '');
  const zipCodes = await selectZipCodes(database, uniq(incompleteRecords.map(({ zip }) => zip)));
  const townsByZip = new Map(zipCodes.map((zipCode) => [zipCode.zip, zipCode]));

  const recordsWithoutZip = incompleteRecords.filter(({ zip }) => !townsByZip.has(zip));
  const nearbyTowns = await findNearbyTowns(database, recordsWithoutZip);
  const townsByRecord = new Map(
    recordsWithoutZip.map((record, index) => [record, nearbyTowns[index]]),
  );

  return records.map((record) => {
    const { streetLine, town, state, zip, lat, lng } = record;
    const knownTown = townsByZip.get(zip) ?? townsByRecord.get(record);
    const address = formatAddress({
      streetLine,
      town: town || knownTown?.town,
      state: state || knownTown?.state,
      zip,
    });
    return {
      streetLine,
      address: address.length > MAX_NAME_LENGTH ? formatAddress(record) : address,
      lat,
      lng,
    };
  });
}
