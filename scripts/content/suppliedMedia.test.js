import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileFixture, expectIssue, listIssues } from './contentFixture.js';

const CREDIT = 'Łukasz Żak, CC BY 4.0';
const PHOTO_FILES = { 'photos/port.jpg': '', 'photos/port.txt': CREDIT };

const EQUIVALENT_FILES = {
  'upper-case names': { 'photos/port.JPG': '', 'photos/Port.TXT': CREDIT },
  'a byte order mark and CRLF': { ...PHOTO_FILES, 'photos/port.txt': `\uFEFF${CREDIT}\r\n` },
  'decomposed accents': { ...PHOTO_FILES, 'photos/port.txt': CREDIT.normalize('NFD') },
  'Windows metadata beside it': { ...PHOTO_FILES, 'photos/desktop.ini': '' },
};

for (const [name, files] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads the credit of a photograph with ${name}`, () => {
    const port = compileFixture(files).content.pois.find(({ id }) => id === 'port');
    assert.deepEqual(port.media_credits, { 'photos/port.webp': CREDIT });
  });
}

const INVALID_FILES = [
  ['a missing credit', { 'photos/port.jpg': '' }, 'photos/port.jpg', /Missing credit.*port\.txt/],
  ['a blank credit', { ...PHOTO_FILES, 'photos/port.txt': ' ' }, 'photos/port.txt', /empty/],
  [
    'a credit in Windows-1250',
    { ...PHOTO_FILES, 'photos/port.txt': Buffer.from('\xA3ukasz', 'latin1') },
    'photos/port.txt',
    /not UTF-8/,
  ],
  ['a credit without a photograph', { 'photos/port.txt': CREDIT }, 'photos/port.txt', /Unused/],
  [
    'an unknown place id',
    { 'photos/port-2.jpg': '', 'photos/port-2.txt': CREDIT },
    'photos/port-2.jpg',
    /no place "port-2"\. Did you mean "port"\?.*_2\.jpg/,
  ],
  [
    'an unknown recording id',
    { 'recordings/en/mill.mp3': '', 'recordings/en/mill.txt': CREDIT },
    'recordings/en/mill.mp3',
    /no place or narration "mill"/,
  ],
  ['an unsupported type', { 'photos/port.heic': '' }, 'photos/port.heic', /file types.*\.jpg/],
  [
    'a recording without a language',
    { 'recordings/port.mp3': '' },
    'recordings/port.mp3',
    /pl and en/,
  ],
  [
    'two photographs with one name',
    { ...PHOTO_FILES, 'photos/port.png': '' },
    'photos/port.png',
    /Duplicate of port\.jpg/,
  ],
];

for (const [name, files, expectedFile, messagePattern] of INVALID_FILES) {
  test(`reports ${name}`, () => {
    assert.equal(expectIssue(files, '', messagePattern).file, `content/${expectedFile}`);
  });
}

test('reports the issues of all supplied files in one build', () => {
  assert.equal(listIssues({ 'photos/port.jpg': '', 'recordings/pl/port.wav': '' }).length, 2);
});
