import { words } from 'es-toolkit';

/** For each field, the patterns of its normalized header, most specific first. */
export type ColumnPatterns<Field extends string> = Record<Field, RegExp[]>;
export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;
/** Headers that the user chose. An empty header leaves the field without a column. */
export type ChosenHeaders<Field extends string> = Partial<Record<Field, string>>;

/** Converts `Site_Latitude`, `siteLatitude` and ` SITE LATITUDE ` to `site latitude`. */
export function normalizeHeader(header: string): string {
  return words(header).join(' ').toLowerCase();
}

function filterIndexes(headers: string[], isMatch: (header: string) => boolean): number[] {
  return headers.flatMap((header, index) => (isMatch(header) ? index : []));
}

/** Returns the indexes of the headers that match the first pattern with any match. */
export function findColumnIndexes(headers: string[], patterns: RegExp[]): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return (
    patterns
      .map((pattern) => filterIndexes(normalizedHeaders, (header) => pattern.test(header)))
      .find((indexes) => indexes.length > 0) ?? []
  );
}

function findChosenIndexes(headers: string[], chosenHeader: string): number[] {
  return headers.includes(chosenHeader)
    ? filterIndexes(headers, (header) => header === chosenHeader)
    : filterIndexes(headers, (header) => normalizeHeader(header) === normalizeHeader(chosenHeader));
}

const FIELD_LABELS: Record<string, string> = { lat: 'latitude', lng: 'longitude' };

function describeProblem(field: string, matchingHeaders: string[], chosenHeader?: string): string {
  const label = FIELD_LABELS[field] ?? field;
  if (matchingHeaders.length > 1) {
    return `More than one column could be the ${label}: ${matchingHeaders.join(', ')}.`;
  }
  return chosenHeader
    ? `The file has no column named “${chosenHeader}”.`
    : `No ${label} column was recognized.`;
}

/** Assigns a column to each field. `problems` names each required or chosen field without one. */
export function resolveColumns<Field extends string>(
  headers: string[],
  patterns: ColumnPatterns<Field>,
  requiredFields: NoInfer<Field>[],
  chosenHeaders: ChosenHeaders<NoInfer<Field>>,
) {
  const columns: ColumnIndexes<Field> = {};
  const problems: Record<string, string> = {};
  for (const field of Object.keys(patterns) as Field[]) {
    const chosenHeader = chosenHeaders[field];
    let indexes: number[] = [];
    if (chosenHeader === undefined) {
      indexes = findColumnIndexes(headers, patterns[field]);
    } else if (chosenHeader !== '') {
      indexes = findChosenIndexes(headers, chosenHeader);
    }

    if (indexes.length === 1) {
      columns[field] = indexes[0];
    } else if (chosenHeader || requiredFields.includes(field)) {
      const matchingHeaders = headers.filter((_header, index) => indexes.includes(index));
      problems[field] = describeProblem(field, matchingHeaders, chosenHeader);
    }
  }
  return { columns, problems };
}

const MISSING_VALUE_PATTERN =
  /^(not (available|stated)|#?n\/a|na|nan|<?null>?|none|unknown|\\N|[-–—]+)$/i;

/** Returns the cell's text, or '' for a missing column or a placeholder such as `N/A`. */
export function getMultilineCell(cells: string[], columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
  // Fixed-width exports pad text with NUL, which PostgreSQL cannot store.
  const text = cell.replaceAll('\0', '').trim();
  return MISSING_VALUE_PATTERN.test(text) ? '' : text.replace(/\r\n?/g, '\n').normalize();
}

export function getCell(cells: string[], columnIndex: number | undefined): string {
  return getMultilineCell(cells, columnIndex).replace(/\s+/g, ' ');
}

/** Removes a spreadsheet's number format from a house number or ZIP code: `12,900` or `12900.0`. */
export function getDigitsCell(cells: string[], columnIndex: number | undefined): string {
  return getCell(cells, columnIndex).replace(/^(\d+)(?:[,. ](\d{3}))?(?:[.,]00?)?$/, '$1$2');
}
