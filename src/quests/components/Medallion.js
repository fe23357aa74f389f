import { Artwork } from '../../content/Artwork.js';

const LOCKED_OPACITY = 0.35;

/** A guide's portrait or a badge. A badge that no team has earned is `isLocked`. */
export function Medallion({ name, size, isLocked }) {
  const opacity = isLocked ? LOCKED_OPACITY : 1;
  return <Artwork name={name} style={{ width: size, height: size, opacity }} />;
}
