import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { MIN_TOUCH_SIZE, radii, spacing, THEMES } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { Picture } from './Picture.js';
import { DRAWING_ASPECT_RATIO, formatPictureLabel } from './pictures.js';

/** A diagram has labels up to its edges, so it is shown whole, below the screen's buttons. */
function HeroDiagram(pictureProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.diagramFrame, { paddingTop: top + MIN_TOUCH_SIZE + spacing.gap }]}>
      <Picture {...pictureProps} contentFit="contain" style={[styles.picture, styles.diagram]} />
    </View>
  );
}

function HeroPicture({ picture, ...pictureProps }) {
  const styles = useStyles();
  if (picture.kind === 'diagram') {
    return <HeroDiagram picture={picture} {...pictureProps} />;
  }
  // A map has its scale and credit in the bottom left corner.
  const contentPosition = picture.kind === 'map' ? 'bottom left' : 'center';
  return (
    <Picture
      picture={picture}
      contentPosition={contentPosition}
      style={styles.picture}
      {...pictureProps}
    />
  );
}

/** Swipeable `pictures` that fill their parent. Give it a new `key` when the list changes. */
export function GalleryHero({ pictures, artwork, onOpen, onFailure }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const { PagerView } = useServices();
  const [currentIndex, setCurrentIndex] = useState(0);
  const total = pictures.length;
  const label = formatPictureLabel(t, pictures[currentIndex]);

  return (
    <>
      <PagerView onIndexChange={setCurrentIndex} style={StyleSheet.absoluteFill}>
        {pictures.map((picture, index) => (
          <Pressable
            key={picture.key}
            role="button"
            aria-label={t('open', {
              label: formatPictureLabel(t, picture),
              number: index + 1,
              total,
            })}
            onPress={() => onOpen(picture)}
            style={styles.page}
          >
            <HeroPicture picture={picture} artwork={artwork} onFailure={onFailure} />
          </Pressable>
        ))}
      </PagerView>
      <View style={styles.label}>
        <Text variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
          {total > 1 ? `${label} · ${currentIndex + 1}\u00a0/\u00a0${total}` : label}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
  diagramFrame: {
    flex: 1,
    alignItems: 'center',
    paddingBottom: spacing.xs,
    // Diagrams are pale, and the status bar over the hero is white in both themes.
    backgroundColor: THEMES.dark.colors.accentSurface,
  },
  diagram: { aspectRatio: DRAWING_ASPECT_RATIO, borderRadius: radii.small },
  label: {
    position: 'absolute',
    right: spacing.gap,
    bottom: spacing.gap,
    maxWidth: '80%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
}));
