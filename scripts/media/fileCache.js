import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFileAtomically } from '../writeFileAtomically.js';

export function calculateMd5(data) {
  return createHash('md5').update(data).digest('hex');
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
