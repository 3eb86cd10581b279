import type { SkippedRow } from '@liftline/domain';
import type { Knex } from 'knex';
import type { ByteSource } from '../../csv/byteSource';
import type { ChosenHeaders } from '../../csv/columns';
import { openTable } from '../../csv/openTable';
import { analyzeTable } from '../../db/bulkInsert';
import { acquireAdvisoryLock } from '../../db/locks';
import { insertAddresses } from '../../repositories/addresses';
import {
  ADDRESS_COLUMN_PATTERNS,
  createAddressRowParser,
  type AddressField,
  type AddressRecord,
} from './addressRows';
import { completeAddresses } from './completeAddresses';

const BATCH_SIZE = 1000;

export interface AddressImportCounts {
  importedCount: number;
  /** Rows that repeat an earlier row or a stored address. */
  duplicateCount: number;
  invalidCount: number;
}

interface AddressImportOptions {
  chosenHeaders?: ChosenHeaders<AddressField>;
  onInvalidRow?: (row: SkippedRow) => void;
  onProgress?: (counts: AddressImportCounts) => void;
}

/** Streams a file of street addresses into the database, in one transaction. */
export async function importAddresses(
  database: Knex,
  source: ByteSource,
  { chosenHeaders = {}, onInvalidRow, onProgress }: AddressImportOptions = {},
): Promise<AddressImportCounts> {
  const { headers, parseRows } = await openTable(source, ADDRESS_COLUMN_PATTERNS);
  const parseRow = createAddressRowParser(headers, chosenHeaders);
  const counts = { importedCount: 0, duplicateCount: 0, invalidCount: 0 };

  async function storeBatch(transaction: Knex.Transaction, records: AddressRecord[]) {
    const addresses = await completeAddresses(transaction, records);
    const insertedCount = await insertAddresses(transaction, addresses);
    counts.importedCount += insertedCount;
    counts.duplicateCount += records.length - insertedCount;
  }

  await database.transaction(async (transaction) => {
    // Concurrent imports of overlapping files would deadlock on the unique index.
    await acquireAdvisoryLock(transaction, 'address-import');
    let batch: AddressRecord[] = [];
    for await (const row of parseRows(parseRow)) {
      if ('reason' in row) {
        counts.invalidCount += 1;
        onInvalidRow?.(row);
      } else {
        batch.push(row.record);
      }
      if (batch.length === BATCH_SIZE) {
        await storeBatch(transaction, batch);
        batch = [];
        onProgress?.(counts);
      }
    }
    await storeBatch(transaction, batch);
    await analyzeTable(transaction, 'addresses');
  });
  return counts;
}
