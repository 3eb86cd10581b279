import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 1000;

// PostgreSQL stores neither NUL nor an unpaired surrogate. With the `u` flag, the surrogate range
// does not match the halves of a valid pair.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const PHONE_PATTERN = /^\+?[\d\s().-]+$/;

/** Counts Unicode code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Trimmed text that may be empty. Every free-text input is built on this schema. */
export function createTextSchema(maxLength: number, missingMessage = 'Enter text') {
  return z
    .string(missingMessage)
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unreadable character');
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string) {
  return createTextSchema(maxLength, missingMessage).min(1, missingMessage);
}

export function createIntegerSchema(min: number, max: number, message: string) {
  return z.int(message).min(min, message).max(max, message);
}

export function createPhoneSchema(message: string) {
  return createTextSchema(MAX_NAME_LENGTH, message).refine((phone) => {
    const digitCount = extractDigits(phone).length;
    return PHONE_PATTERN.test(phone) && digitCount >= 7 && digitCount <= 15;
  }, message);
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const idSchema = z.guid().toLowerCase();
/** An idempotency key, unique per user. */
export const clientIdSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'clientId is required');

const LATITUDE_MESSAGE = 'Enter a latitude between -90 and 90';
const LONGITUDE_MESSAGE = 'Enter a longitude between -180 and 180';

export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;
