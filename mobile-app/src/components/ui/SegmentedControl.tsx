import { View } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING, type ColorName } from '@/theme';
import type { Option } from '@/utils/labels';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: (Option<Value> & { icon?: IconName })[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOnHeader,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedColor: ColorName = isOnHeader ? 'primarySolid' : 'primary';
  const unselectedColor: ColorName = isOnHeader ? 'onSolid' : 'secondaryText';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnHeader && styles.headerTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : unselectedColor;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.segment,
                isSelected && (isOnHeader ? styles.headerSelected : styles.selected),
              ]}
            >
              {option.icon && <Icon name={option.icon} size={14} color={color} />}
              <AppText variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.input,
    backgroundColor: colors.inputFill,
  },
  headerTrack: { backgroundColor: colors.headerOverlay },
  touchTarget: { flexGrow: 1, minWidth: SIZES.button, minHeight: SIZES.input, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
  },
  selected: {
    backgroundColor: colors.card,
    boxShadow: `0px 0px 0px 1px ${colors.divider}, ${colors.cardShadow}`,
  },
  headerSelected: { backgroundColor: colors.onSolid },
  label: { fontWeight: '700' },
}));
