import { Thumbnail } from '../../media/gallery/Thumbnail.js';
import { radii } from '../../shared/theme/tokens.js';

/** `poi` is a summary. */
export function PoiThumbnail({ poi, size = 56 }) {
  return (
    <Thumbnail
      pictureKey={poi.cover_key}
      artwork={poi.artwork}
      style={{ width: size, height: size, borderRadius: radii.small }}
    />
  );
}
