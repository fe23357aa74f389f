import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { sumBy } from 'es-toolkit/math';
import { Piscina } from 'piscina';
import { CACHE_DIRECTORY } from '../paths.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { calculateMd5, readOrCreate } from './fileCache.js';
import { createJobFactory, listMediaKeys } from './mediaJobs.js';
import { getRendererVersion } from './rendererVersion.js';

const MAX_PACK_BYTES = 40_000_000;

async function renderJob(job, { pool, cacheDirectory }) {
  const sourceBytes = job.filePath && (await readFile(job.filePath));
  if (job.type === 'recording') {
    return sourceBytes;
  }
  return readOrCreate({
    cacheDirectory,
    inputs: [getRendererVersion(job.type), job, sourceBytes && calculateMd5(sourceBytes)],
    createBytes: () => pool.run(job),
  });
}

async function writeMediaFile(key, job, { outputDirectory, ...renderOptions }) {
  try {
    const bytes = await renderJob(job, renderOptions);
    const md5 = calculateMd5(bytes);
    const hostPath = `media/${md5}${path.extname(key)}`;
    await writeFileAtomically(path.join(outputDirectory, hostPath), bytes);
    return { key, path: hostPath, bytes: bytes.length, md5 };
  } catch (error) {
    throw new Error(`${job.filePath ?? key}: ${error.message}`, { cause: error });
  }
}

async function writeMediaFiles(keys, { createJob, onProgress, ...options }) {
  const pool = new Piscina({
    filename: new URL('./renderWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: os.availableParallelism(),
    idleTimeout: Infinity,
  });
  let completedCount = 0;
  try {
    return await Promise.all(
      keys.map(async (key) => {
        const file = await writeMediaFile(key, createJob(key), { pool, ...options });
        completedCount += 1;
        onProgress({ completedCount, totalCount: keys.length });
        return file;
      }),
    );
  } finally {
    await pool.destroy();
  }
}

async function removeUnusedFiles(mediaDirectory, files) {
  const usedNames = new Set(files.map((file) => path.basename(file.path)));
  const unusedNames = (await readdir(mediaDirectory)).filter((name) => !usedNames.has(name));
  await Promise.all(unusedNames.map((name) => rm(path.join(mediaDirectory, name))));
}

/**
 * Builds `keys` (by default, all that `content` names) into `<outputDirectory>/media`, and returns
 * `{ files, totalBytes }`. The manifest exists only while the directory holds a complete pack.
 */
export async function buildMediaPack({
  content,
  overview,
  mediaSources,
  outputDirectory,
  keys = listMediaKeys(content),
  cacheDirectory = path.join(CACHE_DIRECTORY, 'media'),
  maxBytes = MAX_PACK_BYTES,
  onProgress = () => {},
}) {
  const mediaDirectory = path.join(outputDirectory, 'media');
  const manifestPath = path.join(mediaDirectory, 'manifest.json');
  await rm(manifestPath, { force: true });
  await mkdir(mediaDirectory, { recursive: true });

  const knownKeys = new Set(listMediaKeys(content));
  const unknownKey = keys.find((key) => !knownKeys.has(key));
  if (unknownKey) {
    throw new Error(`Unknown media key "${unknownKey}": no record in the content names it`);
  }

  const createJob = createJobFactory({ content, overview, mediaSources });
  const files = await writeMediaFiles(keys, {
    createJob,
    outputDirectory,
    cacheDirectory,
    onProgress,
  });
  const totalBytes = sumBy(files, (file) => file.bytes);
  if (totalBytes > maxBytes) {
    throw new Error(
      `The media pack has ${totalBytes} bytes; the limit is ${maxBytes}. Use fewer photographs or ` +
        'smaller recordings, or raise MAX_PACK_BYTES in scripts/media/mediaPack.js.',
    );
  }

  await removeUnusedFiles(mediaDirectory, files);
  await writeFileAtomically(manifestPath, JSON.stringify({ files }));
  return { files, totalBytes };
}
