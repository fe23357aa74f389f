import { Image } from 'expo-image';
import { useState } from 'react';
import { Artwork } from '../../content/Artwork.js';
import { useMediaUri } from '../pack/useMediaPack.js';

/** The decorative thumbnail of `pictureKey`, or the bundled `artwork` until that can be shown. */
export function Thumbnail({ pictureKey, artwork, style }) {
  const uri = useMediaUri(pictureKey && `thumbnails/${pictureKey}`);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) {
    return <Artwork name={artwork} style={style} />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      cachePolicy="memory"
      accessibilityLabel=""
      aria-hidden
      onError={() => setFailedUri(uri)}
      style={style}
    />
  );
}
