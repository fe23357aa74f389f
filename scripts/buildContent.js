import path from 'node:path';
import { parseArgs } from 'node:util';
import { ContentError } from './content/ContentError.js';
import { buildContent } from './content/writeContent.js';
import { CONTENT_DIRECTORY } from './paths.js';

const COUNTED_COLLECTIONS = ['pois', 'trails', 'cruises', 'quests'];

const { positionals } = parseArgs({ allowPositionals: true });
const contentDirectory = path.resolve(positionals[0] ?? CONTENT_DIRECTORY);
const outputDirectory = path.join(contentDirectory, 'dist');

try {
  const content = await buildContent({ contentDirectory, outputDirectory });
  const counts = COUNTED_COLLECTIONS.map((name) => `${content[name].length} ${name}`);
  console.log(`Built content version ${content.meta.version}: ${counts.join(', ')}.`);
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
