import { Artwork } from '../../content/Artwork.js';
import { radii } from '../../shared/theme/tokens.js';

/** `poi` is a place's summary. */
export function PoiThumbnail({ poi, size = 56 }) {
  return (
    <Artwork name={poi.artwork} style={{ width: size, height: size, borderRadius: radii.small }} />
  );
}
