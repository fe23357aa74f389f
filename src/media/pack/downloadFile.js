import { fetchBytes } from '../../shared/utils/http.js';

const RANGE_BYTES = 512 * 1024;

/** Downloads `file` from where its partial copy ends, one bounded range at a time. */
export async function downloadFile(context, file, signal) {
  const { storage } = context;
  let offset = await storage.readPartialSize(file);
  while (offset < file.bytes) {
    const response = await fetchRange(context, file, offset, signal);
    if (response.status === 200) {
      assertWholeFile(response, file);
      if (offset > 0) await storage.discardPartial(file);
    } else {
      assertRangeStart(response, file, offset);
    }
    await storage.appendPartial(file, response.body);
    offset = await storage.readPartialSize(file);
  }
  await storage.commitPartial(file);
}

async function fetchRange({ fetch, hostUrl, timeoutMs, storage }, file, offset, signal) {
  const byteCount = Math.min(RANGE_BYTES, file.bytes - offset);
  try {
    return await fetchBytes(fetch, `${hostUrl}/${file.path}`, {
      headers: {
        Range: `bytes=${offset}-${offset + byteCount - 1}`,
        'Accept-Encoding': 'identity',
        // The HTTP cache would store the pack a second time, and replay a damaged response.
        'Cache-Control': 'no-store',
      },
      timeoutMs,
      maxBytes: file.bytes,
      signal,
    });
  } catch (error) {
    if (error.status === 416) await storage.discardPartial(file);
    throw error;
  }
}

/** A hotspot's login page also has status 200, and must not replace the bytes already on disk. */
function assertWholeFile({ body }, file) {
  if (body.length !== file.bytes) {
    throw new Error(`Expected ${file.bytes} bytes, received ${body.length}: ${file.key}`);
  }
}

/** A short body is accepted, since the next range starts where it ends. */
function assertRangeStart({ status, headers, body }, file, offset) {
  const contentRange = headers.get('Content-Range') ?? '';
  if (status !== 206 || !contentRange.startsWith(`bytes ${offset}-`) || body.length === 0) {
    throw new Error(`Response has no bytes at offset ${offset}: ${file.key}`);
  }
}
