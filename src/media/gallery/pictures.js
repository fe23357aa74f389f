export const DRAWING_ASPECT_RATIO = 4 / 3;

const KINDS_BY_DIRECTORY = { diagrams: 'diagram', maps: 'map', photos: 'photo' };

const PLACEHOLDER = { key: 'placeholder', kind: 'placeholder' };

/**
 * Returns `{ key, kind, uri, credit }` for each picture of `poi` that has an entry in `uris`, which
 * is parallel to `photo_keys`. A placeholder without a `uri` replaces a missing first picture.
 */
export function listPictures(poi, uris) {
  const [cover, ...otherPictures] = poi.photo_keys.map((key, index) => ({
    key,
    kind: KINDS_BY_DIRECTORY[key.split('/')[0]] ?? 'illustration',
    uri: uris[index],
    credit: poi.media_credits[key],
  }));
  return [cover?.uri ? cover : PLACEHOLDER, ...otherPictures.filter(({ uri }) => uri)];
}

/** Returns the picture's credit or kind. `t` translates in the 'gallery' namespace. */
export function formatPictureLabel(t, { kind, credit }) {
  return credit ? t('credit', { credit }) : t(`kinds.${kind}`);
}
