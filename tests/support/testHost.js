import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../dev/server/server.js';

/** Starts the dev server on loopback, on an empty temporary directory that `close` removes. */
export async function startTestHost(serverOptions) {
  const directory = mkdtempSync(path.join(tmpdir(), 'steenke-host-'));
  const server = await startServer({ directory, ...serverOptions });

  function writeFile(filePath, data) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), data);
  }

  function removeMedia() {
    rmSync(path.join(directory, 'media'), { recursive: true, force: true });
  }

  return {
    ...server,
    writeFile,
    removeMedia,
    /** Replaces the media pack with `{ [key]: data }` and returns the manifest's entries. */
    publishMedia(dataByKey) {
      removeMedia();
      const files = Object.entries(dataByKey).map(([key, data]) => {
        const md5 = createHash('md5').update(data).digest('hex');
        const filePath = `media/${md5}${path.extname(key)}`;
        writeFile(filePath, data);
        return { key, path: filePath, bytes: Buffer.byteLength(data), md5 };
      });
      writeFile('media/manifest.json', JSON.stringify({ files }));
      return files;
    },
    async close() {
      await server.close();
      rmSync(directory, { recursive: true });
    },
  };
}
