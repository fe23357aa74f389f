import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { spacing } from '../../shared/theme/tokens.js';

const LINK_URLS = {
  provider: 'https://open-meteo.com/',
  licence: 'https://creativecommons.org/licenses/by/4.0/',
};

/** Open-Meteo's licence requires these links wherever its data is shown. */
export function Attribution() {
  const { t } = useTranslation('weather');
  const { openLink } = useLinks();
  return (
    <View style={styles.links}>
      {Object.entries(LINK_URLS).map(([name, url]) => (
        <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.link}>
          <Text variant="caption" color="muted" style={styles.text}>
            {t(`attribution.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  link: { flexShrink: 1, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
