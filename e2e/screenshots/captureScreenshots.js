import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Semaphore } from 'async-mutex';
import { kebabCase } from 'es-toolkit/string';
import { buildHostDirectory, runScenario } from '../scenarios/runScenario.js';
import { SCENARIOS } from '../scenarios/scenarios.js';
import { startPreview } from '../support/preview.js';
import { writeContactSheet } from './contactSheet.js';
import { writeReadmeImage } from './readmeImage.js';
import { VARIANTS } from './variants.js';

const OUTPUT_DIRECTORY = 'output/screenshots';

function filterByName(items, pattern = '') {
  const matches = items.filter(({ name }) => new RegExp(pattern).test(name));
  if (matches.length === 0) {
    throw new Error(`"${pattern}" matches none of: ${items.map(({ name }) => name).join(', ')}`);
  }
  return matches;
}

async function captureScenario({ openApp, hostDirectory }, variant, scenario) {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name, scenario.name);
  rmSync(directory, { recursive: true, force: true });
  let stateCount = 0;

  function saveScreenshot(page, stateName) {
    stateCount += 1;
    const fileName = `${String(stateCount).padStart(2, '0')}-${kebabCase(stateName)}.png`;
    return page.screenshot({ path: path.join(directory, fileName) });
  }

  const errors = await runScenario(scenario, {
    openApp,
    appOptions: { ...variant.appOptions, hostDirectory },
    onState: saveScreenshot,
  }).catch((error) => [error.stack]);
  console.log([`${directory}: ${stateCount} states`, ...errors].join('\n'));
  if (errors.length > 0) process.exitCode = 1;
}

async function captureContactSheet(environment, variants, scenarios) {
  const semaphore = new Semaphore(availableParallelism());
  await Promise.all(
    variants.flatMap((variant) =>
      scenarios.map((scenario) =>
        semaphore.runExclusive(() => captureScenario(environment, variant, scenario)),
      ),
    ),
  );
  return writeContactSheet(OUTPUT_DIRECTORY);
}

const { values: options } = parseArgs({
  options: {
    scenario: { type: 'string' },
    variant: { type: 'string' },
    readme: { type: 'boolean' },
  },
});
const variants = filterByName(VARIANTS, options.variant);
const scenarios = filterByName(SCENARIOS, options.scenario);
const hostDirectory = buildHostDirectory();
const { openApp, close } = await startPreview();
try {
  const environment = { openApp, hostDirectory };
  const outputPath = options.readme
    ? await writeReadmeImage(environment)
    : await captureContactSheet(environment, variants, scenarios);
  console.log(`Wrote ${outputPath}`);
} finally {
  await close();
  rmSync(hostDirectory, { recursive: true });
}
