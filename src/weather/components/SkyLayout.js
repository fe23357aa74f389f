import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { BackButton } from '../../shared/components/BackButton.js';
import { FocusedStatusBar } from '../../shared/components/FocusedStatusBar.js';
import { useBottomInset } from '../../shared/components/useBottomInset.js';
import { MIN_TOUCH_SIZE, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme.js';

const HORIZON_HEIGHT = 26;

function Horizon() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HORIZON_HEIGHT} viewBox="0 0 390 26" preserveAspectRatio="none">
      <Path d="M0 12C70 6 120 22 210 12S330-4 390 4V27H0z" fill={colors.background} opacity={0.3} />
      <Path d="M0 17C80 28 150 24 220 18S340 10 390 18V27H0z" fill={colors.background} />
    </Svg>
  );
}

/** A page with `title` and `hero` on a gradient of `skyColors`. Pulling it awaits `onRefresh()`. */
export function SkyLayout({ skyColors, title, hero, onRefresh, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Only a pull shows the control: on iOS it would shift the page during an automatic refresh.
  const [isPulled, setIsPulled] = useState(false);
  const [topColor] = skyColors;
  const skyStyle = { backgroundColor: topColor };

  async function handleRefresh() {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <FocusedStatusBar style="light" />
      <View style={[styles.overscrollBackdrop, skyStyle]} />
      <View style={[styles.bar, skyStyle, { paddingTop: top + spacing.xs }]}>
        <BackButton color="onFill" />
        <View style={styles.title}>{title}</View>
      </View>
      <ScrollView
        testID="weather-scroll-view"
        contentContainerStyle={styles.scrollContent}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={handleRefresh}
            tintColor={colors.onFill}
            colors={[colors.accent]}
          />
        }
      >
        <LinearGradient colors={hero ? skyColors : [topColor, topColor]}>
          {hero}
          <Horizon />
        </LinearGradient>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overscrollBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, alignItems: 'center', marginRight: MIN_TOUCH_SIZE },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    // The overlap hides the seam that a fractional height leaves under the horizon.
    marginTop: -1,
    padding: spacing.page,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
