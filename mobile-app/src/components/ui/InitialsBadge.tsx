import { View } from 'react-native';
import { createThemedStyles, RADII } from '@/theme';
import { AppText } from './AppText';

interface InitialsBadgeProps {
  name: string;
  isOnHeader?: boolean;
}

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function InitialsBadge({ name, isOnHeader }: InitialsBadgeProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, isOnHeader && styles.onHeader]}>
      <AppText
        allowFontScaling={false}
        variant={isOnHeader ? 'sheetTitle' : 'cardTitle'}
        color={isOnHeader ? 'primarySolid' : 'primaryText'}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryFill,
  },
  onHeader: { width: 64, height: 64, backgroundColor: colors.onSolid },
}));
