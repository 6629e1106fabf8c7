import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds one style sheet for each scheme and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
