import { convertKilogramsToPounds, convertPoundsToKilograms } from '@liftline/domain';
import type { RequestValues } from '@/store/draftStore';

type TypedWeight = RequestValues['scene']['weight'];

/** The decimal keypad has a comma in some regions. */
function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns whole kilograms, null for an empty field, and NaN for text that is not a number. */
export function parseWeightKg({ text, unit }: TypedWeight): number | null {
  if (text.trim() === '') {
    return null;
  }
  const amount = parseDecimal(text);
  return Math.round(unit === 'kg' ? amount : convertPoundsToKilograms(amount));
}

export function formatWeightInOtherUnit(weight: TypedWeight): string | undefined {
  const amount = parseDecimal(weight.text);
  if (!amount) {
    return undefined;
  }
  return weight.unit === 'kg'
    ? `= ${Math.round(convertKilogramsToPounds(amount))} lb`
    : `= ${parseWeightKg(weight)} kg`;
}
