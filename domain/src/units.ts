const KILOGRAMS_PER_POUND = 0.45359237;

export function convertPoundsToKilograms(pounds: number): number {
  return pounds * KILOGRAMS_PER_POUND;
}

export function convertKilogramsToPounds(kilograms: number): number {
  return kilograms / KILOGRAMS_PER_POUND;
}
