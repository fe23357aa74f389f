import { Text as NativeText } from 'react-native';
import { typography } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { bindOneLetterWords } from '../utils/text.js';

/** `variant` is a key of `typography`. `color` is a theme colour's name or a colour value. */
export function Text({ variant = 'body', color = 'text', style, children, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      style={[typography[variant], { color: colors[color] ?? color }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? bindOneLetterWords(children) : children}
    </NativeText>
  );
}
