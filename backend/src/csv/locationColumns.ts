import { parseCoordinateCells, parseCoordinates, type CoordinateResult } from '@liftline/domain';
import { getCell, getDigitsCell, type ColumnIndexes } from './columns';

const COORDINATE_PAIR_PATTERN = /^(gps|(gps )?(coordinates|coords)|usng|mgrs)$/;

/** The columns that files of places and files of addresses have in common. */
export const LOCATION_COLUMN_PATTERNS = {
  lat: [
    /^lat(itude)?$/,
    /\blat\b|latitude/,
    /^(point )?y( coord(inate)?)?$/,
    COORDINATE_PAIR_PATTERN,
  ],
  lng: [
    /^(lng|lon|long|longitude)$/,
    /\b(lng|lon)\b|longitude|\blong( dd| deg| dms| w)?$/,
    /^(point )?x( coord(inate)?)?$/,
    COORDINATE_PAIR_PATTERN,
  ],
  address: [
    /^(full ?)?addr(ess)?( full)?$/,
    /^(street|site|physical) ?addr(ess)?$/,
    /^(?!.*\b(e ?mail|web|ip)\b).*\baddress(( line)? 1)?$/,
  ],
  city: [/^(post(al)? )?city$/, /^(town|municipality)$/, /\b(city|town)( name)?$/],
  state: [/^state$/, /\bstate( code| abbr)?$/, /^(iso )?region$/],
  zip: [/^(zip|post(al)?) ?(code)?$/, /\bzip ?(code|5)?$/],
};

/** When `lat` and `lng` are the same column, each of its cells holds both. */
export function readCoordinates(
  cells: string[],
  columns: ColumnIndexes<'lat' | 'lng'>,
): CoordinateResult {
  const latCell = getCell(cells, columns.lat);
  if (columns.lat !== columns.lng || latCell === '') {
    return parseCoordinateCells(latCell, getCell(cells, columns.lng));
  }
  const result = parseCoordinates(latCell);
  return result.kind === 'text'
    ? { kind: 'invalid', reason: 'The coordinates need both a latitude and a longitude.' }
    : result;
}

/** Reads the columns that follow the street line in an address. */
export function readLocality(cells: string[], columns: ColumnIndexes<'city' | 'state' | 'zip'>) {
  return {
    town: getCell(cells, columns.city),
    state: getCell(cells, columns.state).replace(/^US-|\./gi, ''),
    // Spreadsheets drop the leading zeros of a ZIP code.
    zip: /^\d{3,5}/.exec(getDigitsCell(cells, columns.zip))?.[0].padStart(5, '0') ?? '',
  };
}
