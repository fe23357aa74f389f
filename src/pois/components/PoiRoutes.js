import { useNavigation } from '@react-navigation/native';
import { listRoutesThroughPoi } from '../../content/contentRepository.js';
import { useContentQuery } from '../../content/useContent.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';

/** The trails and cruises that pass a poi. */
export function PoiRoutes({ poiId }) {
  const { t } = useTranslation('pois');
  const { localize, formatKilometers, formatDuration } = useLocale();
  const navigation = useNavigation();
  const { data: routes } = useContentQuery(['routesThroughPoi', poiId], (database) =>
    listRoutesThroughPoi(database, poiId),
  );

  if (!routes || routes.trails.length + routes.cruises.length === 0) {
    return null;
  }
  return (
    <Section title={t('routes.title')}>
      <RowGroup>
        {routes.trails.map((trail) => (
          <ListRow
            key={trail.id}
            leading={<IconTile icon="trail-sign" hue="green" />}
            title={localize(trail, 'name')}
            subtitle={`${t(`routes.${trail.type}`)} · ${formatKilometers(trail.length_km)}`}
            onPress={() => navigation.navigate('Trail', { id: trail.id })}
          />
        ))}
        {routes.cruises.map((cruise) => (
          <ListRow
            key={cruise.id}
            leading={<IconTile icon="boat" hue="blue" />}
            title={localize(cruise, 'title')}
            subtitle={[
              t('routes.cruise'),
              cruise.duration_min && formatDuration(cruise.duration_min),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('Cruise', { id: cruise.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
