import {
  placeInputSchema,
  type PlaceImportQuery,
  type PlaceInput,
  type PlaceKind,
} from '@liftline/domain';
import { mapKeys } from 'es-toolkit';
import {
  findColumnIndexes,
  getCell,
  getMultilineCell,
  resolveColumns,
  type ColumnIndexes,
} from '../../csv/columns';
import { LOCATION_COLUMN_PATTERNS, readCoordinates, readLocality } from '../../csv/locationColumns';
import type { RowParser } from '../../csv/openTable';
import { createValidationError } from '../../errors';
import { splitWords } from '../../search/words';
import { formatAddress } from '../addresses/addressText';

const PLACE_NOUNS =
  '(facility|hospital|site|place|location|lz|landing zone|heliport|helipad|airport)';

export const PLACE_COLUMN_PATTERNS = {
  name: [
    /^name$/,
    new RegExp(`^${PLACE_NOUNS} ?name$`),
    /^(?!.*\b(contact|owner|manager|county|city|state|street)\b).*\bname\b/,
    new RegExp(`^(${PLACE_NOUNS}|title)$`),
  ],
  ...LOCATION_COLUMN_PATTERNS,
};

type PlaceColumns = ColumnIndexes<keyof typeof PLACE_COLUMN_PATTERNS>;

const NOTES_HEADER_PATTERN = /\b(notes?|comments?|remarks|hazards)$/;

const CLOSED_WORDS = '((permanently|temporarily) )?(closed|inactive|abandoned|decommissioned)';
const CLOSED_NAME_PATTERN = new RegExp(`[[(]${CLOSED_WORDS}[\\])]| - ${CLOSED_WORDS}$`, 'i');
const CLOSED_MARKERS = [
  { headerPattern: /\bstatus\b|^type$/, cellPattern: new RegExp(`^${CLOSED_WORDS}\\b`, 'i') },
  { headerPattern: /^(is )?closed$/, cellPattern: /^(y|yes|true|1|x|closed)$/i },
  { headerPattern: /^(is )?(active|open)$/, cellPattern: /^(n|no|false|0|closed)$/i },
];

export function resolvePlaceColumns(headers: string[], query: PlaceImportQuery): PlaceColumns {
  const { columns, problems } = resolveColumns(
    headers,
    PLACE_COLUMN_PATTERNS,
    ['name', 'lat', 'lng'],
    {
      name: query.nameColumn,
      lat: query.latColumn,
      lng: query.lngColumn,
      address: query.addressColumn,
    },
  );
  if (Object.keys(problems).length > 0) {
    const fields = mapKeys(problems, (_message, field) => `${field}Column`);
    throw createValidationError(fields, headers.filter(Boolean));
  }
  return columns;
}

/** Appends the town, state and ZIP code columns, unless the address cell already has them. */
function readAddress(cells: string[], columns: PlaceColumns): string {
  const streetLine = getCell(cells, columns.address);
  const trailingWords = splitWords(streetLine.replace(/^[^,]*/, ''));
  const omitIfPresent = (part: string) =>
    splitWords(part).every((word) => trailingWords.includes(word)) ? '' : part;
  const { town, state, zip } = readLocality(cells, columns);
  return formatAddress({
    streetLine,
    town: omitIfPresent(town),
    state: omitIfPresent(state),
    zip: omitIfPresent(zip),
  });
}

export function createPlaceRowParser(
  headers: string[],
  columns: PlaceColumns,
  kind: PlaceKind,
): RowParser<PlaceInput> {
  const notesIndexes = findColumnIndexes(headers, [NOTES_HEADER_PATTERN]);
  const closedMarkers = CLOSED_MARKERS.flatMap(({ headerPattern, cellPattern }) =>
    findColumnIndexes(headers, [headerPattern]).map((index) => ({ index, cellPattern })),
  );

  return (cells) => {
    const name = getCell(cells, columns.name);
    if (
      CLOSED_NAME_PATTERN.test(name) ||
      closedMarkers.some(({ index, cellPattern }) => cellPattern.test(getCell(cells, index)))
    ) {
      return { reason: 'The file marks this facility as closed.' };
    }
    const coordinates = readCoordinates(cells, columns);
    if (coordinates.kind === 'invalid') {
      return { reason: coordinates.reason };
    }
    if (name === '') {
      return { reason: 'The name is missing.' };
    }

    const notes = notesIndexes.map((index) => getMultilineCell(cells, index)).filter(Boolean);
    const result = placeInputSchema.safeParse({
      kind,
      name,
      lat: coordinates.lat,
      lng: coordinates.lng,
      address: readAddress(cells, columns),
      notes: notes.join('\n'),
    });
    if (result.success) {
      return { record: result.data };
    }
    const reasons = result.error.issues.map(
      ({ message, path }) => `${message} in the ${path.join()}.`,
    );
    return { reason: reasons.join(' ') };
  };
}
