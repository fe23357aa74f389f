import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSetting } from '../../shared/settings/useSetting.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';

/** Names the other language in that language, for a visitor who cannot read the current one. */
export function LanguageButton() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const [language, saveLanguage] = useSetting('language');
  const otherLanguage = language === 'pl' ? 'en' : 'pl';
  return (
    <Touchable
      accessibilityLanguage={otherLanguage}
      onPress={() => saveLanguage(otherLanguage)}
      style={styles.button}
    >
      <Icon name="globe-outline" size={18} color="onFill" />
      <Text variant="strong" color="onFill">
        {t('languageName', { lng: otherLanguage })}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
}));
