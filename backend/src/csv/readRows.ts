import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import type { ByteSource } from './byteSource';
import { createFileError } from './fileError';

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvFormat {
  encoding: string;
  delimiter: string;
}

export const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_column_count: true,
  // Seconds are written with a quotation mark: 39°44'21"N.
  relax_quotes: true,
  skip_empty_lines: true,
  max_record_size: 100_000,
  // Bounds the cell count, because empty cells do not count toward max_record_size.
  ignore_last_delimiters: 20_000,
};

const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;
// With relax_quotes, an unclosed quotation mark joins the lines up to the next one into one cell.
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*[\r\n]/;

function createQuoteError(lineNumber: number) {
  return createFileError(`Line ${lineNumber} opens a quotation mark that is never closed.`);
}

/** Streams the rows that have any text. */
export async function* readRows(
  source: ByteSource,
  { encoding, delimiter }: CsvFormat,
): AsyncGenerator<CsvRow> {
  let parsedLineCount = 0;
  const getNextLineNumber = (): number => parsedLineCount + parser.info.empty_lines + 1;

  function convertToRow(cells: string[]): CsvRow | null {
    const lineNumber = getNextLineNumber();
    if (cells.some((cell) => UNCLOSED_QUOTE_PATTERN.test(cell))) {
      throw createQuoteError(lineNumber);
    }
    const text = cells.join('');
    parsedLineCount += 1 + (text.match(LINE_BREAK_PATTERN)?.length ?? 0);
    return text.trim() === '' ? null : { lineNumber, cells };
  }

  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter,
    // The types of csv-parse allow another record type only together with the columns option.
    on_record: convertToRow as unknown as (cells: string[]) => string[],
  });
  // The pipeline destroys the parser with any error, which the iteration then throws.
  pipeline(source(), iconv.decodeStream(encoding), parser, () => undefined);

  try {
    yield* parser as AsyncIterable<CsvRow>;
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? createQuoteError(getNextLineNumber())
      : createFileError(`Line ${getNextLineNumber()} is too long or has a stray quotation mark.`);
  }
}
