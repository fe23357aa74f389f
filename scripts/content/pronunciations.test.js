import { test } from 'node:test';
import { expectIssue } from './contentFixture.js';

test('reports a syntax error in the pronunciations', () => {
  const text = 'respellings:\n  Carl: Karl\n  Johann Johan\n';
  expectIssue({ 'pronunciations.yaml': text }, '', /YAML syntax error/);
});

test('reports a respelling of two words', () => {
  const files = { 'pronunciations.yaml': { respellings: { 'Sand Valley': 'Send Wali' } } };
  expectIssue(files, 'respellings > Sand Valley', /one word/);
});
