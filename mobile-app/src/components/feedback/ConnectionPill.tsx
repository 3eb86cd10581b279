import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useConnectionStatus } from '@/hooks/useConnection';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const STATUS_LABELS = { live: 'Live', connecting: 'Connecting', offline: 'Offline' };

export function ConnectionPill() {
  const styles = useStyles();
  const status = useConnectionStatus();
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, status === 'live' && styles.liveDot]} />
      <AppText variant="caption" color="onSolid">
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.headerOverlay,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: colors.offlineDot },
  liveDot: { backgroundColor: colors.liveDot },
}));
