import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SCENARIOS } from '../scenarios/scenarios.js';
import { VARIANTS } from './variants.js';

const STYLE = `
  body { margin: 24px; background: #2a2c35; color: #fff; font: 14px system-ui }
  summary { margin: 12px 0; font-size: 20px; cursor: pointer }
  div { display: flex; flex-wrap: wrap; gap: 16px }
  figure { width: min-content; margin: 0 }
  img { border-radius: 16px }`;

function renderScenario(outputDirectory, variant, scenario) {
  const relativeDirectory = `${variant.name}/${scenario.name}`;
  const directory = path.join(outputDirectory, relativeDirectory);
  if (!existsSync(directory)) return '';
  const { width, height } = variant.appOptions.viewport;
  const figures = readdirSync(directory).map(
    (fileName) => `<figure>
      <img src="${relativeDirectory}/${fileName}" width="${width}" height="${height}" loading="lazy" alt="">
      <figcaption>${path.parse(fileName).name}</figcaption>
    </figure>`,
  );
  return `<h2>${scenario.name}</h2><div>${figures.join('')}</div>`;
}

/** Writes one page with every screenshot in `outputDirectory`, and returns the page's path. */
export function writeContactSheet(outputDirectory) {
  const sections = VARIANTS.map((variant) => {
    const body = SCENARIOS.map((scenario) => renderScenario(outputDirectory, variant, scenario));
    return `<details><summary>${variant.name}</summary>${body.join('')}</details>`;
  });
  const sheetPath = path.join(outputDirectory, 'index.html');
  const head = `<!doctype html><meta charset="utf-8"><title>Screens</title><style>${STYLE}</style>`;
  writeFileSync(sheetPath, head + sections.join(''));
  return sheetPath;
}
