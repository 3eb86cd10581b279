import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { createThemedStyles, FIXED_BAR_FONT_SCALE, SPACING } from '@/theme';

interface BottomBarProps {
  /** `height` includes the bottom safe area. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Holds the main action of a screen or a sheet, above the bottom safe area. */
export function BottomBar({ onHeightChange, children }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
