import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 2;

/** Polls `predicate`, for tests that run without Testing Library and its `waitFor`. */
export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
