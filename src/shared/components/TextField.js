import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { radii, spacing, typography } from '../theme/tokens.js';
import { createThemedStyles, useTheme } from '../theme/useTheme.js';
import { Text } from './Text.js';

/** A labelled input with `error`, or else `hint`, below it. */
export function TextField({ label, hint, error, style, onFocus, ...inputProps }) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        keyboardAppearance={theme.name}
        placeholderTextColor={theme.colors.muted}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        {...inputProps}
      />
      {Boolean(message) && (
        <Text variant="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : 'none'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
