import {
  convertToDecimalDegrees,
  normalizeCoordinateText,
  parseAngle,
  type Angle,
} from './parseAngle';
import { parseGridReference } from './parseGridReference';
import { createInvalidResult, type CoordinateResult, type ParsedCoordinates } from './parseResult';

export type { CoordinateResult, ParsedCoordinates };

const MAX_TEXT_LENGTH = 200;

const REASONS = {
  unreadable: 'These coordinates can’t be read. Type them like 39 44.35 N 104 59.42 W.',
  ambiguous: 'It isn’t clear where the latitude ends. Put a comma before the longitude.',
  wholeDegrees: 'Whole degrees can be miles off. Add the minutes or the decimals.',
  missingDirection:
    'The longitude has no direction. Add W or a minus sign for west, or E for east.',
  conflictingSign: 'A sign disagrees with its letter. A minus sign means S or W.',
  wrongAxis: 'Give one latitude (N or S), then one longitude (E or W).',
  swapped: 'Latitude and longitude look swapped. Latitude comes first.',
  minutesRange: 'Minutes must be less than 60.',
  secondsRange: 'Seconds must be less than 60.',
  latitudeRange: 'Latitude can’t be more than 90 degrees.',
  longitudeRange: 'Longitude can’t be more than 180 degrees.',
  missing: 'The coordinates are missing.',
};

function findAngleProblem({ minutes, seconds, sign, hemisphere }: Angle): string | undefined {
  if (minutes >= 60) {
    return REASONS.minutesRange;
  }
  if (seconds >= 60) {
    return REASONS.secondsRange;
  }
  return /^(-[NE]|\+[SW])$/.test(sign + hemisphere) ? REASONS.conflictingSign : undefined;
}

function hasDirection(angle: Angle): boolean {
  return angle.sign !== '' || angle.hemisphere !== '';
}

function convertAngles(latitude: Angle, longitude: Angle): CoordinateResult {
  if (latitude.axes.includes('lng') || longitude.axes.includes('lat')) {
    return createInvalidResult(REASONS.wrongAxis);
  }
  const problem = findAngleProblem(latitude) ?? findAngleProblem(longitude);
  if (problem) {
    return createInvalidResult(problem);
  }
  const lat = convertToDecimalDegrees(latitude);
  const lng = convertToDecimalDegrees(longitude);
  // An American longitude in the latitude's position is in Antarctica or out of range.
  if (lat < -60 && Math.abs(lng) <= 90 && !hasDirection(longitude)) {
    return createInvalidResult(REASONS.swapped);
  }
  if (Math.abs(lat) > 90) {
    return createInvalidResult(REASONS.latitudeRange);
  }
  if (Math.abs(lng) > 180) {
    return createInvalidResult(REASONS.longitudeRange);
  }
  return { kind: 'coordinates', lat, lng };
}

function convertTypedAngles([first, second]: [Angle, Angle]): CoordinateResult {
  const isLongitudeFirst = first.axes.includes('lng') && second.axes.includes('lat');
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  const result = convertAngles(latitude, longitude);
  return result.kind === 'coordinates' && !hasDirection(longitude)
    ? createInvalidResult(REASONS.missingDirection)
    : result;
}

/** Returns every way to divide `normalizedText` into two angles. */
function listAnglePairs(normalizedText: string): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (const { index } of normalizedText.matchAll(/LAT|LNG|[NSEW+-]|[\d.]+/g)) {
    const first = parseAngle(normalizedText.slice(0, index).replace(/[ ,;/]+$/, ''));
    const second = parseAngle(normalizedText.slice(index));
    if (first && second) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

/** True for two or more numbers with a fraction or a degree mark, and no word beside them. */
function resemblesCoordinates(normalizedText: string): boolean {
  return (
    /^(LAT|LNG|[\dNSEW .,;:/°'"+-])+$/.test(normalizedText) &&
    /\d[^\d.]+\d/.test(normalizedText) &&
    /\d\.\d|°|[ ,]-\d|LAT/.test(normalizedText)
  );
}

/**
 * Parses typed decimal degrees, degrees and minutes, degrees-minutes-seconds or a USNG/MGRS
 * reference. Input that could mean more than one position is `invalid`, never guessed.
 */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > MAX_TEXT_LENGTH) {
    return { kind: 'text' };
  }
  const gridResult = parseGridReference(text);
  if (gridResult) {
    return gridResult;
  }

  const normalizedText = normalizeCoordinateText(text).replace(/[ .,;]+$/, '');
  const pairs = listAnglePairs(normalizedText);
  // Whole degrees are excluded, because street addresses such as "45 N 100 W" have that form.
  const results = pairs
    .filter((pair) => pair.every((angle) => !angle.isWholeDegrees))
    .map(convertTypedAngles);
  const validResults = results.filter((result) => result.kind === 'coordinates');
  if (validResults.length > 1) {
    return createInvalidResult(REASONS.ambiguous);
  }
  const result = validResults[0] ?? results[0];
  if (result) {
    return result;
  }
  return resemblesCoordinates(normalizedText)
    ? createInvalidResult(pairs.length > 0 ? REASONS.wholeDegrees : REASONS.unreadable)
    : { kind: 'text' };
}

function parseAngleCell(cell: string): Angle | undefined {
  if (cell.length > MAX_TEXT_LENGTH) {
    return undefined;
  }
  // Spreadsheets can write a negative number as (104.99) or as 104.99-.
  const signedCell = cell.replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');
  return parseAngle(normalizeCoordinateText(signedCell));
}

/** Parses the latitude and longitude cells of a table row, each in any of the typed forms. */
export function parseCoordinateCells(latCell: string, lngCell: string): CoordinateResult {
  if (latCell === '' || lngCell === '') {
    return createInvalidResult(REASONS.missing);
  }
  const latitude = parseAngleCell(latCell);
  const longitude = parseAngleCell(lngCell);
  if (!latitude) {
    return createInvalidResult('The latitude can’t be read. Write it like 39.7392 or 39 44.35 N.');
  }
  if (!longitude) {
    return createInvalidResult(
      'The longitude can’t be read. Write it like -104.9903 or 104 59.42 W.',
    );
  }

  const result = convertAngles(latitude, longitude);
  if (result.kind === 'invalid') {
    return result;
  }
  // Exports write 0 for an unknown value.
  if (result.lat === 0 || result.lng === 0) {
    return createInvalidResult(REASONS.missing);
  }
  // Files give Guam and the western Aleutians unsigned longitudes. An unsigned longitude is
  // rejected only where the missing minus sign would put the position in North America.
  const mirrorsNorthAmerica = result.lat > 17 && result.lng > 52 && result.lng < 172;
  return mirrorsNorthAmerica && !hasDirection(longitude)
    ? createInvalidResult(REASONS.missingDirection)
    : result;
}
