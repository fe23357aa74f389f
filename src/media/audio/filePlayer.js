const LOCK_SCREEN_ARTIST = 'Steenke';

/** An `audio` player for a narration in the media pack. `onDelete` reports that its file is gone. */
export function createFilePlayer(audio, mediaPack, { narration, onDelete, ...listeners }) {
  const player = audio.createPlayer({
    ...listeners,
    uri: mediaPack.getUri(narration.audioKey),
    metadata: {
      title: narration.title,
      artist: LOCK_SCREEN_ARTIST,
      artworkUrl: mediaPack.getUri(narration.coverKey) ?? undefined,
    },
  });
  const unsubscribe = mediaPack.store.subscribe(() => {
    if (!mediaPack.getUri(narration.audioKey)) onDelete();
  });

  return {
    ...player,
    release() {
      unsubscribe();
      player.release();
    },
  };
}
