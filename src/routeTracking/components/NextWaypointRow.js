import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../media/gallery/Thumbnail.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { useNextWaypoint } from '../hooks/useWaypointDistances.js';

const PICTURE_SIZE = 52;

function RowContent({ picture, distance, caption, title }) {
  return (
    <>
      {picture}
      <View style={styles.texts}>
        <View style={styles.distanceRow}>
          <Text variant="title" style={styles.distance}>
            {distance}
          </Text>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
      </View>
    </>
  );
}

/** The next poi, which opens its page, or the route's end after the last poi. */
export function NextWaypointRow({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const { poi, distance } = useNextWaypoint(route) ?? {};
  if (!poi) {
    return (
      <View accessible style={styles.row}>
        <RowContent
          picture={<IconTile icon="flag" hue="green" size={PICTURE_SIZE} />}
          distance={distance}
          title={t('routeEnd')}
        />
      </View>
    );
  }
  const title = localize(poi, 'title');
  const caption = t(route.isSchematic && !poi.is_approximate ? 'straightLine' : 'nextPlace');
  return (
    <Touchable
      aria-label={`${distance}, ${caption}: ${title}`}
      onPress={() => navigation.navigate('Poi', { id: poi.id })}
      style={styles.row}
    >
      <RowContent
        picture={
          <Thumbnail pictureKey={poi.photo_keys[0]} artwork={poi.artwork} style={styles.picture} />
        }
        distance={distance}
        caption={caption}
        title={title}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 10 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.small },
  texts: { flex: 1 },
  distanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  distance: { fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
});
