import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { ICONS } from '../content/illustrations/icons.js';
import { PROJECT_DIRECTORY } from './paths.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');

await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const [name, createSvg] of Object.entries(ICONS)) {
  const renderer = new Resvg(createSvg(), { font: { loadSystemFonts: false } });
  const image = sharp(renderer.render().asPng());
  // The App Store rejects an app icon that has an alpha channel.
  if (name === 'icon') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`Wrote assets/${name}.png`);
}
