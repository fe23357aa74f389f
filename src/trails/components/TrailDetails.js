import { useNavigation } from '@react-navigation/native';
import { SourceList } from '../../content/SourceList.js';
import { PlayQuestButton } from '../../quests/components/PlayQuestButton.js';
import { RouteTrackingButton } from '../../routeTracking/components/RouteTrackingButton.js';
import { ButtonRow, ROW_BUTTON_STYLE } from '../../shared/components/ButtonRow.js';
import { DeferredContent } from '../../shared/components/DeferredContent.js';
import { DetailLayout } from '../../shared/components/DetailLayout.js';
import { ExpandableText } from '../../shared/components/ExpandableText.js';
import { FigureRow } from '../../shared/components/FigureRow.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Notice } from '../../shared/components/Notice.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { WaterWarning } from '../../weather/components/WaterWarning.js';
import { WeatherOutlook } from '../../weather/components/WeatherOutlook.js';
import { useWaypoints } from '../hooks/useWaypoints.js';
import { ExportGpxButton } from './ExportGpxButton.js';
import { LevelProfileCard } from './LevelProfileCard.js';
import { RouteHero } from './RouteHero.js';
import { WaypointList } from './WaypointList.js';

function TrailNotices({ trail }) {
  const { t } = useTranslation('trails');
  return (
    <>
      {trail.is_schematic && (
        <Notice
          icon="analytics-outline"
          title={t('notices.schematicTitle')}
          message={t('notices.schematic')}
        />
      )}
      {trail.is_devised && <Notice icon="footsteps-outline" message={t('notices.devised')} />}
      {trail.type === 'water' && <Notice icon="help-buoy-outline" message={t('notices.water')} />}
    </>
  );
}

export function TrailDetails({ trail }) {
  const { t } = useTranslation('trails');
  const { localize, formatKilometers } = useLocale();
  const navigation = useNavigation();
  const waypoints = useWaypoints(trail);
  const figures = [
    { value: formatKilometers(trail.length_km), label: t('figures.length') },
    { value: trail.object_ids.length, label: t('figures.pois') },
    { value: t(`activities.${trail.activity}`), label: t('figures.activity') },
  ];

  return (
    <DetailLayout
      hero={<RouteHero route={trail} waypoints={waypoints} />}
      isHeroLight
      eyebrow={t(`types.${trail.type}`)}
      title={localize(trail, 'name')}
      actions={
        <IconButton
          variant="overlay"
          icon="expand"
          label={t('pois:showOnMap')}
          onPress={() => navigation.navigate('Map', { trailId: trail.id })}
        />
      }
    >
      <FigureRow figures={figures} />
      {trail.type === 'water' && <WaterWarning municipalityIds={trail.municipality_ids} />}
      <ButtonRow>
        <RouteTrackingButton routeType="trails" routeId={trail.id} style={ROW_BUTTON_STYLE} />
        <PlayQuestButton trailId={trail.id} style={ROW_BUTTON_STYLE} />
      </ButtonRow>
      <LevelProfileCard profile={trail.level_profile} />
      <ExpandableText text={localize(trail, 'description')} />
      <TrailNotices trail={trail} />
      <DeferredContent>
        <WaypointList waypoints={waypoints} isSchematic={trail.is_schematic} />
        <WeatherOutlook municipalityId={trail.municipality_ids[0]} />
        <ExportGpxButton trail={trail} waypoints={waypoints} />
        <SourceList sources={trail.sources} />
      </DeferredContent>
    </DetailLayout>
  );
}
