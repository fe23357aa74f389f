import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../shared/components/Notice.js';
import { useKeepAwake } from '../../shared/device/useKeepAwake.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { findCue } from '../utils/narrationQueue.js';
import { isTracking } from '../utils/sessionState.js';
import { LevelCard } from './LevelCard.js';
import { MissedNarrations } from './MissedNarrations.js';
import { NarrationCard } from './NarrationCard.js';
import { ProgressSummary } from './ProgressSummary.js';
import { TrackingBanner } from './TrackingBanner.js';
import { TrackingHeader } from './TrackingHeader.js';
import { TrackingMap } from './TrackingMap.js';
import { TrackingOptions } from './TrackingOptions.js';
import { WaypointList } from './WaypointList.js';

const MIN_UNCOVERED_MAP_HEIGHT = 110;

function MapArea({ route }) {
  const styles = useStyles();
  const [bannerHeight, setBannerHeight] = useState(0);
  return (
    <View style={[styles.mapArea, { minHeight: bannerHeight + MIN_UNCOVERED_MAP_HEIGHT }]}>
      <TrackingMap route={route} topPadding={bannerHeight} />
      <View
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={styles.bannerFrame}
      >
        <TrackingBanner route={route} />
      </View>
    </View>
  );
}

function CurrentNarration({ route }) {
  const cue = useRouteTracking((state) => findCue(route, state.currentCueId));
  return cue ? <NarrationCard cue={cue} /> : null;
}

function CourseNotice({ route }) {
  const { t } = useTranslation('routeTracking');
  if (route.isSchematic) {
    return <Notice title={t('schematic.title')} message={t('schematic.message')} />;
  }
  return route.record.type === 'water' && <Notice message={t('notForNavigation')} />;
}

/** The map and its banner stay in place, while the trip's details scroll beneath them. */
export function TrackingView({ route }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useKeepAwake(useRouteTracking(isTracking));
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <TrackingHeader route={route} />
      <MapArea route={route} />
      <ScrollView
        style={styles.details}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.page }]}
      >
        <ProgressSummary route={route} />
        <CurrentNarration route={route} />
        <MissedNarrations route={route} />
        {route.record.level_profile.length > 0 && <LevelCard route={route} />}
        <TrackingOptions route={route} />
        {route.waypoints.length > 0 && <WaypointList route={route} />}
        <CourseNotice route={route} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: {
    flex: 9,
    marginHorizontal: spacing.sm,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  bannerFrame: { padding: spacing.sm, paddingBottom: 0 },
  details: { flex: 10 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
}));
