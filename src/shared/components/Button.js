import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onFill' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  plain: { foreground: 'accentText' },
  plainDanger: { foreground: 'danger' },
};

/** `variant` is a key of `VARIANTS`. */
export function Button({ label, icon, variant = 'primary', isBusy, disabled, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="strong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
