import {
  MAX_IMPORT_ROWS,
  type PlaceImportQuery,
  type PlaceImportResult,
  type PlaceInput,
  type SkippedRow,
} from '@liftline/domain';
import { chunk, limitAsync } from 'es-toolkit';
import type { Knex } from 'knex';
import { createBufferSource } from '../../csv/byteSource';
import { getCell } from '../../csv/columns';
import { openTable, type ParsedRow } from '../../csv/openTable';
import { analyzeTable } from '../../db/bulkInsert';
import { ApiError } from '../../errors';
import { waitForIdleEventLoop } from '../../lifecycle/waitForIdleEventLoop';
import { insertPlaces, selectSavedIndexes } from '../../repositories/places';
import type { UserContext } from '../context';
import { runPlacesTransaction } from './managePlaces';
import { createPlaceRowParser, PLACE_COLUMN_PATTERNS, resolvePlaceColumns } from './placeRows';

type PlaceRow = ParsedRow<PlaceInput>;

// Preparing a batch blocks the event loop for a few milliseconds.
const BATCH_SIZE = 200;
const SAMPLE_ROW_COUNT = 3;
// An import holds its parsed rows in memory, and a pooled connection that dispatch calls need.
const MAX_CONCURRENT_IMPORT_COUNT = 2;

function createRowLimitError(): ApiError {
  return new ApiError('PAYLOAD_TOO_LARGE', `The file exceeds ${MAX_IMPORT_ROWS} rows`, {
    file: `The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it into smaller files.`,
  });
}

async function collectDistinctRows(parsedRows: AsyncIterable<PlaceRow | SkippedRow>) {
  const rowsByKey = new Map<string, PlaceRow>();
  const rejectedRows: SkippedRow[] = [];
  for await (const row of parsedRows) {
    if (rowsByKey.size + rejectedRows.length === MAX_IMPORT_ROWS) {
      throw createRowLimitError();
    }
    if ('reason' in row) {
      rejectedRows.push(row);
      continue;
    }
    const { name, lat, lng } = row.record;
    const key = `${lat.toFixed(4)} ${lng.toFixed(4)} ${name.toLowerCase()}`;
    const earlierRow = rowsByKey.get(key);
    if (earlierRow) {
      rejectedRows.push({
        lineNumber: row.lineNumber,
        reason: `Same place as line ${earlierRow.lineNumber}.`,
      });
    } else {
      rowsByKey.set(key, row);
    }
  }
  return { distinctRows: [...rowsByKey.values()], rejectedRows };
}

async function separateSavedRows(database: Knex, orgId: string, rows: PlaceRow[]) {
  const newPlaces: PlaceInput[] = [];
  const savedRows: SkippedRow[] = [];
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await waitForIdleEventLoop();
    const places = batch.map(({ record }) => record);
    const savedIndexes = new Set(await selectSavedIndexes(database, orgId, places));
    for (const [index, { lineNumber, record }] of batch.entries()) {
      if (savedIndexes.has(index)) {
        savedRows.push({ lineNumber, reason: 'This place is already saved.' });
      } else {
        newPlaces.push(record);
      }
    }
  }
  return { newPlaces, savedRows };
}

function storeNewPlaces(context: UserContext, rows: PlaceRow[]) {
  const { orgId } = context.actor;
  return runPlacesTransaction(context, async (transaction) => {
    const separatedRows = await separateSavedRows(transaction, orgId, rows);
    for (const batch of chunk(separatedRows.newPlaces, BATCH_SIZE)) {
      await waitForIdleEventLoop();
      await insertPlaces(transaction, orgId, batch);
    }
    await analyzeTable(transaction, 'places');
    return separatedRows;
  });
}

async function importFile(
  context: UserContext,
  query: PlaceImportQuery,
  file: Buffer,
): Promise<PlaceImportResult> {
  const { headers, parseRows } = await openTable(createBufferSource(file), PLACE_COLUMN_PATTERNS);
  const columns = resolvePlaceColumns(headers, query);
  const { distinctRows, rejectedRows } = await collectDistinctRows(
    parseRows(createPlaceRowParser(headers, columns, query.kind)),
  );
  const { newPlaces, savedRows } = query.dryRun
    ? await separateSavedRows(context.database, context.actor.orgId, distinctRows)
    : await storeNewPlaces(context, distinctRows);

  return {
    importedCount: newPlaces.length,
    skippedRows: [...rejectedRows, ...savedRows].sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
    headers: headers.filter(Boolean),
    columns: {
      name: getCell(headers, columns.name),
      lat: getCell(headers, columns.lat),
      lng: getCell(headers, columns.lng),
      address: getCell(headers, columns.address) || null,
    },
    sampleRows: newPlaces.slice(0, SAMPLE_ROW_COUNT),
  };
}

export const importPlaces = limitAsync(importFile, MAX_CONCURRENT_IMPORT_COUNT);
