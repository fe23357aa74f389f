import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, afterEach, before } from 'node:test';
import { chromium } from 'playwright-core';
import { startServer } from '../../dev/server/server.js';

export const PREVIEW_DIRECTORY = 'output/preview';
const ACTION_TIMEOUT_MS = 20_000;

export const VIEWPORTS = {
  large: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

/** Runs in the page. It leaves stored values alone, so that a reload is a restart of the app. */
function initializePage({ serverUrl, storedValues }) {
  globalThis.devServerUrl = serverUrl;
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('[data-testid="dev-panel-button"] { display: none !important }');
  document.adoptedStyleSheets.push(styleSheet);
  for (const [key, value] of Object.entries(storedValues)) {
    if (localStorage.getItem(key) === null) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }
}

function createStoredValues({
  connection = 'offline',
  locationState = {},
  theme = 'dark',
  isOnboarded = true,
}) {
  return {
    'dev.network': { connection },
    'dev.location': locationState,
    'settings.themePreference': theme,
    'settings.isOnboarded': isOnboarded,
  };
}

/**
 * Starts Chromium for the preview that `npm run preview:build` wrote, or for the bundler at
 * PREVIEW_URL. Resolves with `{ openApp, close }`.
 */
export async function startPreview() {
  const previewServer = await startServer({ directory: PREVIEW_DIRECTORY });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const servers = [previewServer];

  /**
   * Opens a new install with its own host. `options.preparePage(page)` runs before the app loads.
   * Resolves with `{ page, host, pageErrors }`.
   */
  async function openApp(options = {}) {
    const { language = 'en', viewport = VIEWPORTS.large, hostDirectory = 'content/dist' } = options;
    const { insets, ...size } = viewport;
    const host = await startServer({ directory: hostDirectory, ...options.hostOptions });
    servers.push(host);
    const page = await browser.newPage({
      viewport: size,
      locale: language,
      ...options.contextOptions,
    });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(initializePage, {
      serverUrl: host.url,
      storedValues: createStoredValues(options),
    });
    await options.preparePage?.(page);
    await page.goto(process.env.PREVIEW_URL ?? previewServer.url, { timeout: 0 });
    return { page, host, pageErrors };
  }

  async function close() {
    await browser.close();
    await Promise.all(servers.map((server) => server.close()));
  }

  return { openApp, close };
}

/**
 * Starts the preview for the calling test file, whose tests must run one at a time, and returns its
 * `openApp`. The end of a test closes its pages, and an uncaught error in one of them fails it.
 */
export function setUpPreview() {
  const openedApps = [];
  let preview;

  before(async () => {
    preview = await startPreview();
  });
  afterEach(async () => {
    const apps = openedApps.splice(0);
    const pageErrors = apps.flatMap((app) => app.pageErrors);
    await Promise.all(apps.map(({ page }) => page.close()));
    assert.deepEqual(pageErrors, []);
  });
  after(() => preview.close());

  return async function openApp(options) {
    const app = await preview.openApp(options);
    openedApps.push(app);
    return app;
  };
}
