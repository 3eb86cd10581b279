import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors } from '@/theme';

interface SegmentedProgressProps {
  label: string;
  completedCount: number;
  segmentCount: number;
  isOnHeader?: boolean;
}

export function SegmentedProgress({
  label,
  completedCount,
  segmentCount,
  isOnHeader,
}: SegmentedProgressProps) {
  const colors = useColors();
  const completedColor = isOnHeader ? colors.onSolid : colors.primary;
  const remainingColor = isOnHeader ? colors.headerTrack : colors.divider;

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.round },
});
