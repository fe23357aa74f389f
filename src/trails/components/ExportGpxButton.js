import { Button } from '../../shared/components/Button.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSharing } from '../../shared/links/useSharing.js';
import { createGpx } from '../utils/gpx.js';

export function ExportGpxButton({ trail, waypoints }) {
  const { t } = useTranslation('trails');
  const { localize } = useLocale();
  const { shareFile } = useSharing();

  function convertWaypoint({ poi }) {
    const type = localize(poi, 'type');
    return {
      lat: poi.lat,
      lon: poi.lon,
      name: localize(poi, 'title'),
      description: poi.is_approximate ? `${type}. ${t('pois:approximate')}` : type,
    };
  }

  function exportTrail() {
    const text = createGpx({
      name: localize(trail, 'name'),
      description: t(trail.type === 'water' ? 'notices.water' : 'types.land'),
      waypoints: waypoints.map(convertWaypoint),
      geometry: trail.geometry,
      isSchematic: trail.is_schematic,
    });
    shareFile({ fileName: `${trail.id}.gpx`, mimeType: 'application/gpx+xml', text });
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t(trail.is_schematic ? 'exportWaypoints' : 'exportTrack')}
      onPress={exportTrail}
    />
  );
}
