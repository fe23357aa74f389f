import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { MiniPlayer } from '../../media/audio/MiniPlayer.js';
import { useNarrationPlayer } from '../../media/audio/useNarrationPlayer.js';
import { MediaDownloadBar } from '../../media/pack/MediaDownloadBar.js';
import { TrackingBar } from '../../routeTracking/components/TrackingBar.js';
import { useRouteTracking } from '../../routeTracking/hooks/useRouteTracking.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { ToastObstacle } from '../../shared/components/ToastObstacle.js';

/** Bars for whatever is running. Three would fill a small phone, so the download's bar yields. */
function ActivityBars() {
  const isTracking = useRouteTracking((state) => Boolean(state.route));
  const isNarrating = useNarrationPlayer((state) => state.narration !== null);
  return (
    <>
      <MediaDownloadBar isHidden={isTracking || isNarrating} />
      <TrackingBar />
      <MiniPlayer />
    </>
  );
}

export function TabBar(tabBarProps) {
  return (
    <ToastObstacle extraHeight={-tabBarProps.insets.bottom}>
      <FontScaleLimit>
        <ActivityBars />
      </FontScaleLimit>
      <BottomTabBar {...tabBarProps} />
    </ToastObstacle>
  );
}
