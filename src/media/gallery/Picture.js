import { Image } from 'expo-image';
import { Artwork } from '../../content/Artwork.js';

/** Draws an item of `listPictures`; a placeholder shows `artwork`. Its parent gives it a name. */
export function Picture({ picture, artwork, onFailure, ...imageProps }) {
  if (!picture.uri) {
    return <Artwork name={artwork} {...imageProps} />;
  }
  return (
    <Image
      testID={`picture-${picture.key}`}
      source={{ uri: picture.uri }}
      cachePolicy="memory"
      accessibilityLabel=""
      aria-hidden
      onError={() => onFailure?.(picture)}
      {...imageProps}
    />
  );
}
