// Usage: node scripts/buildMedia.js [--output <directory>] [<media key>...]
import { parseArgs } from 'node:util';
import { compileContent } from './content/compileContent.js';
import { buildMediaPack } from './media/mediaPack.js';
import { formatPackSummary, printProgress } from './media/progress.js';
import { CONTENT_DIRECTORY, DIST_DIRECTORY } from './paths.js';

try {
  const { values, positionals: keys } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (keys.length > 0 && !values.output) {
    throw new Error('Media keys require --output: a partial pack must not replace content/dist');
  }
  const pack = await buildMediaPack({
    ...compileContent({ contentDirectory: CONTENT_DIRECTORY }),
    outputDirectory: values.output ?? DIST_DIRECTORY,
    keys: keys.length > 0 ? keys : undefined,
    onProgress: printProgress,
  });
  console.log(`Built ${formatPackSummary(pack)}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
