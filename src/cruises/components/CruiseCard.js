import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { Badge } from '../../shared/components/Badge.js';
import { Card } from '../../shared/components/Card.js';
import { FactRow } from '../../shared/components/FactRow.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { formatSeason } from '../utils/season.js';

/** `cruise` comes from the catalog. */
export function CruiseCard({ cruise }) {
  const { t } = useTranslation('cruises');
  const locale = useLocale();
  const navigation = useNavigation();
  const tripType = t(cruise.is_round_trip ? 'roundTrip' : 'oneWay');
  return (
    <Card isFlush onPress={() => navigation.navigate('Cruise', { id: cruise.id })}>
      <View style={styles.header}>
        <Artwork name={cruise.artwork} style={StyleSheet.absoluteFill} />
        {cruise.duration_min && (
          <Badge
            tone="overlay"
            icon="time-outline"
            label={locale.formatDuration(cruise.duration_min)}
          />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="heading">{locale.localize(cruise, 'title')}</Text>
        <FactRow
          icon="boat-outline"
          text={`${t('departsFrom', { locality: cruise.port_locality })} · ${tripType}`}
        />
        <FactRow icon="calendar-outline" text={formatSeason(t, cruise, locale)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { aspectRatio: 16 / 7, padding: spacing.gap },
  text: { gap: 6, padding: 14 },
});
