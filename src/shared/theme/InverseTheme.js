import { THEMES } from './tokens.js';
import { ThemeContext, useTheme } from './useTheme.js';

/** Gives `children` the opposite theme, so that they stand out from the cards around them. */
export function InverseTheme({ children }) {
  const { isDark } = useTheme();
  return <ThemeContext value={isDark ? THEMES.light : THEMES.dark}>{children}</ThemeContext>;
}
