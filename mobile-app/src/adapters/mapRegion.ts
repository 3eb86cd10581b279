import type { Coordinates } from '@liftline/domain';

const MIN_SPAN_DEGREES = 0.02;
const MARGIN_FACTOR = 1.8;

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns the region that shows every point of `focus` with a margin. */
export function getMapRegion(focus: Coordinates[]) {
  const latRange = getRange(focus.map(({ lat }) => lat));
  const lngRange = getRange(focus.map(({ lng }) => lng));
  return {
    latitude: latRange.center,
    longitude: lngRange.center,
    latitudeDelta: latRange.span,
    longitudeDelta: lngRange.span,
  };
}
