import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII } from '@/theme';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={`${count} unread`} style={[styles.badge, style]}>
      <AppText variant="caption" color="onSolid" align="center">
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.dangerSolid,
    pointerEvents: 'none',
  },
}));
