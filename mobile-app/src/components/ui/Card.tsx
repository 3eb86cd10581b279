import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII, SPACING, useColors, type ColorName } from '@/theme';

interface CardProps extends ViewProps {
  outlineColor?: ColorName;
  /** For a card of list rows, which have their own vertical padding. */
  isList?: boolean;
  children: ReactNode;
}

export function Card({ outlineColor = 'card', isList, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[styles.card, { borderColor: colors[outlineColor] }, isList && styles.list, style]}
      {...viewProps}
    />
  );
}

const BORDER_WIDTH = 2;

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  list: { gap: 0, paddingVertical: SPACING.sm - BORDER_WIDTH },
}));
