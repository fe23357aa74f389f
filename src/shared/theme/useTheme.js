import { mapValues } from 'es-toolkit/object/mapValues';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from './tokens.js';

export const ThemeContext = createContext(THEMES.dark);

/** Returns `{ name, isDark, colors }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Creates one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles(defineStyles) {
  const stylesByTheme = mapValues(THEMES, (theme) => StyleSheet.create(defineStyles(theme.colors)));
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
