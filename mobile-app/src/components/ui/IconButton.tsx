import { createThemedStyles, RADII, SIZES, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  iconSize?: number;
}

const ICON_COLORS = {
  plain: 'primary',
  muted: 'secondaryText',
  tinted: 'primaryText',
  header: 'onSolid',
  solid: 'onSolid',
  floating: 'primary',
} satisfies Record<string, ColorName>;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = 22,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  plain: {},
  muted: {},
  tinted: { backgroundColor: colors.primaryFill },
  header: { backgroundColor: colors.headerOverlay },
  solid: {
    width: SIZES.input,
    height: SIZES.input,
    borderRadius: RADII.input,
    backgroundColor: colors.primarySolid,
  },
  floating: {
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));
