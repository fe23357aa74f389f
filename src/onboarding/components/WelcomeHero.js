import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Artwork } from '../../content/Artwork.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { LanguageButton } from './LanguageButton.js';

const MIN_PICTURE_HEIGHT = 150;
const CORNER_RADIUS = 24;

/** The picture takes whatever height the rest of the screen leaves. */
export function WelcomeHero() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.hero}>
      <View
        style={[
          styles.picture,
          { minHeight: top + MIN_PICTURE_HEIGHT, paddingTop: top + spacing.sm },
        ]}
      >
        <Artwork name="inclined-plane" style={StyleSheet.absoluteFill} />
        <LanguageButton />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Text color="muted">{t('tagline')}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1 },
  picture: { flexGrow: 1, alignItems: 'flex-end', paddingHorizontal: spacing.page },
  text: {
    gap: spacing.xs,
    marginTop: -CORNER_RADIUS,
    paddingTop: spacing.page,
    paddingHorizontal: spacing.page,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
}));
