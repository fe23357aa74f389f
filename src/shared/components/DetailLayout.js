import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SCROLL_EVENT_THROTTLE_MS, spacing } from '../theme/tokens.js';
import { createThemedStyles, ThemeContext, useTheme } from '../theme/useTheme.js';
import { BackButton } from './BackButton.js';
import { FocusedStatusBar } from './FocusedStatusBar.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { Footer } from './Footer.js';
import { Text } from './Text.js';
import { useBottomInset } from './useBottomInset.js';

const MAX_HERO_HEIGHT = 260;
const HERO_HEIGHT_FRACTION = 0.36;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

/** On the title bar, overlay buttons need no dark disc behind their icons. */
function removeOverlayColors(theme) {
  return {
    ...theme,
    colors: { ...theme.colors, overlay: 'transparent', onFill: theme.colors.text },
  };
}

function HeroStatusBar({ isHeroLight }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <FocusedStatusBar style={isHeroLight ? 'dark' : 'light'} />
      {!isHeroLight && (
        <LinearGradient
          colors={[colors.shade, 'transparent']}
          style={[styles.statusBarShade, { height: top * 2 }]}
        />
      )}
    </>
  );
}

/**
 * The page of a poi, trail, cruise or quest. `hero` fills the top, under the status bar; the back
 * button and `actions` (overlay `IconButton`s) lie on it, and gain a title bar once it scrolls away.
 * `isHeroLight` says that the hero is a map, over which the status bar is dark.
 */
export function DetailLayout({
  hero,
  isHeroLight,
  eyebrow,
  eyebrowColor,
  title,
  actions,
  footer,
  children,
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const theme = useTheme();
  const heroHeight = Math.min(MAX_HERO_HEIGHT, useWindowDimensions().height * HERO_HEIGHT_FRACTION);
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // A page that another has covered can report no height, and an offset of 0.
    if (layoutMeasurement.height > 0) setIsHeroHidden(contentOffset.y > heroHeight - BAR_HEIGHT);
  }

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <View style={[styles.bar, { paddingTop: top + spacing.sm }, isHeroHidden && styles.solidBar]}>
        {!isHeroHidden && <HeroStatusBar isHeroLight={isHeroLight} />}
        <ThemeContext value={isHeroHidden ? removeOverlayColors(theme) : theme}>
          <BackButton variant="overlay" />
          <FontScaleLimit>
            <Text variant="strong" numberOfLines={1} aria-hidden style={styles.barTitle}>
              {isHeroHidden ? title : ''}
            </Text>
          </FontScaleLimit>
          {actions}
        </ThemeContext>
      </View>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}>
        <View style={[styles.hero, { height: heroHeight + top }]}>{hero}</View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text variant="label" color={eyebrowColor ?? 'accentText'}>
              {eyebrow}
            </Text>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.sm,
  },
  solidBar: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0 },
  barTitle: { flex: 1 },
  hero: { overflow: 'hidden', backgroundColor: colors.card },
  content: { gap: spacing.page, padding: spacing.page, paddingBottom: spacing.lg },
  heading: { gap: 2 },
}));
