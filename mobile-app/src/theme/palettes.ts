/** Colors that are the same in both themes. */
const FIXED_COLORS = {
  headerGradient: ['#2563A8', '#1F4F86', '#1B3F6B'],
  primaryGradient: ['#2563A8', '#1F4F86'],
  dangerGradient: ['#DC2626', '#B91C1C'],
  primarySolid: '#2563A8',
  dangerSolid: '#DC2626',
  successSolid: '#16A34A',
  warningSolid: '#F59E0B',
  onSolid: '#FFFFFF',
  onSolidMuted: '#E2EFFF',
  headerOverlay: '#FFFFFF1F',
  headerCircle: '#FFFFFF14',
  headerTrack: '#FFFFFF47',
  liveDot: '#86EFAC',
  offlineDot: '#FDE68A',
  scrim: '#00000088',
} as const;

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#2563A8',
  page: '#F5F8FD',
  card: '#FFFFFF',
  selectedCard: '#F1F7FF',
  text: '#111827',
  secondaryText: '#4B5563',
  placeholderText: '#636B78',
  inputFill: '#F3F4F6',
  inputBorder: '#D1D5DB',
  divider: '#E5E7EB',
  primaryFill: '#E2EFFF',
  primaryText: '#1F4F86',
  successFill: '#DCFCE7',
  successText: '#166534',
  warningFill: '#FEF3C7',
  warningText: '#92400E',
  dangerFill: '#FEE2E2',
  dangerText: '#B91C1C',
  neutralFill: '#E5E7EB',
  neutralText: '#374151',
  cardShadow: '0px 4px 14px #2563A814',
  floatingShadow: '0px 6px 18px #1B3F6B38',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  primary: '#93C5FF',
  page: '#0F172A',
  card: '#1E293B',
  selectedCard: '#1B3050',
  text: '#F8FAFC',
  secondaryText: '#CBD5E1',
  placeholderText: '#94A3B8',
  inputFill: '#0F172A',
  inputBorder: '#475569',
  divider: '#334155',
  primaryFill: '#1B3F6B',
  primaryText: '#C2DEFF',
  successFill: '#14532D',
  successText: '#BBF7D0',
  warningFill: '#5B3410',
  warningText: '#FDE68A',
  dangerFill: '#641B1B',
  dangerText: '#FECACA',
  neutralFill: '#334155',
  neutralText: '#E2E8F0',
  cardShadow: '0px 4px 14px #00000029',
  floatingShadow: '0px 6px 18px #00000066',
};

export type ColorName = Exclude<keyof Colors, `${string}Gradient` | `${string}Shadow`>;

/** A tone names a pair of colors, such as `warningFill` and `warningText`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
