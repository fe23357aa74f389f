import { clamp } from 'es-toolkit/math/clamp';
import { createStore } from 'zustand/vanilla';
import { createFilePlayer } from './filePlayer.js';
import { createSpeechPlayer } from './speechPlayer.js';

const IDLE_STATE = {
  status: 'idle',
  narration: null,
  source: null,
  positionSeconds: 0,
  durationSeconds: 0,
};

/**
 * Plays one narration at a time: `{ id, title, text, language, audioKey, artwork }`, which for a
 * poi also has `poiId`, `coverKey` and the `credit` of a real recording.
 *
 * In `store`, `status` is 'idle', 'loading', 'playing' or 'paused', and `source` is 'audio' or
 * 'speech'. `onProblem` receives 'failed', 'noVoice' or 'fileFailed'.
 */
export function createNarrationPlayer({ audio, speech, mediaPack, onProblem }) {
  const store = createStore(() => ({ ...IDLE_STATE, rate: 1 }));
  // `{ player }`. An asynchronous step checks that its playback is still this one.
  let playback = null;

  function releasePlayback() {
    playback?.player?.release();
    playback = null;
  }

  function endPlayback() {
    if (!playback) return;
    releasePlayback();
    store.setState(IDLE_STATE);
    // A subscriber may have started the next narration.
    if (!playback) {
      audio.deactivateSession().catch((error) => console.warn('Ending audio failed.', error));
    }
  }

  function handleFailure(error) {
    console.warn('Playing a narration failed.', error);
    onProblem('failed');
    endPlayback();
  }

  function handleStatus({ isPlaying, positionSeconds, durationSeconds }) {
    const silentStatus = store.getState().status === 'loading' ? 'loading' : 'paused';
    const status = isPlaying ? 'playing' : silentStatus;
    store.setState({ status, positionSeconds, durationSeconds });
  }

  function createPlayer(narration, source) {
    const options = { narration, onStatus: handleStatus, onFinish: endPlayback };
    if (source === 'speech') {
      return createSpeechPlayer(speech, { ...options, onError: handleFailure });
    }
    return createFilePlayer(audio, mediaPack, {
      ...options,
      onDelete: endPlayback,
      onError(error) {
        console.warn(`Playing ${narration.audioKey} failed.`, error);
        onProblem('fileFailed');
        startPlayback(narration, 'speech');
      },
    });
  }

  async function startPlayback(narration, source) {
    releasePlayback();
    const ownPlayback = {};
    playback = ownPlayback;
    store.setState({ ...IDLE_STATE, status: 'loading', narration, source });
    try {
      await audio.activateSession();
      const canPlay = source === 'audio' || (await speech.hasVoice(narration.language));
      if (playback !== ownPlayback) return;
      if (!canPlay) {
        onProblem('noVoice');
        endPlayback();
        return;
      }
      const player = createPlayer(narration, source);
      playback.player = player;
      player.setRate(store.getState().rate);
      if (store.getState().status === 'loading') player.play();
    } catch (error) {
      if (playback === ownPlayback) handleFailure(error);
    }
  }

  return {
    store,

    /** Plays the narration's file if the media pack has it, and reads its text otherwise. */
    play(narration) {
      return startPlayback(narration, mediaPack.getUri(narration.audioKey) ? 'audio' : 'speech');
    },

    readAloud: (narration) => startPlayback(narration, 'speech'),

    pause() {
      if (!playback) return;
      store.setState({ status: 'paused' });
      playback?.player?.pause();
    },

    resume() {
      if (store.getState().status !== 'paused') return;
      store.setState({ status: 'loading' });
      try {
        playback?.player?.play();
      } catch (error) {
        // iOS refuses during a call. The narration keeps its position for a later try.
        console.warn('Resuming a narration failed.', error);
        onProblem('failed');
        store.setState({ status: 'paused' });
      }
    },

    seek(seconds) {
      if (!playback?.player) return;
      const positionSeconds = clamp(seconds, 0, store.getState().durationSeconds);
      store.setState({ positionSeconds });
      playback.player
        .seek(positionSeconds)
        .catch((error) => console.warn(`Seeking to ${positionSeconds} s failed.`, error));
    },

    setRate(rate) {
      store.setState({ rate });
      playback?.player?.setRate(rate);
    },

    stop: endPlayback,
  };
}
