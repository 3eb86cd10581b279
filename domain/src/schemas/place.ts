import { z } from 'zod';
import { latitudeSchema, longitudeSchema, shortTextSchema, type Coordinates } from './fields';

export const PLACE_KINDS = ['landing_zone', 'hospital'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A named position. `id` and `notes` are present when it comes from a saved place. */
export interface NamedLocation extends Coordinates {
  id?: string;
  name: string;
  address: string;
  notes?: string;
}

export interface Place extends Required<NamedLocation> {
  orgId: string;
  kind: PlaceKind;
}

const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const placeSearchQuerySchema = z.object({
  q: shortTextSchema.default(''),
  lat: numberParameterSchema.pipe(latitudeSchema).optional(),
  lng: numberParameterSchema.pipe(longitudeSchema).optional(),
});
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export interface PlaceSearchResults {
  landingZones: NamedLocation[];
  hospitals: NamedLocation[];
  addresses: NamedLocation[];
}
