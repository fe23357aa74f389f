import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { buildHostDirectory, runScenario } from './scenarios/runScenario.js';
import { SCENARIOS } from './scenarios/scenarios.js';
import { auditPage } from './support/accessibilityAudit.js';
import { startPreview } from './support/preview.js';

// One run covers both themes and both languages by alternating them between scenarios.
const APPEARANCES = [
  { language: 'en', theme: 'dark' },
  { language: 'pl', theme: 'light' },
];

describe('every state is accessible and logs no error', { concurrency: 3 }, () => {
  let hostDirectory;
  let preview;
  before(async () => {
    hostDirectory = buildHostDirectory();
    preview = await startPreview();
  });
  after(async () => {
    await preview.close();
    rmSync(hostDirectory, { recursive: true });
  });

  SCENARIOS.forEach((scenario, index) => {
    test(scenario.name, async () => {
      const violations = [];

      const errors = await runScenario(scenario, {
        openApp: preview.openApp,
        appOptions: { ...APPEARANCES[index % APPEARANCES.length], hostDirectory },
        async onState(page, stateName) {
          violations.push(
            ...(await auditPage(page)).map((violation) => `${stateName}: ${violation}`),
          );
        },
      });

      assert.deepEqual([...violations, ...errors], []);
    });
  });
});
