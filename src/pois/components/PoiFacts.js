import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { createPhoneUrl, formatWebsite } from '../../shared/links/links.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { formatCoordinates } from '../../shared/utils/geo.js';

export function PoiFacts({ poi }) {
  const { t } = useTranslation('pois');
  const { localize } = useLocale();
  const { openLink } = useLinks();
  const openingText = localize(poi, 'opening_text');
  return (
    <Section title={t('facts.title')}>
      <RowGroup>
        {openingText && (
          <ListRow icon="time-outline" title={openingText} subtitle={t('facts.opening')} />
        )}
        {poi.address && (
          <ListRow icon="home-outline" title={poi.address} subtitle={t('facts.address')} />
        )}
        {poi.phone && (
          <ListRow
            role="link"
            icon="call-outline"
            title={poi.phone}
            subtitle={t('facts.phone')}
            onPress={() => openLink(createPhoneUrl(poi.phone))}
          />
        )}
        {poi.website && (
          <ListRow
            role="link"
            icon="globe-outline"
            title={formatWebsite(poi.website)}
            subtitle={t('facts.website')}
            onPress={() => openLink(poi.website)}
          />
        )}
        <ListRow
          icon="location-outline"
          title={formatCoordinates(poi)}
          subtitle={t(poi.is_approximate ? 'facts.approximatePosition' : 'facts.coordinates')}
        />
      </RowGroup>
    </Section>
  );
}
