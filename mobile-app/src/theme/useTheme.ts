import { useColorScheme, type StyleSheet } from 'react-native';
import { useThemeStore } from '@/store/themeStore';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './palettes';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const preference = useThemeStore((state) => state.preference);
  return (preference === 'system' ? systemScheme : preference) === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
