import createEspeakModule from '@echogarden/espeak-ng-emscripten';
import { once } from 'es-toolkit/function';

/** Over an hour of speech. */
export const MAX_TEXT_BYTES = 100_000;

// Leaves room for the phonemes that are inserted into a text.
const STRING_BUFFER_BYTES = 2 * MAX_TEXT_BYTES;

/**
 * Emscripten passes every string argument through one buffer in the heap, and keeps its address in
 * JavaScript. A buffer that moved after the snapshot would leave that address dangling on restore,
 * so it gets its final size first. Any method with a string parameter serves for that.
 */
function reserveStringBuffer(espeak) {
  // A call that overflows the buffer only records the size; the next call reallocates it.
  espeak.set_voice('x'.repeat(STRING_BUFFER_BYTES));
  espeak.set_voice('x');
}

/**
 * Resolves with this thread's eSpeak instance and a function that restores its initial state.
 *
 * eSpeak carries state from one text to the next and has no reset call, so the bytes of a file
 * would depend on the order of jobs, and phones would download unchanged narrations again. That
 * state is in the Emscripten heap, so `resetEspeak` copies a snapshot back. A new instance per text
 * is simpler, but makes speech 2.5 times slower.
 */
export const loadEspeak = once(async () => {
  const espeakModule = await createEspeakModule();
  const espeak = new espeakModule.eSpeakNGWorker();
  reserveStringBuffer(espeak);
  const heapSnapshot = espeakModule.HEAPU8.slice();
  return { espeak, resetEspeak: () => espeakModule.HEAPU8.set(heapSnapshot) };
});
