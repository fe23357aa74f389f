import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '../../media/audio/MiniPlayer.js';
import { useNarrationPlayer } from '../../media/audio/useNarrationPlayer.js';
import { Card } from '../../shared/components/Card.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { Notice } from '../../shared/components/Notice.js';
import { useKeepAwake } from '../../shared/device/useKeepAwake.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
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

const MIN_UNCOVERED_MAP_HEIGHT = 96;
const MAX_ENLARGED_MAP_HEIGHT = 320;

// On a small phone the map grows with the banner. With large text too, the banner scrolls.
function MapArea({ route }) {
  const styles = useStyles();
  const [bannerHeight, setBannerHeight] = useState(0);
  const minHeight = Math.min(bannerHeight + MIN_UNCOVERED_MAP_HEIGHT, MAX_ENLARGED_MAP_HEIGHT);
  return (
    <View style={[styles.mapArea, { minHeight }]}>
      <TrackingMap route={route} topPadding={bannerHeight} />
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={styles.bannerFrame}
        contentContainerStyle={styles.bannerContent}
      >
        <FontScaleLimit maxScale={1.5}>
          <TrackingBanner route={route} />
        </FontScaleLimit>
      </ScrollView>
    </View>
  );
}

function CurrentNarration({ cue }) {
  const { language } = useLocale();
  const isPlayingOther = useNarrationPlayer(
    ({ narration }) =>
      narration !== null && (narration.id !== cue?.id || narration.language !== language),
  );
  if (isPlayingOther) {
    return (
      <Card isFlush>
        <MiniPlayer />
      </Card>
    );
  }
  return cue ? <NarrationCard cue={cue} /> : null;
}

function CourseNotice({ route }) {
  const { t } = useTranslation('routeTracking');
  if (route.isSchematic) {
    return <Notice title={t('schematic.title')} message={t('schematic.message')} />;
  }
  return route.record.type === 'water' && <Notice message={t('notForNavigation')} />;
}

/** The map and its banner stay fixed, while the session's details scroll beneath them. */
export function TrackingView({ route }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const cue = useRouteTracking((state) => findCue(route, state.currentCueId));
  useKeepAwake(useRouteTracking(isTracking));

  // Brings the text of a narration into view as it starts.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [cue]);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <FontScaleLimit>
        <TrackingHeader route={route} />
      </FontScaleLimit>
      <MapArea route={route} />
      <ScrollView
        ref={scrollRef}
        style={styles.details}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.page }]}
      >
        <FontScaleLimit maxScale={1.5}>
          <ProgressSummary route={route} />
        </FontScaleLimit>
        <CurrentNarration cue={cue} />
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
  mapArea: { height: '42%' },
  bannerFrame: { flexGrow: 0, maxHeight: '80%' },
  bannerContent: { padding: spacing.gap, paddingTop: 10 },
  details: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
}));
