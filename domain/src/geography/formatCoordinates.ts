import type { Coordinates } from '../schemas/fields';

const MILLIMINUTES_PER_DEGREE = 60_000;

function formatAngle(angle: number, hemisphere: string): string {
  // Rounding before the split carries 59.9996 minutes into the next degree.
  const milliminutes = Math.round(Math.abs(angle) * MILLIMINUTES_PER_DEGREE);
  const degrees = Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE);
  const minutes = (milliminutes % MILLIMINUTES_PER_DEGREE) / 1000;
  return `${degrees}°${minutes.toFixed(3).padStart(6, '0')}′${hemisphere}`;
}

/** Formats degrees and decimal minutes, such as `39°13.482′N 106°00.120′W`. */
export function formatDegreesMinutes({ lat, lng }: Coordinates): string {
  return `${formatAngle(lat, lat < 0 ? 'S' : 'N')} ${formatAngle(lng, lng < 0 ? 'W' : 'E')}`;
}

export function formatDecimalDegrees({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
