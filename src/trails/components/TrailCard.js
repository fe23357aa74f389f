import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { Card } from '../../shared/components/Card.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useIsNarrowLayout } from '../../shared/components/useIsNarrowLayout.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { ACTIVITY_ICONS } from '../utils/trailList.js';

export function TrailCard({ trail }) {
  const { t } = useTranslation('trails');
  const { localize, formatKilometers } = useLocale();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const color = trail.type === 'water' ? 'accentText' : 'success';
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('Trail', { id: trail.id })}
      style={styles.card}
    >
      {!isNarrow && <Artwork name={trail.artwork} style={styles.artwork} />}
      <View style={styles.text}>
        <View style={styles.eyebrow}>
          <Icon name={ACTIVITY_ICONS[trail.activity]} size={15} color={color} />
          <Text variant="label" color={color} style={styles.eyebrowText}>
            {t(`types.${trail.type}`)} · {t(`activities.${trail.activity}`)}
          </Text>
        </View>
        <Text variant="strong">{localize(trail, 'name')}</Text>
        <Text variant="caption" color="muted">
          {formatKilometers(trail.length_km)} · {t('poiCount', { count: trail.object_ids.length })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 108, flexDirection: 'row' },
  artwork: { width: '32%' },
  text: { flex: 1, justifyContent: 'center', gap: 3, padding: spacing.gap },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  eyebrowText: { flexShrink: 1 },
});
