import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';

/** Android rejects a longer text without calling any listener. */
function splitAtInputLimit(text) {
  if (text.length <= maxSpeechInputLength) {
    return [text];
  }
  const spaceIndex = text.lastIndexOf(' ', maxSpeechInputLength);
  const endIndex = spaceIndex > 0 ? spaceIndex : maxSpeechInputLength;
  return [text.slice(0, endIndex), ...splitAtInputLimit(text.slice(endIndex).trimStart())];
}

export const speech = {
  /** Without a voice for `language`, both platforms read with the default one and report nothing. */
  async hasVoice(language) {
    const voices = await getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.split('-')[0] === language);
  },

  /**
   * Queues all `texts` natively, so that they continue in the background. `language` is a bare
   * code, since Android does not parse tags. `onStart` receives an index into `texts`.
   */
  speak(texts, { language, rate, onStart, onFinish, onStop, onError }) {
    const utterances = texts.flatMap((text, textIndex) =>
      splitAtInputLimit(text).map((part) => ({ part, textIndex })),
    );
    utterances.forEach(({ part, textIndex }, index) => {
      speak(part, {
        language,
        rate,
        onStart: () => onStart(textIndex),
        onDone: index === utterances.length - 1 ? onFinish : undefined,
        onStopped: onStop,
        onError,
      });
    });
  },

  /** Empties the queue. There is no `pause`, because Android has none. */
  stop() {
    stop().catch((error) => console.warn('Stopping speech failed.', error));
  },
};
