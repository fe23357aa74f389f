import { useNavigation } from '@react-navigation/native';
import { listNearbyPois } from '../../content/contentRepository.js';
import { useContentQuery } from '../../content/useContent.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { PoiRow } from './PoiRow.js';

const NEARBY_COUNT = 5;
const SAME_SITE_METERS = 20;

export function NearbyPois({ poi }) {
  const { t } = useTranslation('pois');
  const { localize, formatDistance } = useLocale();
  const navigation = useNavigation();
  const { data: nearbyPois } = useContentQuery(
    ['nearbyPois', poi.id, poi.lat, poi.lon],
    (database) => listNearbyPois(database, poi, NEARBY_COUNT),
  );

  function describeDistance(otherPoi) {
    if (poi.is_approximate || otherPoi.is_approximate) {
      return otherPoi.locality;
    }
    const meters = calculateDistanceMeters(poi, otherPoi);
    return meters < SAME_SITE_METERS ? t('nearby.sameSite') : formatDistance(meters);
  }

  if (!nearbyPois?.length) {
    return null;
  }
  return (
    <Section title={t('nearby.title')}>
      <RowGroup>
        {nearbyPois.map((otherPoi) => (
          <PoiRow
            key={otherPoi.id}
            poi={otherPoi}
            subtitle={`${localize(otherPoi, 'type')} · ${describeDistance(otherPoi)}`}
            onPress={() => navigation.push('Poi', { id: otherPoi.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
