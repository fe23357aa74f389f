import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

// An omitted field is reset, and `playsInSilentMode` defaults to false on iOS.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

// Otherwise iOS ends the session 100 ms after a player stops, which cuts off the next sound.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

export const audio = {
  /** Lets files and speech play on silent and in the background. Rejects on iOS during a call. */
  async activateSession() {
    await Promise.all([setAudioModeAsync(AUDIO_MODE), setIsAudioActiveAsync(true)]);
  },

  /** Lets another app resume its sound. */
  deactivateSession: () => setIsAudioActiveAsync(false),

  /**
   * Loads one file, paused. `metadata` is `{ title, artist, artworkUrl }` for the lock screen.
   * `onStatus` receives `{ isPlaying, positionSeconds, durationSeconds }`.
   */
  createPlayer({ uri, metadata, onStatus, onFinish, onError }) {
    const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        onError(new Error(status.error));
      } else if (status.didJustFinish) {
        onFinish();
      } else {
        onStatus({
          // `playing` is also false while iOS waits for data after a start or a seek.
          isPlaying: status.playing || !player.paused,
          positionSeconds: status.currentTime,
          durationSeconds: status.duration,
        });
      }
    });
    // Android stops background playback after about 3 minutes without these controls.
    player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // The default tolerance on iOS is unlimited.
      seek: (seconds) => player.seekTo(seconds, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),

      /** No method may be called afterwards. */
      release() {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
