import { setImmediate } from 'node:timers/promises';
import type { SkippedRow } from '@liftline/domain';
import { parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { detectEncoding, type ByteSource } from './byteSource';
import { normalizeHeader, type ColumnPatterns } from './columns';
import { createFileError } from './fileError';
import { PARSER_OPTIONS, readRows, type CsvRow } from './readRows';

/** Returns a row's record, or the reason to skip the row. */
export type RowParser<Item> = (cells: string[]) => { record: Item } | { reason: string };

export interface ParsedRow<Item> {
  lineNumber: number;
  record: Item;
}

export interface CsvTable {
  headers: string[];
  parseRows: <Item>(parseRow: RowParser<Item>) => AsyncGenerator<ParsedRow<Item> | SkippedRow>;
}

interface HeaderCandidate {
  delimiter: string;
  /** Counts only rows that have text. */
  rowIndex: number;
  headers: string[];
  score: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_SIZE = 16_384;
const MAX_TITLE_ROWS = 25;
// Workbooks and archives have a NUL byte in their signature. The others are PDF, XML, HTML and JSON.
const OTHER_FORMAT_PATTERN = /^[^]{0,10}\0|^[\s[]*(%PDF|<\?xml|<!doctype|<html|\{)/i;

async function readSample(source: ByteSource, encoding: string): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of source()) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length >= SAMPLE_SIZE) {
      break;
    }
  }
  return iconv.decode(bytes.subarray(0, SAMPLE_SIZE), encoding);
}

/**
 * A row that names several known columns outranks any other. Without one, the header is the first
 * row with three labels, which a title does not have.
 */
function scoreHeaderRow(cells: string[], patterns: RegExp[]): number {
  // A cell with decimal degrees makes the row data.
  if (cells.some((cell) => /^-?\d+[.,]\d+$/.test(cell))) {
    return 0;
  }
  const labels = cells.filter((cell) => /\p{L}/u.test(cell)).map(normalizeHeader);
  const knownCount = labels.filter((label) =>
    patterns.some((pattern) => pattern.test(label)),
  ).length;
  return Math.min(labels.length, 3) + (knownCount > 1 ? knownCount : 0);
}

async function findHeaderRow(
  sample: string,
  patterns: RegExp[],
): Promise<HeaderCandidate | undefined> {
  const candidates: HeaderCandidate[] = [];
  for (const delimiter of DELIMITERS) {
    // The sample can end inside a quoted cell.
    const rows = parse(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_TITLE_ROWS + 1,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
    });
    for (const [rowIndex, cells] of rows.entries()) {
      const headers = cells.map((cell) => cell.replace(/\s+/g, ' ').trim());
      candidates.push({ delimiter, rowIndex, headers, score: scoreHeaderRow(headers, patterns) });
    }
    await setImmediate();
  }
  candidates.sort((first, second) => first.rowIndex - second.rowIndex);
  return maxBy(
    candidates.filter(({ score }) => score >= 2),
    ({ score }) => score,
  );
}

function parseDataRow<Item>(
  { lineNumber, cells }: CsvRow,
  columnCount: number,
  parseRow: RowParser<Item>,
): ParsedRow<Item> | SkippedRow {
  // An unquoted delimiter shifts the later cells, which could be read as another position.
  if (cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
    return {
      lineNumber,
      reason: 'The row has more columns than the header. Check for a stray comma.',
    };
  }
  const result = parseRow(cells);
  // The decoder writes U+FFFD for bytes that are invalid in the file's encoding.
  return JSON.stringify(result).includes('\uFFFD')
    ? {
        lineNumber,
        reason: 'The row has an unreadable character. Retype it and save as CSV UTF-8.',
      }
    : { lineNumber, ...result };
}

/** Finds the header row of a CSV file, below any title, by the columns in `columnPatterns`. */
export async function openTable(
  source: ByteSource,
  columnPatterns: ColumnPatterns<string>,
): Promise<CsvTable> {
  const encoding = await detectEncoding(source);
  const sample = await readSample(source, encoding);
  if (OTHER_FORMAT_PATTERN.test(sample)) {
    throw createFileError('This isn’t a CSV file. Save or export it as CSV and try again.');
  }
  const headerRow = await findHeaderRow(sample, Object.values(columnPatterns).flat());
  if (!headerRow) {
    throw createFileError(
      sample.trim() === ''
        ? 'The file is empty.'
        : 'The file has no header row. Add a first row that names the columns.',
    );
  }
  const { delimiter, headers, rowIndex: headerIndex } = headerRow;

  async function* parseRows<Item>(parseRow: RowParser<Item>) {
    let rowIndex = -1;
    for await (const row of readRows(source, { encoding, delimiter })) {
      rowIndex += 1;
      if (rowIndex > headerIndex) {
        yield parseDataRow(row, headers.length, parseRow);
      }
    }
    if (rowIndex === headerIndex) {
      throw createFileError('The file has no rows below its header.');
    }
  }

  return { headers, parseRows };
}
