import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of the parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...viewProps }: FlexProps) {
  return (
    <View
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...flexProps}
    />
  );
}

/** A row that scrolls sideways, through the 16-point margin of its page or card. */
export function ScrollRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  scrollRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollRowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
