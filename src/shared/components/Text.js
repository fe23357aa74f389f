import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { typography } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { insertNoBreakSpaces } from '../utils/text.js';
import { MaxFontScaleContext } from './FontScaleLimit.js';

const MAX_TITLE_FONT_SCALE = 1.5;

/** `variant` is a key of `typography`. `color` is a theme colour's name or a colour value. */
export function Text({ variant = 'body', color = 'text', style, children, ...textProps }) {
  const { colors } = useTheme();
  const maxScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'title' ? Math.min(maxScale, MAX_TITLE_FONT_SCALE) : maxScale
      }
      style={[typography[variant], { color: colors[color] ?? color }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
