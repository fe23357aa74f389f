import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { writeFileAtomically } from '../writeFileAtomically.js';

/** Records a publication in content/meta.yaml, and keeps the file's comments. */
export async function recordPublication({ contentDirectory, publishedAt, mediaPackBytes }) {
  const filePath = path.join(contentDirectory, 'meta.yaml');
  const document = parseDocument(await readFile(filePath, 'utf8'));
  document.set('version', document.get('version') + 1);
  document.set('published_at', publishedAt.toISOString());
  document.set('media_pack_bytes', mediaPackBytes);
  await writeFileAtomically(filePath, document.toString());
}
