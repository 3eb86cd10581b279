import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, role = 'button', isSelected }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onSolid" />}
      {icon && !isSelected && <Icon name={icon} size={18} color="primary" />}
      <AppText variant="label" color={isSelected ? 'onSolid' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: 256,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primarySolid, backgroundColor: colors.primarySolid },
}));
