import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { Card } from '../../shared/components/Card.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useIsNarrowLayout } from '../../shared/components/useIsNarrowLayout.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';

const FEATURED_POI_ID = 'buczyniec-plane';

export function StartHereCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('Poi', { id: FEATURED_POI_ID })}
      style={styles.card}
    >
      {!isNarrow && <Artwork name="inclined-plane" style={styles.artwork} />}
      <View style={styles.text}>
        <Text variant="label" color="accentText">
          {t('startHere.eyebrow')}
        </Text>
        <Text variant="strong">{t('startHere.title')}</Text>
        <Text variant="caption" color="muted">
          {t('startHere.subtitle')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.gap },
  artwork: { width: '29%', alignSelf: 'stretch' },
  text: { flex: 1, paddingLeft: spacing.gap, paddingVertical: spacing.sm },
});
