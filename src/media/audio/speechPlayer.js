import { splitSentences } from './sentences.js';

/**
 * Gives the phone's voice the interface of `audio.createPlayer`. Speech can only start and stop,
 * so resuming, seeking and changing the rate each restart at the beginning of a sentence.
 */
export function createSpeechPlayer(speech, { narration, onStatus, onFinish, onError }) {
  const sentences = splitSentences(narration.text);
  let sentenceIndex = 0;
  let rate = 1;
  // Identifies the current `speak` call, because a stopped one still reports to its listeners.
  let currentRequest = null;

  function reportStatus() {
    onStatus({
      isPlaying: currentRequest !== null,
      positionSeconds: sentences[sentenceIndex].startSeconds,
      durationSeconds: sentences.at(-1).endSeconds,
    });
  }

  function stopSpeaking() {
    if (currentRequest) {
      currentRequest = null;
      speech.stop();
    }
  }

  function pause() {
    stopSpeaking();
    reportStatus();
  }

  function play() {
    stopSpeaking();
    const request = { firstIndex: sentenceIndex };
    const guardListener = (listener) => (value) => request === currentRequest && listener(value);
    currentRequest = request;
    speech.speak(
      sentences.slice(request.firstIndex).map((sentence) => sentence.text),
      {
        language: narration.language,
        rate,
        onStart: guardListener((index) => {
          sentenceIndex = request.firstIndex + index;
          reportStatus();
        }),
        onFinish: guardListener(onFinish),
        onStop: guardListener(pause),
        onError: guardListener(onError),
      },
    );
    reportStatus();
  }

  return {
    play,
    pause,
    release: stopSpeaking,

    async seek(seconds) {
      const targetIndex = sentences.findLastIndex(({ startSeconds }) => startSeconds <= seconds);
      // A forward step within one long sentence would otherwise never get past it.
      const isForward = seconds > sentences[sentenceIndex].startSeconds;
      const minimumIndex = isForward ? Math.min(sentenceIndex + 1, sentences.length - 1) : 0;
      sentenceIndex = Math.max(targetIndex, minimumIndex);
      if (currentRequest) {
        play();
      } else {
        reportStatus();
      }
    },

    setRate(nextRate) {
      rate = nextRate;
      if (currentRequest) {
        play();
      }
    },
  };
}
