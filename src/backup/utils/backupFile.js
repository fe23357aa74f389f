import { uniq } from 'es-toolkit/array/uniq';
import * as v from 'valibot';
import { getCanalDate } from '../../shared/utils/time.js';
import { backupSchema } from './backupSchema.js';

const FORMAT_NAME = 'steenke-backup';
const FORMAT_VERSION = 1;

export const MAX_BACKUP_BYTES = 10_000_000;

/** `code` is 'tooLarge', 'unreadable', 'foreign', 'newerVersion' or 'damaged'. */
export class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}

function checkSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `${byteCount} bytes exceed ${MAX_BACKUP_BYTES}.`);
  }
}

function parseJson(bytes) {
  try {
    // The decoder drops a byte order mark. `fatal` keeps another encoding from garbling notes.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    const hasFormatName = new TextDecoder()
      .decode(bytes)
      .replaceAll('\0', '')
      .includes(FORMAT_NAME);
    const code = hasFormatName || bytes.length === 0 ? 'damaged' : 'foreign';
    throw new BackupError(code, 'The file is not JSON in UTF-8.', { cause });
  }
}

function checkHeader(document) {
  if (document?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format is not "${FORMAT_NAME}".`);
  }
  const { version } = document;
  if (version !== FORMAT_VERSION) {
    const code = Number.isInteger(version) && version > FORMAT_VERSION ? 'newerVersion' : 'damaged';
    throw new BackupError(code, `version is ${JSON.stringify(version)}, not ${FORMAT_VERSION}.`);
  }
}

/**
 * Returns `{ createdAt, records }`, or throws a `BackupError`. `records` is `{ favourites, notes,
 * teams, attempts }`, and an attempt holds its `quest` and `answers`.
 */
export function parseBackup(bytes) {
  checkSize(bytes.length);
  const document = parseJson(bytes);
  checkHeader(document);
  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  if (!result.success) {
    throw new BackupError('damaged', v.summarize(result.issues));
  }
  const { created_at: createdAt, quests, ...collections } = result.output;
  const attempts = collections.attempts.map(({ quest_index: questIndex, ...attempt }) => ({
    ...attempt,
    quest_id: quests[questIndex].id,
    quest: quests[questIndex],
  }));
  return { createdAt, records: { ...collections, attempts } };
}

/** Parses a file from the `filePicker` service. One that is too large is not read. */
export async function readBackup(file) {
  checkSize(file.size);
  const bytes = await file.readBytes().catch((cause) => {
    throw new BackupError('unreadable', 'Reading the picked file failed.', { cause });
  });
  return parseBackup(bytes);
}

/**
 * Returns `{ fileName, mimeType, text }`, or throws what `parseBackup` would throw for that file.
 * Attempts that share one `quest` object share one snapshot in the file.
 */
export function createBackupFile({ createdAt, records }) {
  const quests = uniq(records.attempts.map((attempt) => attempt.quest));
  const attempts = records.attempts.map(({ quest, quest_id, ...attempt }) => ({
    ...attempt,
    quest_index: quests.indexOf(quest),
  }));
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, created_at: createdAt };
  const text = JSON.stringify({ ...header, ...records, attempts, quests });
  parseBackup(new TextEncoder().encode(text));
  return {
    fileName: `${FORMAT_NAME}-${getCanalDate(createdAt)}.json`,
    mimeType: 'application/json',
    text,
  };
}
