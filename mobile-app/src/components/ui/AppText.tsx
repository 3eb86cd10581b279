import { createContext, use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Fills the free width of a row. */
  grow?: boolean;
}

/** The largest factor by which the system's text size applies. */
export const MaxFontScaleContext = createContext(2);

export function AppText({
  variant = 'body',
  color,
  align,
  grow,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const colorName = color ?? (variant === 'secondary' ? 'secondaryText' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        TEXT_STYLES[variant],
        { color: colors[colorName], textAlign: align, flexShrink: 1, minWidth: 0 },
        grow && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
