import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { differenceBy, uniqBy } from 'es-toolkit';
import type { Knex } from 'knex';
import {
  hasTowns,
  insertStates,
  insertTowns,
  insertZipCodes,
  type State,
  type Town,
  type ZipCode,
} from '../../repositories/towns';
import { splitWords } from '../../search/words';
import { acquireAdvisoryLock } from '../locks';

interface GeoNamesData {
  states: State[];
  towns: Town[];
  zipCodes: ZipCode[];
}

/** A worker imports the data packages, because a process cannot unload their 100 MB of modules. */
async function readGeoNamesData(): Promise<GeoNamesData> {
  const worker = new Worker(new URL('./geoNamesWorker.js', import.meta.url), { execArgv: [] });
  const [data] = (await once(worker, 'message')) as [GeoNamesData];
  return data;
}

/** Equal for the two packages' spellings, such as "St. Louis" and "Saint Louis". */
function getTownKey({ town, state }: Town): string {
  return splitWords(town).join('').replace('saint', 'st') + state;
}

/** Loads US towns and ZIP codes, unless an earlier or concurrent process has done so. */
export async function loadBundledAddresses(database: Knex): Promise<void> {
  await database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'bundled-addresses');
    if (await hasTowns(transaction)) {
      return;
    }
    const { states, towns, zipCodes } = await readGeoNamesData();
    const hamlets = differenceBy(uniqBy(zipCodes, getTownKey), towns, getTownKey);
    await insertStates(transaction, states);
    await insertZipCodes(transaction, zipCodes);
    await insertTowns(transaction, [
      ...towns.map((town) => ({ ...town, isApproximate: false })),
      ...hamlets.map((hamlet) => ({ ...hamlet, isApproximate: true })),
    ]);
  });
}
