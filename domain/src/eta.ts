import { getDistanceMeters, METERS_PER_NAUTICAL_MILE } from './geography/distance';
import type { Aircraft } from './schemas/aircraft';
import type { Coordinates } from './schemas/fields';
import type { Incident } from './schemas/incident';
import { isStatusBefore } from './status';

/** Time from acceptance to departure, included in a suggested ETA. */
const LAUNCH_MINUTES = 8;

export interface AircraftOffer {
  aircraft: Aircraft;
  /** From the aircraft's base to the pickup; null without a base position. */
  distanceMeters: number | null;
  /** Null unless the distance and the cruise speed are both known. */
  suggestedEtaMinutes: number | null;
}

function buildAircraftOffer(aircraft: Aircraft, pickup: Coordinates): AircraftOffer {
  const { baseLat, baseLng, cruiseSpeedKnots } = aircraft;
  if (baseLat === null || baseLng === null) {
    return { aircraft, distanceMeters: null, suggestedEtaMinutes: null };
  }
  const distanceMeters = getDistanceMeters({ lat: baseLat, lng: baseLng }, pickup);
  const nauticalMiles = distanceMeters / METERS_PER_NAUTICAL_MILE;
  const suggestedEtaMinutes =
    cruiseSpeedKnots === null
      ? null
      : LAUNCH_MINUTES + Math.round((nauticalMiles / cruiseSpeedKnots) * 60);
  return { aircraft, distanceMeters, suggestedEtaMinutes };
}

/** Lists the aircraft that can take the incident, its current one included, nearest base first. */
export function listAircraftOffers(
  fleet: Aircraft[],
  incident: Pick<Incident, 'mode' | 'aircraftId' | 'lat' | 'lng'>,
): AircraftOffer[] {
  return fleet
    .filter(
      ({ id, mode, available }) =>
        mode === incident.mode && (available || id === incident.aircraftId),
    )
    .map((aircraft) => buildAircraftOffer(aircraft, incident))
    .sort(
      (first, second) =>
        (first.distanceMeters ?? Number.MAX_VALUE) - (second.distanceMeters ?? Number.MAX_VALUE),
    );
}

/**
 * Returns the minutes until the pickup, which is 0 or negative once the ETA has passed, or null if
 * no ETA applies. The cap at `etaMinutes` absorbs a phone clock that is behind the server's.
 */
export function getRemainingEtaMinutes(
  {
    status,
    etaMinutes,
    estimatedArrivalAt,
  }: Pick<Incident, 'status' | 'etaMinutes' | 'estimatedArrivalAt'>,
  now: number,
): number | null {
  if (etaMinutes === null || estimatedArrivalAt === null || !isStatusBefore(status, 'on_scene')) {
    return null;
  }
  return Math.min(etaMinutes, Math.ceil((Date.parse(estimatedArrivalAt) - now) / 60_000));
}
