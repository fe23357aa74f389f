import {
  buildAttempt,
  buildFinishedAttempt,
  buildNote,
  buildRecords,
  buildSampleRecords,
  buildTeam,
  RECORD_TIME,
} from '../../../tests/support/userRecords.js';
import { createBackupFile, MAX_BACKUP_BYTES, parseBackup, readBackup } from './backupFile.js';

const SAMPLE_RECORDS = { ...buildSampleRecords(), notes: [buildNote('Żuraw\nat 10')] };
const SAMPLE_TEXT = createFile(SAMPLE_RECORDS).text;

function createFile(records) {
  return createBackupFile({ createdAt: RECORD_TIME, records });
}

function encodeText(text) {
  return new TextEncoder().encode(text);
}

function parseEditedSample(editDocument) {
  const document = JSON.parse(SAMPLE_TEXT);
  editDocument(document);
  return parseBackup(encodeText(JSON.stringify(document)));
}

function expectRefusal(action, code) {
  expect(action).toThrow(expect.objectContaining({ name: 'BackupError', code }));
}

describe('writing', () => {
  test('the file is named after its day', () => {
    expect(createFile(SAMPLE_RECORDS).fileName).toBe('steenke-backup-2027-06-24.json');
  });

  test('1,000 attempts and 1,000 full notes fit in the limit', () => {
    const records = buildRecords({
      teams: [buildTeam('blue', 'Blue')],
      attempts: Array.from({ length: 1000 }, (_, index) => buildFinishedAttempt(`a-${index}`)),
      notes: Array.from({ length: 1000 }, (_, index) => ({
        ...buildNote('🚤'.repeat(1000)),
        id: `note-${index}`,
        object_id: `poi-${index}`,
      })),
    });
    expect(parseBackup(encodeText(createFile(records).text)).records.attempts).toHaveLength(1000);
  });

  test('a file over the limit in bytes is not written', () => {
    const notes = [buildNote('ż'.repeat(MAX_BACKUP_BYTES / 2))];
    expectRefusal(() => createFile(buildRecords({ notes })), 'tooLarge');
  });

  test('a file that a restore would refuse is not written', () => {
    const attempts = [buildAttempt('orphan', { teamId: 'unknown' })];
    expectRefusal(() => createFile(buildRecords({ attempts })), 'damaged');
  });
});

describe('reading', () => {
  const prettyText = JSON.stringify(JSON.parse(SAMPLE_TEXT), null, '\t');

  test.each([
    ['as written', SAMPLE_TEXT],
    ['with a byte order mark', `\ufeff${SAMPLE_TEXT}`],
    ['reformatted, with CRLF', `${prettyText.replaceAll('\n', '\r\n')}\r\n`],
    ['with escaped letters', SAMPLE_TEXT.replaceAll('Ż', '\\u017b')],
    ['with CRLF inside a note', SAMPLE_TEXT.replace('Żuraw\\n', 'Żuraw\\r\\n')],
    ['with an unknown field', SAMPLE_TEXT.replace('{', '{"comment":"mine",')],
  ])('a file %s gives the same records', (_, text) => {
    expect(parseBackup(encodeText(text))).toEqual({
      createdAt: RECORD_TIME,
      records: SAMPLE_RECORDS,
    });
  });

  test.each([
    ['foreign', 'plain text', encodeText('Shopping list')],
    ['foreign', 'a picture', new Uint8Array([0xff, 0xd8, 0xff, 0xe0])],
    ['foreign', "another app's JSON", encodeText('{"version":1,"notes":[]}')],
    ['foreign', 'JSON null', encodeText('null')],
    ['damaged', 'an empty file', new Uint8Array()],
    ['damaged', 'a truncated backup', encodeText(SAMPLE_TEXT.slice(0, 500))],
    ['damaged', 'a backup in UTF-16', Buffer.from(`\ufeff${SAMPLE_TEXT}`, 'utf16le')],
    ['damaged', 'a backup in a one-byte encoding', Buffer.from(SAMPLE_TEXT, 'latin1')],
    ['newerVersion', 'version 2', encodeText('{"format":"steenke-backup","version":2}')],
    ['tooLarge', 'one byte over the limit', new Uint8Array(MAX_BACKUP_BYTES + 1)],
  ])('the cause is "%s" for %s', (code, _, bytes) => {
    expectRefusal(() => parseBackup(bytes), code);
  });

  test.each([
    ['no version', (file) => delete file.version],
    ['no notes field', (file) => delete file.notes],
    ['a time beyond any date', (file) => (file.created_at = 9e15)],
    ['an empty note', (file) => (file.notes[0].text = ' ')],
    ['two notes on one poi', (file) => file.notes.push({ ...file.notes[0], id: 'other' })],
    ['a blank team name', (file) => (file.teams[0].name = '  ')],
    ['two teams of one name', (file) => file.teams.push(buildTeam('other', 'BLUE'))],
    ['11 players', (file) => (file.teams[0].players = 11)],
    ['an attempt twice', (file) => file.attempts.push(file.attempts[0])],
    ['an attempt without its team', (file) => (file.teams = [])],
    ['an attempt without its quest', (file) => (file.quests = [])],
    ['a quest without stops', (file) => (file.quests[0].stops = [])],
    ['an open attempt past the last stop', (file) => (file.attempts[0].state = 'paused')],
    ['a passed stop without an answer', (file) => file.attempts[0].answers.pop()],
    ['an answer to an unknown stop', (file) => (file.attempts[1].answers[0].stop_id = 'unknown')],
    ['a final answer at the current stop', (file) => (file.attempts[1].current_stop = 0)],
  ])('a backup with %s is damaged', (_, editDocument) => {
    expectRefusal(() => parseEditedSample(editDocument), 'damaged');
  });

  test('a file of exactly the limit is accepted', () => {
    const padding = ' '.repeat(MAX_BACKUP_BYTES - encodeText(SAMPLE_TEXT).length);
    expect(parseBackup(encodeText(SAMPLE_TEXT + padding)).records).toEqual(SAMPLE_RECORDS);
  });

  test('a picked file over the limit is not read', async () => {
    const file = { size: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
    await expect(readBackup(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a failed read is reported as unreadable', async () => {
    const file = { size: 10, readBytes: () => Promise.reject(new Error('Provider is offline')) };
    await expect(readBackup(file)).rejects.toMatchObject({ code: 'unreadable' });
  });
});
