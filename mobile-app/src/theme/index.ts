export * from './metrics';
export type { ColorName, Tone } from './palettes';
export * from './useTheme';
