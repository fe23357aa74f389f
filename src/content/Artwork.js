import { Image } from 'expo-image';
import { ARTWORK } from '../../content/dist/app/artwork.js';

/** A content update may name a scene that this release does not bundle. */
export function getArtworkSource(name) {
  return ARTWORK[name] ?? ARTWORK['inclined-plane'];
}

/** A decorative drawing that ships in the app. `style` must give it a size. */
export function Artwork({ name, ...imageProps }) {
  return (
    <Image
      source={getArtworkSource(name)}
      recyclingKey={name}
      contentFit="cover"
      accessibilityLabel=""
      aria-hidden
      {...imageProps}
    />
  );
}
