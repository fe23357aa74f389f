import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createRuntime } from '../../src/app/createRuntime.js';

/** Launches the app without its screens. The caller stops the runtime. */
export async function startRuntime(services) {
  const runtime = createRuntime(services);
  await runtime.start();
  // An offline phone's fakes settle in microtasks, so a turn also finishes the controllers' starts.
  do {
    await yieldToEventLoop();
  } while (!['ready', 'failed'].includes(runtime.content.store.getState().status));
  return runtime;
}
