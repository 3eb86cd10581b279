import type { Coordinates } from './fields';

export const TRANSPORT_MODES = ['rotor', 'fixed', 'ground'] as const;
export type TransportMode = (typeof TRANSPORT_MODES)[number];

export interface AircraftPosition extends Coordinates {
  reportedAt: string;
}

export interface Aircraft {
  id: string;
  orgId: string;
  tailNumber: string;
  mode: TransportMode;
  base: string;
  baseLat: number | null;
  baseLng: number | null;
  cruiseSpeedKnots: number | null;
  inService: boolean;
  /** The open incident that the aircraft is assigned to. */
  incidentId: string | null;
  /** Derived: `inService` is true and `incidentId` is null. */
  available: boolean;
  hasTrackerKey: boolean;
}
