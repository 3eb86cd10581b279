import { z } from 'zod';
import {
  coordinatesSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  type Coordinates,
} from './fields';

export const TRANSPORT_MODES = ['rotor', 'fixed', 'ground'] as const;
export type TransportMode = (typeof TRANSPORT_MODES)[number];

export const aircraftFieldsSchema = z.object({
  tailNumber: createRequiredTextSchema(20, 'Enter the tail number'),
  mode: z.enum(TRANSPORT_MODES, 'Choose a mode'),
  base: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the name of the base'),
  baseLat: latitudeSchema.nullish(),
  baseLng: longitudeSchema.nullish(),
  cruiseSpeedKnots: createIntegerSchema(1, 600, 'Enter a speed from 1 to 600 knots').nullish(),
  inService: z.boolean().optional(),
});

const basePositionCheck = z.refine<{ baseLat?: number | null; baseLng?: number | null }>(
  ({ baseLat, baseLng }) => typeof baseLat === typeof baseLng,
  { path: ['baseLng'], message: 'baseLat and baseLng must be set or cleared together' },
);

export const aircraftInputSchema = aircraftFieldsSchema.check(basePositionCheck);
export type AircraftInput = z.infer<typeof aircraftInputSchema>;

export const aircraftUpdateSchema = aircraftFieldsSchema.partial().check(basePositionCheck);
export type AircraftUpdate = z.infer<typeof aircraftUpdateSchema>;

export const positionReportSchema = coordinatesSchema
  .extend({
    reportedAt: z.iso.datetime({ offset: true }).optional(),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    message: 'lat and lng are both 0, which a receiver reports without a GPS fix',
  });
export type PositionReport = z.infer<typeof positionReportSchema>;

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
