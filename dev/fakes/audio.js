const DURATION_SECONDS = 51;

/**
 * The `audio` service without sound. A player fails unless `fileSystem` can read its URI.
 * Controls act on the current player: `advance`, `finish`, `interrupt` and `fail`.
 */
export function createFakeAudio(fileSystem) {
  const playbacks = new Set();
  let isSessionActive = false;

  function getCurrentPlayback() {
    if (playbacks.size > 1) throw new Error(`${playbacks.size} audio players are open at once.`);
    return [...playbacks][0] ?? null;
  }

  function updatePlayback(playback, changes) {
    if (!playbacks.has(playback)) throw new Error('The audio player has been released.');
    const { isPlaying, positionSeconds } = Object.assign(playback, changes);
    emitEvent(playback, 'onStatus', {
      isPlaying,
      positionSeconds,
      durationSeconds: DURATION_SECONDS,
    });
  }

  // Native events arrive after the call that caused them.
  function emitEvent(playback, listenerName, value) {
    queueMicrotask(() => {
      if (playbacks.has(playback)) playback[listenerName](value);
    });
  }

  function failPlayback(playback = getCurrentPlayback()) {
    emitEvent(playback, 'onError', new Error('Source error'));
  }

  return {
    async activateSession() {
      isSessionActive = true;
    },

    async deactivateSession() {
      isSessionActive = false;
    },

    createPlayer(options) {
      const playback = { ...options, isPlaying: false, positionSeconds: 0, rate: 1 };
      playbacks.add(playback);
      if (!fileSystem.readUri(options.uri)) failPlayback(playback);
      return {
        play: () => updatePlayback(playback, { isPlaying: isSessionActive }),
        pause: () => updatePlayback(playback, { isPlaying: false }),
        seek: async (positionSeconds) => updatePlayback(playback, { positionSeconds }),
        setRate: (rate) => updatePlayback(playback, { rate }),
        release: () => playbacks.delete(playback),
      };
    },

    /** Returns `{ uri, metadata, isPlaying, positionSeconds, rate }`, or null. */
    getCurrentPlayback,
    getIsSessionActive: () => isSessionActive,

    advance(seconds) {
      const playback = getCurrentPlayback();
      const playedSeconds = playback.isPlaying ? seconds * playback.rate : 0;
      updatePlayback(playback, { positionSeconds: playback.positionSeconds + playedSeconds });
    },

    finish: () => emitEvent(getCurrentPlayback(), 'onFinish'),
    /** Pauses from outside the app, as a call or the lock screen does. */
    interrupt: () => updatePlayback(getCurrentPlayback(), { isPlaying: false }),
    fail: () => failPlayback(),
  };
}
