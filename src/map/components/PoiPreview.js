import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FavouriteButton } from '../../favourites/components/FavouriteButton.js';
import { ListenButton } from '../../pois/components/ListenButton.js';
import { PoiThumbnail } from '../../pois/components/PoiThumbnail.js';
import { useCategoryTextColor } from '../../pois/hooks/useCategoryTextColor.js';
import { Button } from '../../shared/components/Button.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Text } from '../../shared/components/Text.js';
import { useIsNarrowLayout } from '../../shared/components/useIsNarrowLayout.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { useFocusedFix } from '../hooks/useFocusedFix.js';

function PositionCaption({ poi }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useLocale();
  const fix = useFocusedFix();
  const distanceText =
    fix && t('sheet.distance', { distance: formatDistance(calculateDistanceMeters(fix, poi)) });
  const parts = [poi.locality, poi.is_approximate ? t('pois:approximate') : distanceText];
  return (
    <Text variant="caption" color="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

/** The sheet's content for one poi. */
export function PoiPreview({ poi, onClose }) {
  const { t } = useTranslation('map');
  const { localize } = useLocale();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const categoryColor = useCategoryTextColor(poi.category_id);
  return (
    <>
      <View style={styles.summary}>
        {!isNarrow && <PoiThumbnail poi={poi} size={80} />}
        <View style={styles.text}>
          <Text variant="caption" color={categoryColor}>
            {localize(poi, 'type')}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            {localize(poi, 'title')}
          </Text>
          <PositionCaption poi={poi} />
        </View>
        <IconButton
          icon="close"
          color="muted"
          label={t('common:close')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('sheet.details')}
          onPress={() => navigation.navigate('Poi', { id: poi.id })}
          style={styles.details}
        />
        <ListenButton poiId={poi.id} variant="secondary" size={50} style={styles.action} />
        <FavouriteButton poi={poi} variant="secondary" size={50} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.page,
  },
  text: { flex: 1, gap: 2 },
  close: { alignSelf: 'flex-start', marginLeft: -spacing.gap, marginRight: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
  },
  details: { flexGrow: 1 },
  action: { borderRadius: radii.control },
});
