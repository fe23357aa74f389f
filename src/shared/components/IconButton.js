import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  plain: { foreground: 'text' },
  secondary: { background: 'raised', foreground: 'text' },
  primary: { background: 'accent', foreground: 'onFill' },
  overlay: { background: 'overlay', foreground: 'onFill' },
};

/** `label` is the screen reader's name for it. The 'overlay' variant lies on a picture or map. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
