import { StyleSheet, useColorScheme } from 'react-native';

import { COLOR_SCHEMES, type ColorScheme } from './colors';

export interface Theme {
  colors: ColorScheme;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: COLOR_SCHEMES.light, isDark: false };
const DARK_THEME: Theme = { colors: COLOR_SCHEMES.dark, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once for each scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorScheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
