import { estimateSpeechSeconds } from '../../src/media/audio/sentences.js';

/**
 * The `speech` service without sound. With `isTimed`, each text lasts its reading time; otherwise
 * it lasts until `finishText` or `finishAll`. `spokenTexts` lists every text that has started.
 */
export function createFakeSpeech({ isTimed = false } = {}) {
  const spokenTexts = [];
  let languages = ['en', 'pl'];
  let request = null;
  let timer = null;

  function startText(index) {
    const text = request.texts[index];
    request.index = index;
    spokenTexts.push(text);
    if (isTimed) {
      timer = setTimeout(finishText, (estimateSpeechSeconds(text) * 1000) / request.rate);
    }
  }

  function takeRequest() {
    const endedRequest = request;
    clearTimeout(timer);
    request = null;
    return endedRequest;
  }

  function finishText() {
    clearTimeout(timer);
    if (request.index + 1 < request.texts.length) {
      startText(request.index + 1);
      request.onStart(request.index);
    } else {
      takeRequest().onFinish();
    }
  }

  return {
    hasVoice: async (language) => languages.includes(language),

    speak(texts, options) {
      if (request) throw new Error('`speak` was called before the previous texts had ended.');
      request = { texts, ...options };
      startText(0);
      // Native events arrive after the call that caused them.
      queueMicrotask(() => options.onStart(0));
    },

    stop() {
      const stoppedRequest = takeRequest();
      queueMicrotask(() => stoppedRequest?.onStop());
    },

    spokenTexts,
    /** Returns `{ texts, index, language, rate }`, or null in silence. */
    getCurrentRequest: () => request,
    finishText,

    /** Waits for a narration that is just starting, and speaks it to its end. */
    async finishAll() {
      await new Promise((resolve) => setTimeout(resolve));
      const finishingRequest = request;
      while (request && request === finishingRequest) finishText();
    },

    fail: () => takeRequest().onError(new Error('Synthesis failed')),

    setLanguages(nextLanguages) {
      languages = nextLanguages;
    },
  };
}
