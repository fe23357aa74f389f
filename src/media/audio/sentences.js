const CHARACTERS_PER_SECOND = 15;

// A word of under four characters before the stop is taken for an abbreviation, as in "św. Anny".
const SENTENCE_BOUNDARY = /(?<=[^\s.]{4}[.!?])\s+(?=[A-ZĆŁÓŚŹŻ])|\s*\n\s*/;

/** Estimates how long `text` takes to say at the normal rate. */
export function estimateSpeechSeconds(text) {
  return text.length / CHARACTERS_PER_SECOND;
}

/** Returns `{ text, startSeconds, endSeconds }` for each sentence, with estimated times. */
export function splitSentences(fullText) {
  let endSeconds = 0;
  return fullText
    .trim()
    .split(SENTENCE_BOUNDARY)
    .map((text) => {
      const startSeconds = endSeconds;
      endSeconds += estimateSpeechSeconds(text);
      return { text, startSeconds, endSeconds };
    });
}
