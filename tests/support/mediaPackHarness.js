import { createFakeFileSystem } from '../../dev/fakes/fileSystem.js';
import { createMediaPack } from '../../src/media/pack/mediaPack.js';
import { startTestHost } from './testHost.js';
import { waitUntil } from './waitUntil.js';

/** Returns bytes that differ by `seed` and by offset, so that a misplaced range changes the hash. */
export function createBytes(length, seed = 0) {
  return Buffer.from(Uint8Array.from({ length }, (_, index) => (index % 251) + seed));
}

/** A media pack on a fake file system and a loopback host. */
export async function createMediaPackHarness() {
  const host = await startTestHost({ mediaHoldMs: 0 });
  const fileSystem = createFakeFileSystem();

  const harness = {
    host,
    fileSystem,
    pack: null,
    /**
     * Ends the current pack, as a kill would, and opens a new one on the same files. `options` go
     * to `createMediaPack`.
     */
    async launch({ networkRestriction = null, ...options } = {}) {
      await harness.pack?.dispose();
      const defaults = { fileSystem, fetch, hostUrl: host.url, retryDelaysMs: [1, 1, 1] };
      harness.pack = createMediaPack({ ...defaults, ...options });
      await harness.pack.setNetworkRestriction(networkRestriction);
    },
    getState: () => harness.pack.store.getState(),
    waitForStatus: (status) => waitUntil(() => harness.getState().status === status),
    async download() {
      await harness.pack.download();
      await harness.waitForStatus('complete');
    },
    /** Returns the bytes that the app would show for `key`, or null. */
    readMedia(key) {
      const bytes = fileSystem.readUri(harness.pack.getUri(key));
      return bytes ? Buffer.from(bytes) : null;
    },
    listFileRequests: () => host.requests.filter(({ path }) => !path.endsWith('manifest.json')),
    async close() {
      await harness.pack.dispose();
      await host.close();
    },
  };

  await harness.launch();
  return harness;
}
