import type { Coordinates } from '../schemas/fields';

interface ValidCoordinates extends Coordinates {
  kind: 'coordinates';
}

export interface InvalidCoordinates {
  kind: 'invalid';
  /** A sentence for the user that names the cause. */
  reason: string;
}

export type CoordinateResult = ValidCoordinates | InvalidCoordinates;

/** `text` means that the input is not an attempt at coordinates, such as an address. */
export type ParsedCoordinates = CoordinateResult | { kind: 'text' };

export function createInvalidResult(reason: string): InvalidCoordinates {
  return { kind: 'invalid', reason };
}
