import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'yaml';
import { compileFixture, createPoi, expectIssue } from './contentFixture.js';

const POI_TEXT = stringify(createPoi({ description_en: undefined }));
const LOCK_TEXT = `${POI_TEXT}description_en: |\n  First\n  line.\n\n  Second.\n`;

function compileLock(files) {
  return compileFixture(files).content.pois.find((poi) => poi.id === 'lock');
}

const EQUIVALENT_FILES = {
  'CRLF line endings': { 'pois/lock.yaml': LOCK_TEXT.replaceAll('\n', '\r\n') },
  'CR line endings': { 'pois/lock.yaml': LOCK_TEXT.replaceAll('\n', '\r') },
  'a byte order mark': { 'pois/lock.yaml': `\uFEFF${LOCK_TEXT}` },
  'trailing white space': { 'pois/lock.yaml': LOCK_TEXT.replaceAll('\n', ' \t\n') },
  'no-break spaces': { 'pois/lock.yaml': LOCK_TEXT.replaceAll(' ', '\u00A0') },
  'decomposed accents': { 'pois/lock.yaml': LOCK_TEXT.normalize('NFD') },
  'a folded text block': { 'pois/lock.yaml': LOCK_TEXT.replace('|', '>') },
  'an optional field without a value': { 'pois/lock.yaml': `${LOCK_TEXT}address:\n` },
  'the .yml extension': { 'pois/lock.yml': LOCK_TEXT },
  'a hidden file beside it': { 'pois/lock.yaml': LOCK_TEXT, 'pois/.DS_Store': '' },
};

for (const [name, files] of Object.entries(EQUIVALENT_FILES)) {
  test(`gives the same result for a file with ${name}`, () => {
    assert.deepEqual(compileLock(files), compileLock({ 'pois/lock.yaml': LOCK_TEXT }));
  });
}

test('joins wrapped lines and keeps paragraphs', () => {
  const lock = compileLock({ 'pois/lock.yaml': LOCK_TEXT });
  assert.equal(lock.description_en, 'First line.\n\nSecond.');
});

const INVALID_FILES = [
  ['an empty file', { 'pois/lock.yaml': '' }, /empty/],
  ['a missing file', { 'meta.yaml': null }, /missing/],
  ['UTF-16', { 'pois/lock.yaml': Buffer.from(`\uFEFF${LOCK_TEXT}`, 'utf16le') }, /UTF-8/],
  ['a .txt extension', { 'pois/lock.yaml.txt': LOCK_TEXT }, /ends in .yaml/],
  ['a file name that is no id', { 'pois/Śluza 1.yaml': LOCK_TEXT }, /file name is the id/],
  ['two files with one id', { 'pois/port.yml': LOCK_TEXT }, /Duplicate id "port"/],
  ['a repeated field', { 'pois/lock.yaml': `${LOCK_TEXT}lat: 53.9\n` }, /appears twice/],
  ['a text that starts with *', { 'pois/lock.yaml': `${LOCK_TEXT}address: *Wodna\n` }, /quotes/],
  ['a field without a space', { 'pois/lock.yaml': `${LOCK_TEXT}address:Wodna\n` }, /needs ": "/],
  ['invalid GeoJSON', { 'geometry/lines.geojson': '{' }, /JSON syntax error/],
];

for (const [name, files, messagePattern] of INVALID_FILES) {
  test(`reports ${name}`, () => {
    expectIssue(files, '', messagePattern);
  });
}

test('reports the line of a YAML syntax error', () => {
  const text = `# Comment\n\naddress: Port: north\n${LOCK_TEXT}`;
  const issue = expectIssue(
    { 'pois/lock.yaml': text },
    '',
    /YAML syntax error.*in straight quotes/,
  );
  assert.equal(issue.line, 3);
});

test('reports an unquoted text that a # would truncate', () => {
  const text = `${LOCK_TEXT}address: Pier #2\n`;
  expectIssue({ 'pois/lock.yaml': text }, '', /starts a comment/);
});

test('reports the line of a field that its indentation makes part of a long text', () => {
  const text = `description_en: >-\n  Lock.\n  opening_text_pl: 9–17\n${POI_TEXT}`;
  const issue = expectIssue({ 'pois/lock.yaml': text }, '', /"opening_text_pl".*indentation/);
  assert.equal(issue.line, 3);
});

test('accepts a long text in which a line starts with a word and a colon', () => {
  const text = `${POI_TEXT}description_en: >-\n  It has two\n  gates: upper and lower.\n`;
  const lock = compileLock({ 'pois/lock.yaml': text });
  assert.equal(lock.description_en, 'It has two gates: upper and lower.');
});
