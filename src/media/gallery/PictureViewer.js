import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../shared/components/BackButton.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { Screen } from '../../shared/components/Screen.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { formatPictureLabel } from './pictures.js';
import { ZoomablePictures } from './ZoomablePictures.js';

function ViewerFooter({ pictures, index, onSelect }) {
  const { t } = useTranslation('gallery');
  const total = pictures.length;
  return (
    <View style={styles.row}>
      {total > 1 && (
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label={t('previous')}
          disabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
      )}
      <View accessible aria-live="polite" style={styles.caption}>
        <Text variant="strong" style={styles.centeredText}>
          {formatPictureLabel(t, pictures[index])}
        </Text>
        <Text variant="caption" color="muted" style={styles.centeredText}>
          {t('position', { number: index + 1, total })}
        </Text>
      </View>
      {total > 1 && (
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label={t('next')}
          disabled={index === total - 1}
          onPress={() => onSelect(index + 1)}
        />
      )}
    </View>
  );
}

/** Full-screen `pictures`, with a button for each gesture. Give it a new `key` when they change. */
export function PictureViewer({ title, pictures, artwork, initialIndex, onFailure }) {
  const { t } = useTranslation('gallery');
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [isPinched, setIsPinched] = useState(false);
  // The toolkit's gallery has no method to zoom in, so the button enlarges the picture itself.
  const [enlargedIndex, setEnlargedIndex] = useState(null);
  const isZoomed = isPinched || enlargedIndex !== null;

  const handleZoomBegin = useCallback(() => setIsPinched(true), []);
  const handleZoomEnd = useCallback(() => setIsPinched(false), []);
  const handleIndexChange = useCallback((nextIndex) => {
    setIndex(nextIndex);
    setEnlargedIndex(null);
  }, []);

  function selectPicture(nextIndex) {
    galleryRef.current.setIndex(nextIndex);
    handleIndexChange(nextIndex);
  }

  function toggleZoom() {
    galleryRef.current.reset(true);
    setEnlargedIndex(isZoomed ? null : index);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View style={[styles.row, styles.header]}>
          <BackButton variant="secondary" icon="close" label={t('common:close')} />
          <Text role="heading" variant="strong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            variant="secondary"
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            onPress={toggleZoom}
          />
        </View>
      }
      footer={<ViewerFooter pictures={pictures} index={index} onSelect={selectPicture} />}
    >
      <ZoomablePictures
        ref={galleryRef}
        pictures={pictures}
        artwork={artwork}
        initialIndex={initialIndex}
        enlargedIndex={enlargedIndex}
        onIndexChange={handleIndexChange}
        onZoomBegin={handleZoomBegin}
        onZoomEnd={handleZoomEnd}
        onFailure={onFailure}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  header: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  title: { flex: 1, textAlign: 'center' },
  caption: { flex: 1 },
  centeredText: { textAlign: 'center' },
});
