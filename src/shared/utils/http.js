import { sumBy } from 'es-toolkit/math/sumBy';

const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_BYTES = 1_000_000;

/**
 * A failed request. `code` is `network`, `timeout`, `aborted`, `status`, `tooLarge` or
 * `invalidJson`. Code `status` sets `status` and, if the host sent one, `retryAfterSeconds`.
 */
class HttpError extends Error {
  constructor(code, message, { status, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'HttpError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Resolves with the parsed body of a GET request. See `sendRequest` for `options`. */
export async function fetchJson(fetch, url, options) {
  const decoder = new TextDecoder();
  let text = '';
  function appendChunk(chunk) {
    text += decoder.decode(chunk, { stream: true });
  }
  await sendRequest(fetch, url, appendChunk, options);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new HttpError('invalidJson', `Response body is not JSON: ${url}`, { cause });
  }
}

/** Resolves with `{ status, headers, body }`, where `body` is a Uint8Array. */
export async function fetchBytes(fetch, url, options) {
  const chunks = [];
  const { status, headers } = await sendRequest(fetch, url, (chunk) => chunks.push(chunk), options);
  return { status, headers, body: concatenateChunks(chunks) };
}

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Passes the body to `onChunk`, and resolves with the response. `timeoutMs` limits the wait for the
 * headers and for each chunk, or with `isTotalTimeout` the whole exchange. The timer races the
 * request, because expo/fetch has no timeout and may never settle after an abort.
 */
function sendRequest(fetch, url, onChunk, options = {}) {
  const { headers, signal, isTotalTimeout } = options;
  const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES } = options;
  const controller = new AbortController();
  const interruption = createInterruption(url);

  async function readBody(reader) {
    let byteCount = 0;
    while (!controller.signal.aborted) {
      if (!isTotalTimeout) interruption.startTimer(timeoutMs);
      const { done, value: chunk } = await reader.read();
      if (done) return;
      byteCount += chunk.length;
      assertSizeLimit(byteCount, maxBytes, url);
      onChunk(chunk);
    }
  }

  async function fetchResponse() {
    if (signal?.aborted) throw createAbortError(url);
    const response = await fetch(url, { headers, signal: controller.signal });
    assertSuccessStatus(response, url);
    assertSizeLimit(Number(response.headers.get('Content-Length')), maxBytes, url);
    await readBody(response.body.getReader());
    return response;
  }

  interruption.startTimer(timeoutMs);
  signal?.addEventListener('abort', interruption.abort);
  return Promise.race([fetchResponse(), interruption.promise])
    .catch((error) => {
      controller.abort();
      if (error instanceof HttpError) throw error;
      throw new HttpError('network', `Request failed: ${url}`, { cause: error });
    })
    .finally(() => {
      interruption.stopTimer();
      signal?.removeEventListener('abort', interruption.abort);
    });
}

/** Holds a promise that rejects when the timer expires or `abort` is called. */
function createInterruption(url) {
  let timer;
  let rejectPromise;
  const promise = new Promise((_resolve, reject) => {
    rejectPromise = reject;
  });
  return {
    promise,
    abort: () => rejectPromise(createAbortError(url)),
    startTimer(timeoutMs) {
      clearTimeout(timer);
      timer = setTimeout(() => {
        rejectPromise(new HttpError('timeout', `Request timed out after ${timeoutMs} ms: ${url}`));
      }, timeoutMs);
    },
    stopTimer: () => clearTimeout(timer),
  };
}

function createAbortError(url) {
  return new HttpError('aborted', `Request was aborted: ${url}`);
}

function assertSuccessStatus({ ok, status, headers }, url) {
  if (ok) return;
  const retryAfterSeconds = parseRetryAfter(headers);
  throw new HttpError('status', `Response has status ${status}: ${url}`, {
    status,
    retryAfterSeconds,
  });
}

function assertSizeLimit(byteCount, maxBytes, url) {
  if (byteCount > maxBytes) {
    throw new HttpError('tooLarge', `Response of ${byteCount} bytes exceeds ${maxBytes}: ${url}`);
  }
}

/** Retry-After holds seconds or a date. A date is compared with the host's clock, not the phone's. */
function parseRetryAfter(headers) {
  const value = headers.get('Retry-After') ?? '';
  if (/^\d+$/.test(value)) return Number(value);
  const seconds = (Date.parse(value) - Date.parse(headers.get('Date'))) / 1000;
  return seconds >= 0 ? seconds : undefined;
}
