import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { writeFixture } from './contentFixture.js';
import { recordPublication } from './metaFile.js';

test('a publication updates the three fields and keeps comments', async () => {
  const contentDirectory = writeFixture({
    'meta.yaml': '# Note\nversion: 4\npublished_at: 2026-01-01T00:00:00Z\nmedia_pack_bytes: 1\n',
  });
  const publishedAt = new Date('2027-05-01T08:00:00Z');
  await recordPublication({ contentDirectory, publishedAt, mediaPackBytes: 900 });
  assert.equal(
    readFileSync(path.join(contentDirectory, 'meta.yaml'), 'utf8'),
    '# Note\nversion: 5\npublished_at: 2027-05-01T08:00:00.000Z\nmedia_pack_bytes: 900\n',
  );
});
