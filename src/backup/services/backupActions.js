import { createBackupFile, readBackup } from '../utils/backupFile.js';
import { planMerge, summarizeMerge } from '../utils/mergeRules.js';
import { mergeRecords, readRecords } from './backupRepository.js';

/** Resolves with the file to share, or with null if there are no records. */
export async function exportBackup({ services, userDatabase }) {
  const records = await readRecords(userDatabase);
  const hasRecords = Object.values(records).some((collection) => collection.length > 0);
  return hasRecords ? createBackupFile({ createdAt: services.clock.getTime(), records }) : null;
}

/** Resolves with the picked file's `{ createdAt, records, summary }`, and changes nothing. */
export async function previewBackup({ userDatabase }, file) {
  const { createdAt, records } = await readBackup(file);
  const plan = planMerge(await readRecords(userDatabase), records);
  return { createdAt, records, summary: summarizeMerge(plan, records) };
}

/** Merges a backup's `records`, and resolves with the summary of what changed. */
export async function restoreBackup({ userDatabase, questSession, queryClient }, records) {
  // The attempt in memory is saved, then dropped so that it cannot overwrite the merged row.
  await questSession.pause();
  await questSession.discardSession();
  const plan = await mergeRecords(userDatabase, records);
  await queryClient.resetQueries({ queryKey: ['user'] });
  return summarizeMerge(plan, records);
}
