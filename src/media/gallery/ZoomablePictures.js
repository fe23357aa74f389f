import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../shared/theme/tokens.js';
import { Picture } from './Picture.js';
import { DRAWING_ASPECT_RATIO } from './pictures.js';

const MAX_PINCH_SCALE = 3;
const ENLARGED_SCALE = 2;

// The gallery takes its panning bounds from the size of its item, so that must be the picture's own.
function FittedPicture({ containerSize, scale, ...pictureProps }) {
  const [aspectRatio, setAspectRatio] = useState(DRAWING_ASPECT_RATIO);
  const { width, height } = fitContainer(aspectRatio, containerSize);
  return (
    <Picture
      {...pictureProps}
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: width * scale, height: height * scale }}
    />
  );
}

/**
 * Pictures to swipe, pinch and double-tap. `ref` and other props go to the toolkit's `Gallery`.
 * That resets its zoom whenever it renders, so every prop must keep its identity during a gesture.
 */
export const ZoomablePictures = memo(function ZoomablePictures({
  pictures,
  artwork,
  enlargedIndex,
  onFailure,
  ...galleryProps
}) {
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  return (
    <View
      testID="zoomable-pictures"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
      style={styles.container}
    >
      <Gallery
        data={pictures}
        keyExtractor={(picture) => picture.key}
        gap={spacing.page}
        maxScale={MAX_PINCH_SCALE}
        tapOnEdgeToItem={false}
        renderItem={(picture, index) => (
          <FittedPicture
            picture={picture}
            artwork={artwork}
            containerSize={containerSize}
            scale={index === enlargedIndex ? ENLARGED_SCALE : 1}
            onFailure={onFailure}
          />
        )}
        {...galleryProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
