import { uniq } from 'es-toolkit/array/uniq';
import { SourceList } from '../../content/SourceList.js';
import { useCatalog } from '../../content/useContent.js';
import { FavouriteButton } from '../../favourites/components/FavouriteButton.js';
import { Badge } from '../../shared/components/Badge.js';
import { DeferredContent } from '../../shared/components/DeferredContent.js';
import { DetailLayout } from '../../shared/components/DetailLayout.js';
import { FigureRow } from '../../shared/components/FigureRow.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Paragraphs } from '../../shared/components/Paragraphs.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSharing } from '../../shared/links/useSharing.js';
import { formatCoordinates } from '../../shared/utils/geo.js';
import { useCategoryTextColor } from '../hooks/useCategoryTextColor.js';
import { NearbyPois } from './NearbyPois.js';
import { PoiActions } from './PoiActions.js';
import { PoiFacts } from './PoiFacts.js';
import { PoiAudio, PoiHero, PoiPictures } from './PoiMedia.js';
import { PoiRoutes } from './PoiRoutes.js';

function SharePoiButton({ poi }) {
  const { t } = useTranslation('pois');
  const { localize } = useLocale();
  const { shareText } = useSharing();
  const coordinates = formatCoordinates(poi);
  const lines = [
    localize(poi, 'title'),
    poi.address,
    poi.is_approximate ? `${t('approximate')}: ${coordinates}` : coordinates,
  ];
  return (
    <IconButton
      variant="overlay"
      icon="share-outline"
      label={t('common:share')}
      onPress={() => shareText(lines.filter(Boolean).join('\n'))}
    />
  );
}

export function PoiDetails({ poi }) {
  const { t } = useTranslation('pois');
  const { localize } = useLocale();
  const municipality = useCatalog().municipalities.find(({ id }) => id === poi.municipality_id);
  const areaNames = uniq([poi.locality, municipality?.name ?? poi.locality]);
  const figures = poi.key_figures.map((figure) => ({
    value: localize(figure, 'value'),
    label: localize(figure, 'label'),
  }));

  return (
    <DetailLayout
      hero={<PoiHero poi={poi} />}
      eyebrow={`${localize(poi, 'type')} · ${areaNames.join(', ')}`}
      eyebrowColor={useCategoryTextColor(poi.category_id)}
      title={localize(poi, 'title')}
      actions={
        <>
          <SharePoiButton poi={poi} />
          <FavouriteButton poi={poi} variant="overlay" />
        </>
      }
    >
      {poi.is_approximate && (
        <Badge tone="warning" icon="help-circle-outline" label={t('approximate')} />
      )}
      {figures.length > 0 && <FigureRow figures={figures} />}
      <PoiAudio poi={poi} />
      <PoiActions poi={poi} />
      <Paragraphs text={localize(poi, 'description')} />
      <PoiPictures poi={poi} />
      <PoiFacts poi={poi} />
      <DeferredContent>
        <PoiRoutes poiId={poi.id} />
        <NearbyPois poi={poi} />
        <SourceList sources={poi.sources} />
      </DeferredContent>
    </DetailLayout>
  );
}
