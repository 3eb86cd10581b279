import { View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';

export interface HeaderStat {
  label: string;
  /** Undefined while the figure is unknown. */
  value: string | number | undefined;
  onPress?: () => void;
}

export function HeaderStats({ stats }: { stats: HeaderStat[] }) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {stats.map(({ label, value, onPress }) => {
        const content = (
          <>
            <Row gap="xs" justify="space-between">
              <AppText variant="title" color="onSolid">
                {value?.toLocaleString() ?? '–'}
              </AppText>
              {onPress && <Icon name="chevron-forward" size={14} color="onSolidMuted" />}
            </Row>
            <AppText variant="secondary" color="onSolid">
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={styles.tile}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={styles.tile}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '27%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.headerOverlay,
  },
}));
