import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from 'react-native';

import {type Colors, darkColors, lightColors} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = {isDark: false, colors: lightColors};
const darkTheme: Theme = {isDark: true, colors: darkColors};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per colour scheme and returns a hook that picks the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  getStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
