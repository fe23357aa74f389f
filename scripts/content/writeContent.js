import path from 'node:path';
import { writeAppArtwork } from '../media/artwork.js';
import { writeMapImages } from '../media/mapImages.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { compileContent } from './compileContent.js';

/**
 * Compiles `contentDirectory`, writes the result to `outputDirectory` and returns the content.
 * A ContentError leaves the previous output unchanged.
 */
export async function buildContent({ contentDirectory, outputDirectory }) {
  const { content, overview } = compileContent({ contentDirectory });
  const writeJson = (file, value) =>
    writeFileAtomically(path.join(outputDirectory, file), JSON.stringify(value));
  await writeAppArtwork({ content, outputDirectory });
  await writeMapImages({
    categories: content.categories,
    labels: overview.labels,
    outputDirectory,
  });
  await writeJson('app/overview.json', overview);
  await writeJson('app/content.data', content);
  await writeJson('content.json', content);
  // Last, so that a client that reads a new version always finds its content.
  await writeJson('version.json', content.meta);
  return content;
}
