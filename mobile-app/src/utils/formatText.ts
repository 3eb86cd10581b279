import { METERS_PER_MILE, METERS_PER_NAUTICAL_MILE, type TransportMode } from '@liftline/domain';

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

function formatLength(length: number, unit: string): string {
  return `${length < 10 ? length.toFixed(1) : Math.round(length).toLocaleString('en-US')} ${unit}`;
}

export function formatMiles(meters: number): string {
  return formatLength(meters / METERS_PER_MILE, 'mi');
}

/** Aircraft distances are in nautical miles, and a ground vehicle's in statute miles. */
export function formatTravelDistance(meters: number, mode: TransportMode): string {
  return mode === 'ground'
    ? formatMiles(meters)
    : formatLength(meters / METERS_PER_NAUTICAL_MILE, 'nm');
}
