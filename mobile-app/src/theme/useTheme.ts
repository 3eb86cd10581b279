import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './palettes';

export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(IsDarkThemeContext);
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
