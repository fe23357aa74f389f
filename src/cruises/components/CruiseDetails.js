import { StyleSheet } from 'react-native';
import { Artwork } from '../../content/Artwork.js';
import { SourceList } from '../../content/SourceList.js';
import { RouteTrackingButton } from '../../routeTracking/components/RouteTrackingButton.js';
import { hasGeometry } from '../../routeTracking/utils/trackedRoute.js';
import { Button } from '../../shared/components/Button.js';
import { ButtonRow, ROW_BUTTON_STYLE } from '../../shared/components/ButtonRow.js';
import { DeferredContent } from '../../shared/components/DeferredContent.js';
import { DetailLayout } from '../../shared/components/DetailLayout.js';
import { ExpandableText } from '../../shared/components/ExpandableText.js';
import { FigureRow } from '../../shared/components/FigureRow.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { LevelProfileCard } from '../../trails/components/LevelProfileCard.js';
import { RouteHero } from '../../trails/components/RouteHero.js';
import { WaypointList } from '../../trails/components/WaypointList.js';
import { useWaypoints } from '../../trails/hooks/useWaypoints.js';
import { WaterWarning } from '../../weather/components/WaterWarning.js';
import { WeatherOutlook } from '../../weather/components/WeatherOutlook.js';
import { CruisePorts } from './CruisePorts.js';
import { CruiseTimetable } from './CruiseTimetable.js';
import { SeasonBadge } from './SeasonBadge.js';

export function CruiseDetails({ cruise }) {
  const { t } = useTranslation('cruises');
  const { localize, formatDuration } = useLocale();
  const { openLink } = useLinks();
  const waypoints = useWaypoints(cruise);
  const hasRoute = hasGeometry(cruise);
  const figures = [
    cruise.duration_min && { value: formatDuration(cruise.duration_min), label: t('duration') },
    { value: t(cruise.is_round_trip ? 'roundTrip' : 'oneWay'), label: t('tripType') },
  ];

  return (
    <DetailLayout
      hero={
        hasRoute ? (
          <RouteHero route={cruise} waypoints={waypoints} />
        ) : (
          <Artwork name={cruise.artwork} style={StyleSheet.absoluteFill} />
        )
      }
      isHeroLight={hasRoute}
      eyebrow={cruise.operator}
      title={localize(cruise, 'title')}
    >
      <FigureRow figures={figures.filter(Boolean)} />
      <WaterWarning municipalityIds={cruise.municipality_ids} />
      <ButtonRow>
        {hasRoute && (
          <RouteTrackingButton routeType="cruises" routeId={cruise.id} style={ROW_BUTTON_STYLE} />
        )}
        <Button
          role="link"
          variant={hasRoute ? 'secondary' : 'primary'}
          icon="open-outline"
          label={t('tickets')}
          onPress={() => openLink(cruise.website)}
          style={ROW_BUTTON_STYLE}
        />
      </ButtonRow>
      <SeasonBadge cruise={cruise} />
      <LevelProfileCard profile={cruise.level_profile} />
      <ExpandableText text={localize(cruise, 'description')} />
      <DeferredContent>
        <CruiseTimetable cruise={cruise} />
        <WeatherOutlook municipalityId={cruise.municipality_ids[0]} />
        <CruisePorts cruise={cruise} />
        <WaypointList waypoints={waypoints} isSchematic={cruise.is_schematic} />
        <SourceList sources={cruise.sources} />
      </DeferredContent>
    </DetailLayout>
  );
}
