import { compileContent } from './content/compileContent.js';
import { recordPublication } from './content/metaFile.js';
import { buildContent } from './content/writeContent.js';
import { buildMediaPack } from './media/mediaPack.js';
import { formatPackSummary, printProgress } from './media/progress.js';
import { CONTENT_DIRECTORY, DIST_DIRECTORY } from './paths.js';

try {
  // The pack comes first: content.json states its size, and a failed build must use no version.
  const pack = await buildMediaPack({
    ...compileContent({ contentDirectory: CONTENT_DIRECTORY }),
    outputDirectory: DIST_DIRECTORY,
    onProgress: printProgress,
  });
  await recordPublication({
    contentDirectory: CONTENT_DIRECTORY,
    publishedAt: new Date(),
    mediaPackBytes: pack.totalBytes,
  });
  const { meta } = await buildContent({
    contentDirectory: CONTENT_DIRECTORY,
    outputDirectory: DIST_DIRECTORY,
  });
  console.log(`Built content version ${meta.version} with ${formatPackSummary(pack)}.`);
  console.log('Commit content/meta.yaml, and upload content/dist as docs/publishing.md describes.');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
