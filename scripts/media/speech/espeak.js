import createEspeakModule from '@echogarden/espeak-ng-emscripten';
import { once } from 'es-toolkit/function';

/** Over an hour of speech. The string buffer has twice this size, for added phonemes. */
export const MAX_TEXT_BYTES = 100_000;

/**
 * Resolves with this thread's eSpeak instance and a function that restores its initial state.
 *
 * eSpeak carries state from one text to the next and has no reset call, so without `resetEspeak`
 * the bytes of a file depend on the order of jobs. A new instance per text doubles the build time.
 */
export const loadEspeak = once(async () => {
  const espeakModule = await createEspeakModule();
  const espeak = new espeakModule.eSpeakNGWorker();
  // Emscripten's bindings keep a pointer to their string buffer outside the heap, and reallocate
  // the buffer in the call after one that overflows it. It must have its final size in the snapshot.
  espeak.set_voice('x'.repeat(2 * MAX_TEXT_BYTES));
  espeak.set_voice('x');
  const heapSnapshot = espeakModule.HEAPU8.slice();
  return { espeak, resetEspeak: () => espeakModule.HEAPU8.set(heapSnapshot) };
});
