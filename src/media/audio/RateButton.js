import { View } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { radii } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useNarrationPlayer } from './useNarrationPlayer.js';

const FAST_RATE = 1.25;

/** Switches between the normal and the fast rate. */
export function RateButton() {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const { language } = useLocale();
  const { narrationPlayer } = useRuntime();
  const rate = useNarrationPlayer((state) => state.rate);
  const rateText = `${rate.toLocaleString(language)}×`;
  return (
    <Touchable
      aria-label={t('speed', { rate: rateText })}
      onPress={() => narrationPlayer.setRate(rate === FAST_RATE ? 1 : FAST_RATE)}
      style={styles.button}
    >
      <View style={styles.pill}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {rateText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { justifyContent: 'center' },
  pill: {
    minWidth: 52,
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
}));
