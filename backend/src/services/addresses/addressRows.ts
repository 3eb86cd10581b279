import { MAX_NAME_LENGTH, type Coordinates } from '@liftline/domain';
import { mapValues } from 'es-toolkit';
import {
  findColumnIndexes,
  getCell,
  getDigitsCell,
  resolveColumns,
  type ChosenHeaders,
  type ColumnIndexes,
} from '../../csv/columns';
import { LOCATION_COLUMN_PATTERNS, readCoordinates, readLocality } from '../../csv/locationColumns';
import type { RowParser } from '../../csv/openTable';
import { createValidationError } from '../../errors';
import { capitalizeWords, formatAddress, splitAddress, type AddressParts } from './addressText';

export const ADDRESS_COLUMN_PATTERNS = {
  ...LOCATION_COLUMN_PATTERNS,
  number: [
    /^add ?no ?full$/,
    /^(house|street|add|addr|address) ?(number|num|no)$/,
    /^(addr house ?)?number$/,
  ],
  street: [/^st ?nam ?full$/, /^(full |addr )?(street|road) ?(name)?$/, /^st ?name$/],
};

export type AddressField = keyof typeof ADDRESS_COLUMN_PATTERNS;
export type AddressRecord = AddressParts & Coordinates;

// Releases of the National Address Database without StNam_Full divide the street into these parts.
const STREET_PREFIX_PATTERNS = [/^(st ?n? ?)?pre ?dir$/, /^(st ?n? ?)?pre ?type?$/];
const STREET_SUFFIX_PATTERNS = [
  /^(st ?n? ?)?post? ?type?$|^street ?(type|suffix)$/,
  /^(st ?n? ?)?post? ?dir$/,
];

const TOO_LONG_REASON = `The address is longer than ${MAX_NAME_LENGTH} characters.`;

function resolveAddressColumns(
  headers: string[],
  chosenHeaders: ChosenHeaders<AddressField>,
): ColumnIndexes<AddressField> {
  const { columns, problems } = resolveColumns(
    headers,
    ADDRESS_COLUMN_PATTERNS,
    ['lat', 'lng'],
    // A chosen address column takes precedence over a recognized street column.
    chosenHeaders.address ? { street: '', ...chosenHeaders } : chosenHeaders,
  );
  if (columns.address === undefined && columns.street === undefined) {
    problems.address ??= 'No address or street column was recognized.';
  }
  if (Object.keys(problems).length > 0) {
    throw createValidationError({
      ...mapValues(problems, (problem, field) => `${problem} Pass --column ${field}=<header>`),
      file: `the headers are: ${headers.join(', ')}`,
    });
  }
  return columns;
}

function findPartIndexes(headers: string[], patterns: RegExp[]): number[] {
  return patterns.flatMap((pattern) => findColumnIndexes(headers, [pattern]));
}

function joinCells(cells: string[], indexes: number[]): string {
  return indexes
    .map((index) => getCell(cells, index))
    .filter(Boolean)
    .join(' ');
}

/** Adds the parts that `street` does not already have. */
function completeStreet(prefix: string, street: string, suffix: string): string {
  const lowercaseStreet = street.toLowerCase();
  const hasPrefix = lowercaseStreet.startsWith(`${prefix.toLowerCase()} `);
  const hasSuffix = `${lowercaseStreet} `.includes(` ${suffix.toLowerCase()} `);
  return `${hasPrefix ? '' : prefix} ${street} ${hasSuffix ? '' : suffix}`.trim();
}

export function createAddressRowParser(
  headers: string[],
  chosenHeaders: ChosenHeaders<AddressField>,
): RowParser<AddressRecord> {
  const columns = resolveAddressColumns(headers, chosenHeaders);
  const prefixIndexes = findPartIndexes(headers, STREET_PREFIX_PATTERNS);
  const suffixIndexes = findPartIndexes(headers, STREET_SUFFIX_PATTERNS);

  function readStreetLine(cells: string[], addressStreetLine: string): string {
    const number = getDigitsCell(cells, columns.number);
    const street = getCell(cells, columns.street);
    if (street === '' || (number === '' && addressStreetLine !== '')) {
      return addressStreetLine;
    }
    const fullStreet = completeStreet(
      joinCells(cells, prefixIndexes),
      street,
      joinCells(cells, suffixIndexes),
    );
    return `${number} ${fullStreet}`.trim();
  }

  return (cells) => {
    const coordinates = readCoordinates(cells, columns);
    if (coordinates.kind === 'invalid') {
      return { reason: coordinates.reason };
    }
    const addressCell = getCell(cells, columns.address);
    if (addressCell.length > MAX_NAME_LENGTH) {
      return { reason: TOO_LONG_REASON };
    }
    const addressParts = splitAddress(addressCell);
    const locality = readLocality(cells, columns);
    const state = locality.state || addressParts.state;
    const record = {
      streetLine: capitalizeWords(readStreetLine(cells, addressParts.streetLine)),
      town: capitalizeWords(locality.town || addressParts.town),
      state: state.length === 2 ? state.toUpperCase() : capitalizeWords(state),
      zip: locality.zip || addressParts.zip,
      lat: coordinates.lat,
      lng: coordinates.lng,
    };

    if (record.streetLine === '') {
      return { reason: 'The street is missing.' };
    }
    return formatAddress(record).length > MAX_NAME_LENGTH
      ? { reason: TOO_LONG_REASON }
      : { record };
  };
}
