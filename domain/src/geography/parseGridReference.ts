import * as mgrsModule from 'mgrs';
import { createInvalidResult, type CoordinateResult } from './parseResult';

// Node.js loads the UMD build of mgrs, which has only a default export. Bundlers see named exports.
const mgrs = (mgrsModule as { default?: typeof mgrsModule }).default ?? mgrsModule;

// At least six digits are required, because addresses such as "10 Rte 66" have the same form.
const GRID_REFERENCE_PATTERN =
  /^(?:(?:USNG|MGRS):? ?)?(\d{1,2}) ?([A-Z]) ?([A-Z]{2}) ?(?:(\d{6,})|(\d{3,}),? (\d{3,}))$/;
const UTM_PATTERN = /^(?:UTM:? ?)?\d{1,2} ?[A-Z] \d{6}(?: ?M?E)?,? \d{7}(?: ?M?N)?$/;
const MAX_DIGIT_COUNT = 10;

/** Returns the cell's center, or undefined if `gridSquare` does not exist. */
function findCellCenter(gridSquare: string, digits: string): [number, number] | undefined {
  try {
    const center = mgrs.toPoint(gridSquare + digits);
    // mgrs also decodes a square that is outside its zone or band. Encoding the result detects it.
    return mgrs.forward(center).replace(/^0/, '').startsWith(gridSquare) ? center : undefined;
  } catch {
    return undefined;
  }
}

/** Parses a USNG or MGRS reference. Returns undefined if `text` does not have that form. */
export function parseGridReference(text: string): CoordinateResult | undefined {
  const normalizedText = text.trim().toUpperCase().replace(/\s+/g, ' ');
  if (UTM_PATTERN.test(normalizedText)) {
    return createInvalidResult(
      'UTM is not supported. Enter latitude and longitude, or a grid reference such as 13S ED 00831 98811.',
    );
  }
  const match = GRID_REFERENCE_PATTERN.exec(normalizedText);
  if (!match) {
    return undefined;
  }

  const [, zone, band, square, joinedDigits, easting = '', northing = ''] = match;
  const digits = joinedDigits ?? easting + northing;
  if (
    easting.length !== northing.length ||
    digits.length % 2 !== 0 ||
    digits.length > MAX_DIGIT_COUNT
  ) {
    return createInvalidResult(
      'A grid reference ends in two numbers of the same length, 3 to 5 digits each. Check for a missing or extra digit.',
    );
  }
  const center = findCellCenter(`${Number(zone)}${band}${square}`, digits);
  return center
    ? { kind: 'coordinates', lat: center[1], lng: center[0] }
    : createInvalidResult(
        `Square ${square} is not in grid zone ${zone}${band}. Check the zone and the letters.`,
      );
}
