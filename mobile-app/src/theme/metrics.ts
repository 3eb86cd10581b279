import type { TextStyle } from 'react-native';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADII = { tile: 14, chip: 16, input: 18, card: 22, header: 24, sheet: 28, round: 999 };

export const SIZES = { touchTarget: 48, input: 52, button: 56 };

/** Headers and bottom bars do not scroll, so their text grows less than the content's. */
export const FIXED_BAR_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  sheetTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
