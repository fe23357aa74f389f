const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>';

/** Each fault is an Express middleware with the fault's own fields as a fourth parameter. */
const FAULT_HANDLERS = {
  delay(_request, response, next, { delayMs = 2000 }) {
    const timer = setTimeout(next, delayMs);
    response.on('close', () => clearTimeout(timer));
  },
  hang() {},
  stall(_request, response, next) {
    interceptBody(response, (body) => response.write(getFirstHalf(body)));
    next();
  },
  drop(_request, response, next) {
    interceptBody(response, (body) => response.write(getFirstHalf(body), () => response.destroy()));
    next();
  },
  corrupt(_request, response, next) {
    interceptBody(response, (body) => response.end(body.map((byte) => byte ^ 0xff)));
    next();
  },
  ignoreRange(request, _response, next) {
    delete request.headers.range;
    next();
  },
  refuse(_request, response, _next, { status = 503, retryAfterSeconds }) {
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: true, reason: 'Injected fault' });
  },
  html(_request, response) {
    response.type('html').send(CAPTIVE_PORTAL_PAGE);
  },
};

/**
 * A fault is `{ type, pathPrefix, skipCount, count }` plus the fields of its handler. Of the
 * requests under `pathPrefix` it lets `skipCount` pass and then affects `count` (default: all).
 * A request meets only the first fault in the list that has not ended.
 */
export function createFaultInjector() {
  let configuredFaults = [];
  // The same faults with their defaults, and with counts that decrease.
  let activeFaults = [];

  function takeFault(path) {
    const fault = activeFaults.find(
      ({ pathPrefix, count }) => path.startsWith(pathPrefix) && count > 0,
    );
    if (!fault) return undefined;
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return undefined;
    }
    fault.count -= 1;
    return fault;
  }

  return {
    getFaults: () => configuredFaults,
    setFaults(nextFaults) {
      const unknownFault = nextFaults.find(({ type }) => !Object.hasOwn(FAULT_HANDLERS, type));
      if (unknownFault) throw new Error(`Unknown fault type: ${unknownFault.type}`);
      configuredFaults = nextFaults;
      activeFaults = nextFaults.map((fault) => ({
        pathPrefix: '/',
        skipCount: 0,
        count: Infinity,
        ...fault,
      }));
    },
    injectFault(request, response, next) {
      const fault = takeFault(request.path);
      if (fault) FAULT_HANDLERS[fault.type](request, response, next, fault);
      else next();
    },
  };
}

/** Collects what later handlers write, and passes it to `sendBody` in place of sending it. */
function interceptBody(response, sendBody) {
  const { write, end } = response;
  const chunks = [];
  response.write = (chunk) => {
    chunks.push(Buffer.from(chunk));
    return true;
  };
  response.end = (chunk = '') => {
    Object.assign(response, { write, end });
    sendBody(Buffer.concat([...chunks, Buffer.from(chunk)]));
  };
}

function getFirstHalf(body) {
  return body.subarray(0, Math.floor(body.length / 2));
}
