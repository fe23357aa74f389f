import * as v from 'valibot';
import { mediaKeySchema } from '../../content/contentSchema.js';
import { manifestFilesSchema } from './manifest.js';

const INDEX_PATH = 'media-index.json';
const TEMPORARY_INDEX_PATH = `${INDEX_PATH}.tmp`;

const indexTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    intent: v.picklist(['none', 'download', 'pause']),
    // Null until the first manifest has arrived.
    files: v.nullable(manifestFilesSchema),
    // For each key, the file of an earlier manifest that serves until its replacement is verified.
    previousNames: v.record(mediaKeySchema, mediaKeySchema),
  }),
);

export const EMPTY_INDEX = { intent: 'none', files: null, previousNames: {} };

/** A kill inside `moveFile` can leave only the temporary file, so that is the second choice. */
export async function readIndex(fileSystem) {
  for (const path of [INDEX_PATH, TEMPORARY_INDEX_PATH]) {
    const result = v.safeParse(indexTextSchema, await fileSystem.readText(path));
    if (result.success) return result.output;
  }
  return EMPTY_INDEX;
}

export async function writeIndex(fileSystem, index) {
  await fileSystem.writeText(TEMPORARY_INDEX_PATH, JSON.stringify(index));
  await fileSystem.moveFile(TEMPORARY_INDEX_PATH, INDEX_PATH);
}

export async function deleteIndex(fileSystem) {
  await fileSystem.deleteFile(TEMPORARY_INDEX_PATH);
  await fileSystem.deleteFile(INDEX_PATH);
}
