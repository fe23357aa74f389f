import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { useRecord } from '../../../content/useContent.js';
import { RouteMap } from '../../../map/components/RouteMap.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useLocationFix } from '../../../shared/location/useLocation.js';

/** Of the stops that share a position, only the current or else the first has a marker. */
function createMarkers(stops, currentIndex, localize) {
  const markers = stops.map((stop, index) => ({
    id: stop.id,
    lat: stop.lat,
    lon: stop.lon,
    label: String(index + 1),
    title: localize(stop, 'title'),
    state: index < currentIndex ? 'done' : undefined,
  }));
  const currentMarker = { ...markers[currentIndex], state: 'active' };
  return uniqBy([currentMarker, ...markers], ({ lat, lon }) => `${lat},${lon}`).reverse();
}

/** The quest's stops and the team's position, on the trail's line if the guide still has it. */
export function StopMap({ quest, stopIndex, style }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const trail = useRecord('trails', quest.trail_id).data;
  const fix = useLocationFix();
  const markers = useMemo(
    () => createMarkers(quest.stops, stopIndex, localize),
    [localize, quest, stopIndex],
  );
  return (
    <RouteMap
      geometry={trail?.geometry}
      isSchematic={trail?.is_schematic}
      markers={markers}
      position={fix}
      accessibilityLabel={t('play.mapLabel')}
      style={style}
    />
  );
}
