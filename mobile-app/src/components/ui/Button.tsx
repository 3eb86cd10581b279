import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING, useColors, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Blocks presses without changing the look. */
  ignoresPresses?: boolean;
  /** Shares the width of a row equally, or in proportion to the labels with `byLabel`. */
  grow?: boolean | 'byLabel';
  style?: StyleProp<ViewStyle>;
}

const VARIANTS = {
  primary: { gradient: 'primaryGradient', content: 'onSolid' },
  danger: { gradient: 'dangerGradient', content: 'onSolid' },
  outline: { gradient: undefined, content: 'primary' },
  dangerOutline: { gradient: undefined, content: 'dangerText' },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  isDisabled = false,
  ignoresPresses = false,
  grow,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { gradient, content } = VARIANTS[variant];
  const contentColor: ColorName = isDisabled ? 'secondaryText' : content;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || ignoresPresses}
      onPress={onPress}
      style={[
        styles.button,
        !gradient && styles.outline,
        isDisabled && styles.disabled,
        isCompact && styles.compact,
        grow && styles.grow,
        grow === true && styles.equalWidth,
        style,
      ]}
    >
      {gradient && !isDisabled && (
        <LinearGradient
          colors={colors[gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'cardTitle'} color={contentColor} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  gradient: { borderRadius: RADII.card },
  outline: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.card },
  disabled: { borderWidth: 0, backgroundColor: colors.neutralFill },
  compact: { minHeight: SIZES.touchTarget },
  equalWidth: { flexBasis: '45%' },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
}));
