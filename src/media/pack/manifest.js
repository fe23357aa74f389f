import * as v from 'valibot';
import { mediaKeySchema } from '../../content/contentSchema.js';
import { fetchJson } from '../../shared/utils/http.js';

const MAX_MANIFEST_BYTES = 10_000_000;

export const manifestFilesSchema = v.pipe(
  v.array(
    v.object({
      key: mediaKeySchema,
      path: mediaKeySchema,
      bytes: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
      md5: v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/)),
    }),
  ),
  // An empty manifest would delete every downloaded file.
  v.nonEmpty(),
);

/** Resolves with the host's `[{ key, path, bytes, md5 }]`; rejects if any entry is invalid. */
export async function fetchManifestFiles({ fetch, hostUrl, timeoutMs }, signal) {
  const manifest = await fetchJson(fetch, `${hostUrl}/media/manifest.json`, {
    headers: { 'Cache-Control': 'no-cache' },
    timeoutMs,
    maxBytes: MAX_MANIFEST_BYTES,
    signal,
  });
  return v.parse(v.object({ files: manifestFilesSchema }), manifest).files;
}

/**
 * The local name holds the hash, so a changed file never overwrites its predecessor or meets a
 * stale image cache. It keeps the extension, from which iOS selects the audio decoder.
 */
export function getFileName({ key, md5 }) {
  const [extension = ''] = key.match(/\.[a-z0-9]+$/i) ?? [];
  return md5 + extension;
}

/** Lower values download first: thumbnails fill every list, and audio is the largest part. */
export function getDownloadPriority({ key }) {
  if (key.startsWith('thumbnails/')) return 0;
  return /^(narrations|recordings)\//.test(key) ? 2 : 1;
}
