import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { captureWarnings } from '../../../tests/support/captureWarnings.js';
import { createBytes, createMediaPackHarness } from '../../../tests/support/mediaPackHarness.js';

const MEDIA = {
  'thumbnails/maps/lock.webp': createBytes(1, 1),
  'maps/lock.webp': createBytes(900, 2),
  'illustrations/lock.webp': createBytes(40_000, 3),
  'narrations/pl/lock.mp3': createBytes(512 * 1024, 4),
  'narrations/en/lock.mp3': createBytes(1_200_000, 5),
};

const faultArbitrary = fc.record({
  type: fc.constantFrom('drop', 'corrupt', 'ignoreRange', 'html', 'refuse', 'hang', 'stall'),
  status: fc.constantFrom(404, 416, 500),
  skipCount: fc.nat(4),
  count: fc.integer({ min: 1, max: 3 }),
});

const INTERRUPTIONS = {
  restart: (harness) => harness.launch(),
  pause: (harness) => harness.pack.pause(),
  disconnect: (harness) => harness.pack.setNetworkRestriction('waitingForNetwork'),
  redownload: (harness) => harness.pack.redownload(),
};

const stepArbitrary = fc.record({
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  durationMs: fc.nat(30),
  interruption: fc.constantFrom(...Object.keys(INTERRUPTIONS)),
});

function listKeys(harness, isMatch) {
  return Object.keys(MEDIA).filter((key) => isMatch(harness.readMedia(key), MEDIA[key]));
}

/** Returns the keys that were ever shown with wrong bytes, and those that are right in the end. */
async function runSteps(harness, steps) {
  const wronglyShownKeys = [];
  const checkShownFiles = () => {
    wronglyShownKeys.push(
      ...listKeys(harness, (bytes, expected) => bytes?.equals(expected) === false),
    );
  };
  async function resumeDownload(faults) {
    harness.host.setFaults(faults);
    harness.pack.store.subscribe(checkShownFiles);
    await harness.pack.setNetworkRestriction(null);
    await harness.pack.download();
  }

  harness.host.publishMedia(MEDIA);
  for (const { faults, durationMs, interruption } of steps) {
    await resumeDownload(faults);
    await sleep(durationMs);
    await INTERRUPTIONS[interruption](harness);
  }
  await resumeDownload([]);
  await harness.waitForStatus('complete');
  const identicalKeys = listKeys(harness, (bytes, expected) => bytes?.equals(expected));
  return { wronglyShownKeys, identicalKeys };
}

test('any sequence of faults and restarts ends byte-identical and shows no partial file', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 5 }), async (steps) => {
      const harness = await createMediaPackHarness();
      const result = await runSteps(harness, steps).finally(harness.close);
      expect(result).toEqual({ wronglyShownKeys: [], identicalKeys: Object.keys(MEDIA) });
    }),
    { numRuns: 40 },
  ));

test('a download completes when the free space cannot be read', async () => {
  captureWarnings();
  const harness = await createMediaPackHarness();
  harness.host.publishMedia(MEDIA);
  jest.spyOn(harness.fileSystem, 'getFreeBytes').mockRejectedValue(new Error('statfs failed'));

  await harness.download().finally(harness.close);

  expect(harness.getState().status).toBe('complete');
});
