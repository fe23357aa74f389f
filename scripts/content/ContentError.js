function formatIssue({ file, line, field, message }) {
  const location = line ? `${file}:${line}` : file;
  return [location, field, message].filter(Boolean).join(': ');
}

function compareIssues(first, second) {
  return first.file.localeCompare(second.file) || (first.line ?? 0) - (second.line ?? 0);
}

/** Holds every issue of a build. An issue is `{ file, line?, field?, message }`. */
export class ContentError extends Error {
  constructor(issues) {
    const sortedIssues = issues.toSorted(compareIssues);
    const countText = issues.length === 1 ? '1 error' : `${issues.length} errors`;
    super([`The content has ${countText}:`, ...sortedIssues.map(formatIssue)].join('\n  '));
    this.name = 'ContentError';
    this.issues = sortedIssues;
  }
}

/** Formats `['stops', 0, 'lat']` as `stops > item 1 > lat`; editors count items from 1. */
export function formatFieldPath(fieldPath) {
  return fieldPath.map((key) => (typeof key === 'number' ? `item ${key + 1}` : key)).join(' > ');
}
