import { readFileSync } from 'node:fs';

const contentText = readFileSync('content/dist/content.json', 'utf8');

/** Returns a new copy of the built content.json, which a test may change. */
export function readShippedContent() {
  return JSON.parse(contentText);
}

export function createBundledContent(content) {
  return { meta: content.meta, readText: async () => JSON.stringify(content) };
}
