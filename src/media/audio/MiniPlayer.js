import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { ProgressLine } from '../../shared/components/ProgressLine.js';
import { Text } from '../../shared/components/Text.js';
import { ToastObstacle } from '../../shared/components/ToastObstacle.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { Thumbnail } from '../gallery/Thumbnail.js';
import { PlayPauseButton } from './PlayPauseButton.js';
import { useNarrationPlayer } from './useNarrationPlayer.js';

/** Returns the current narration, or null if the open screen has its audio card. */
function useBarNarration() {
  const navigation = useContext(NavigationContainerRefContext);
  const { language } = useLocale();
  const narration = useNarrationPlayer((state) => state.narration);
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const route = narration && navigation.getCurrentRoute();
    const isPoiOpen = route?.name === 'Poi' && route.params.id === narration.poiId;
    return isPoiOpen && narration.language === language ? null : narration;
  });
}

function PlaybackProgress() {
  const progress = useNarrationPlayer(
    (state) => state.durationSeconds && state.positionSeconds / state.durationSeconds,
  );
  return <ProgressLine progress={progress} />;
}

function NarrationSummary({ narration }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  // The container navigates in the focused stack. `useNavigation` would cover the tab bar.
  const navigation = useContext(NavigationContainerRefContext);
  const isPaused = useNarrationPlayer((state) => state.status === 'paused');
  const status = t(isPaused ? 'paused' : 'title');
  const Container = narration.poiId ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={t('openPoi', { title: narration.title, status })}
      onPress={narration.poiId && (() => navigation.navigate('Poi', { id: narration.poiId }))}
      style={styles.summary}
    >
      <Thumbnail pictureKey={narration.coverKey} artwork={narration.artwork} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {narration.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {status}
        </Text>
      </View>
    </Container>
  );
}

function NarrationBar({ narration, bottomInset }) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const { narrationPlayer } = useRuntime();
  return (
    <View testID="mini-player" style={[styles.bar, { paddingBottom: bottomInset }]}>
      <PlaybackProgress />
      <View style={styles.row}>
        <NarrationSummary narration={narration} />
        <PlayPauseButton narration={narration} />
        <IconButton icon="close" color="muted" label={t('stop')} onPress={narrationPlayer.stop} />
      </View>
    </View>
  );
}

/** The current narration's bar, for above the tab bar. */
export function MiniPlayer() {
  const narration = useBarNarration();
  return narration && <NarrationBar narration={narration} />;
}

/** Puts the bar below a screen that covers the tab bar. The bar then clears the home indicator. */
export function MiniPlayerLayout({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const narration = useBarNarration();
  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={narration ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {narration && (
        <ToastObstacle extraHeight={-insets.bottom}>
          <FontScaleLimit>
            <NarrationBar narration={narration} bottomInset={insets.bottom} />
          </FontScaleLimit>
        </ToastObstacle>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1 },
  bar: { backgroundColor: colors.card },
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
