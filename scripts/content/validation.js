import { uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';
import { describeIssue, describeMissingValue } from './describeIssue.js';

const OTHER_LANGUAGE_SUFFIXES = { _pl: '_en', _en: '_pl' };

/** Lists the top-level `_pl` and `_en` fields that are absent although their counterpart is set. */
function findUntranslatedFields(data, schema) {
  return Object.keys(schema.entries ?? {}).filter((fieldName) => {
    const otherSuffix = OTHER_LANGUAGE_SUFFIXES[fieldName.slice(-3)];
    return otherSuffix && !data?.[fieldName] && data?.[fieldName.slice(0, -3) + otherSuffix];
  });
}

/** Returns the parsed data of a source record, or reports its issues and returns undefined. */
export function parseRecord(record, schema) {
  if (record.isUnreadable) return undefined;
  const result = v.safeParse(schema, record.data);
  const translationIssues = findUntranslatedFields(record.data, schema).map((key) => ({
    message: describeMissingValue(key),
    path: [{ key }],
  }));
  const issues = uniqBy([...(result.issues ?? []), ...translationIssues], v.getDotPath);
  for (const issue of issues) {
    record.addIssue(issue.path?.map(({ key }) => key) ?? [], describeIssue(issue));
  }
  return issues.length === 0 ? result.output : undefined;
}

/** Reports the issues of `records`, and returns the valid ones with their parsed `data`. */
export function parseRecords(records, schema) {
  return records
    .map((record) => ({ ...record, data: parseRecord(record, schema) }))
    .filter((record) => record.data !== undefined);
}
