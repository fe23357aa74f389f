import { TextInput, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, shadows, spacing, typography } from '../../shared/theme/tokens.js';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme.js';

/** `leading` replaces the magnifier, and `children` are buttons at the end of the field. */
export function SearchField({ value, onChangeText, onSubmit, isFloating, leading, children }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, isFloating && styles.floating]}>
      {leading || <Icon name="search" size={20} color="muted" style={styles.icon} />}
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={80}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: { marginLeft: spacing.gap },
  floating: { borderColor: colors.card, boxShadow: shadows.floating },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
