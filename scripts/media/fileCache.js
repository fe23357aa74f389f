import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function calculateMd5(data) {
  return createHash('md5').update(data).digest('hex');
}

/** Writes through a temporary file, so that no reader or later build sees a partial file. */
export async function writeFileAtomically(filePath, data) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

/** Returns the bytes cached for the JSON value `inputs`, calling `createBytes` on a miss. */
export async function readOrCreate({ cacheDirectory, inputs, createBytes }) {
  const cachePath = path.join(cacheDirectory, calculateMd5(JSON.stringify(inputs)));
  if (existsSync(cachePath)) {
    return readFile(cachePath);
  }
  const bytes = await createBytes();
  await writeFileAtomically(cachePath, bytes);
  return bytes;
}
