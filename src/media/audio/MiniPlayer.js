import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../shared/components/IconButton.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { Thumbnail } from '../gallery/Thumbnail.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { useNarrationPlayer } from './useNarrationPlayer.js';

function useIsPoiOpen(poiId) {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const route = poiId ? navigation.getCurrentRoute() : undefined;
    return route?.name === 'Poi' && route.params.id === poiId;
  });
}

function ProgressLine() {
  const styles = useStyles();
  const progress = useNarrationPlayer(
    (state) => state.durationSeconds && state.positionSeconds / state.durationSeconds,
  );
  return (
    <View style={styles.track}>
      <View style={[styles.progress, { width: `${progress * 100}%` }]} />
    </View>
  );
}

function NarrationSummary({ narration }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  // The container navigates in the focused stack. `useNavigation` would cover the tab bar.
  const navigation = useContext(NavigationContainerRefContext);
  const isPaused = useNarrationPlayer((state) => state.status === 'paused');
  const Container = narration.poiId ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={t('openPoi', { title: narration.title })}
      onPress={() => navigation.navigate('Poi', { id: narration.poiId })}
      style={styles.summary}
    >
      <Thumbnail pictureKey={narration.coverKey} artwork={narration.artwork} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {narration.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t(isPaused ? 'paused' : 'title')}
        </Text>
      </View>
    </Container>
  );
}

/** A bar for the current narration. Its own place's screen has the audio card instead. */
export function MiniPlayer() {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const { narrationPlayer } = useRuntime();
  const narration = useNarrationPlayer((state) => state.narration);
  const isPoiOpen = useIsPoiOpen(narration?.poiId);
  if (!narration || isPoiOpen) {
    return null;
  }
  return (
    <View testID="mini-player" style={styles.bar}>
      <ProgressLine />
      <View style={styles.row}>
        <NarrationSummary narration={narration} />
        <PlayPauseButton narration={narration} />
        <IconButton icon="close" color="muted" label={t('stop')} onPress={narrationPlayer.stop} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  track: { height: 2, backgroundColor: colors.raised },
  progress: { height: 2, backgroundColor: colors.accentText },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  cover: { width: 40, height: 40, borderRadius: radii.small },
  texts: { flex: 1 },
  title: { fontSize: 15 },
}));
