import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { createThemedStyles, FIXED_BAR_FONT_SCALE, RADII, SPACING, useColors } from '@/theme';

interface HeaderBackgroundProps {
  isDanger?: boolean;
  children: ReactNode;
}

export function HeaderBackground({ isDanger, children }: HeaderBackgroundProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gradient = isDanger ? colors.dangerGradient : colors.headerGradient;

  return (
    <View
      style={[styles.header, { paddingTop: insets.top + SPACING.sm, backgroundColor: gradient[1] }]}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.decoration]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // zIndex keeps the rounded corners above a map that extends beneath them.
  header: {
    zIndex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  decoration: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: RADII.round, backgroundColor: colors.headerCircle },
  topCircle: { top: -42, right: -28, width: 132, height: 132 },
  bottomCircle: { bottom: -34, left: -22, width: 84, height: 84 },
}));
