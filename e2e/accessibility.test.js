import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { buildHostDirectory, runScenario } from './scenarios/runScenario.js';
import { SCENARIOS } from './scenarios/scenarios.js';
import { auditPage } from './support/accessibilityAudit.js';
import { setUpPreview } from './support/preview.js';

// One run covers both themes and both languages by alternating them between scenarios.
const APPEARANCES = [
  { language: 'en', theme: 'dark' },
  { language: 'pl', theme: 'light' },
];

describe('every state is accessible and logs no error', { concurrency: 3 }, () => {
  const openApp = setUpPreview();
  let hostDirectory;
  before(() => {
    hostDirectory = buildHostDirectory();
  });
  after(() => rmSync(hostDirectory, { recursive: true }));

  SCENARIOS.forEach((scenario, index) => {
    test(scenario.name, async () => {
      const faults = [];

      const errors = await runScenario(scenario, {
        openApp,
        appOptions: { ...APPEARANCES[index % APPEARANCES.length], hostDirectory },
        async onState(page, stateName) {
          faults.push(...(await auditPage(page)).map((fault) => `${stateName}: ${fault}`));
        },
      });

      assert.deepEqual([...faults, ...errors], []);
    });
  });
});
