import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentState } from '../content/useContent.js';
import { useMediaPackCommand } from '../media/pack/useMediaPack.js';
import { Button } from '../shared/components/Button.js';
import { FontScaleLimit } from '../shared/components/FontScaleLimit.js';
import { useNetworkRestriction } from '../shared/device/useDevice.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useRuntime } from '../shared/runtime/useRuntime.js';
import { useSetting } from '../shared/settings/useSetting.js';
import { SCROLL_EVENT_THROTTLE_MS, spacing } from '../shared/theme/tokens.js';
import { createThemedStyles } from '../shared/theme/useTheme.js';
import { DownloadChoices } from './components/DownloadChoices.js';
import { WelcomeHero } from './components/WelcomeHero.js';

/** The first run: the guide installs while the visitor chooses what else to download. */
export function WelcomeScreen() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { services, tilePack } = useRuntime();
  const isInstalled = useContentState((state) => state.catalog !== null);
  const networkRestriction = useNetworkRestriction();
  const runMediaCommand = useMediaPackCommand();
  const [, saveIsOnboarded] = useSetting('isOnboarded');
  const [selection, setSelection] = useState({ media: true, tiles: services.map.isAvailable });
  const [isScrolled, setIsScrolled] = useState(false);
  const hasSelection = selection.media || selection.tiles;

  function downloadAndContinue() {
    if (selection.media) runMediaCommand('download');
    if (selection.tiles) tilePack.download();
    saveIsOnboarded(true);
  }

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > insets.top)}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <DownloadChoices selection={selection} onChange={setSelection} />
      </ScrollView>
      {/* At first the status bar lies on the picture's light sky, in both themes. */}
      {isScrolled ? (
        <View style={[styles.statusBarCover, { height: insets.top }]} />
      ) : (
        <StatusBar style="dark" />
      )}
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <FontScaleLimit maxScale={1.5}>
          <Button
            label={t(hasSelection ? `download.${networkRestriction ?? 'now'}` : 'start')}
            disabled={!isInstalled}
            onPress={downloadAndContinue}
          />
          <Button
            variant="plain"
            label={t('skip')}
            disabled={!isInstalled}
            onPress={() => saveIsOnboarded(true)}
          />
        </FontScaleLimit>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  footer: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
