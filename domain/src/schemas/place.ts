import { z } from 'zod';
import {
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  notesSchema,
  shortTextSchema,
  type Coordinates,
} from './fields';
import { pageQuerySchema } from './pagination';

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

export type PlaceCounts = Record<PlaceKind, number>;

const placeKindSchema = z.enum(PLACE_KINDS, 'Choose landing zone or hospital');

const placeFieldsSchema = z.object({
  kind: placeKindSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: shortTextSchema,
  notes: notesSchema,
});

export const placeInputSchema = placeFieldsSchema.extend({
  address: shortTextSchema.default(''),
  notes: notesSchema.default(''),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const placeUpdateSchema = placeFieldsSchema.partial();
export type PlaceUpdate = z.infer<typeof placeUpdateSchema>;

export const placeListQuerySchema = pageQuerySchema.extend({
  kind: placeKindSchema.optional(),
  q: shortTextSchema.optional(),
});
export type PlaceListQuery = z.infer<typeof placeListQuerySchema>;

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const placeImportQuerySchema = z.object({
  kind: placeKindSchema,
  dryRun: z.stringbool().default(false),
  nameColumn: shortTextSchema.optional(),
  latColumn: shortTextSchema.optional(),
  lngColumn: shortTextSchema.optional(),
  /** An empty value ignores a recognized address column. */
  addressColumn: shortTextSchema.optional(),
});
export type PlaceImportQuery = z.infer<typeof placeImportQuerySchema>;

export interface SkippedRow {
  lineNumber: number;
  reason: string;
}

export interface PlaceImportResult {
  /** In a dry run, the number of places that the import would add. */
  importedCount: number;
  skippedRows: SkippedRow[];
  headers: string[];
  /** The header that each field was read from. */
  columns: { name: string; lat: string; lng: string; address: string | null };
  /** The first three imported places. */
  sampleRows: PlaceInput[];
}

const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const reverseGeocodeQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lng: numberParameterSchema.pipe(longitudeSchema),
});

export interface ReverseGeocodeResult {
  address: string | null;
}

export const placeSearchQuerySchema = reverseGeocodeQuerySchema
  .partial()
  .extend({ q: shortTextSchema.default('') });
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export interface PlaceSearchResults {
  landingZones: NamedLocation[];
  hospitals: NamedLocation[];
  addresses: NamedLocation[];
}
