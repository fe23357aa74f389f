import { ID_RULE } from './sourceFields.js';

const LANGUAGE_NAMES = { pl: 'Polish', en: 'English' };
const DECIMAL_COMMA_PATTERN = /^-?\d+,\d+$/;
const FORMAT_RULES = {
  website: 'Write the full address, such as https://example.pl.',
  phone: 'Write one number in digits, such as +48 55 000 00 00.',
};

export function describeMissingValue(fieldName) {
  const language = LANGUAGE_NAMES[/_(pl|en)$/.exec(fieldName)?.[1]];
  if (language) return `Missing translation: add the ${language} text.`;
  return fieldName === undefined ? 'The file is empty.' : 'A value is required.';
}

function describeNumber({ input, received }) {
  return DECIMAL_COMMA_PATTERN.test(input)
    ? `Decimal comma in ${input}. Write ${input.replace(',', '.')}, with a point.`
    : `Expected a number, without quotes or a unit, but found ${received}.`;
}

function describeString({ input }) {
  if (Array.isArray(input)) return 'Expected a text but found a list.';
  return typeof input === 'object'
    ? 'Expected a text but found fields. Put the text in quotes if it contains ": ".'
    : `Expected a text but found the value ${input}. Put it in quotes.`;
}

function describeChoice({ expected, received }) {
  const choices = expected.replace(/[()"]/g, '').replaceAll(' | ', ', ');
  return `${received} is not allowed. Choose from: ${choices}.`;
}

const describeObject = () => 'Expected fields, one "name: value" on each line.';

const DESCRIBERS_BY_TYPE = {
  array: () => 'Expected a list, with "- " before each item.',
  boolean: ({ received }) => `Write true or false instead of ${received}.`,
  integer: ({ received }) => `Expected a whole number but found ${received}.`,
  iso_date: ({ received }) => `Write the date as year-month-day (2024-04-27), not ${received}.`,
  iso_timestamp: ({ received }) => `Write the time as 2024-04-27T10:00:00Z, not ${received}.`,
  literal: describeChoice,
  loose_object: describeObject,
  max_value: ({ received, requirement }) => `${received} is above the maximum, ${requirement}.`,
  min_length: ({ requirement }) => `The list is too short: the minimum length is ${requirement}.`,
  min_value: ({ received, requirement }) => `${received} is below the minimum, ${requirement}.`,
  number: describeNumber,
  object: describeObject,
  picklist: describeChoice,
  record: describeObject,
  regex: ({ received }, fieldName) =>
    `${received} has the wrong format. ${FORMAT_RULES[fieldName] ?? ID_RULE}`,
  string: describeString,
  variant: (issue) => (issue.expected === 'Object' ? describeObject() : describeChoice(issue)),
};

/** Returns the cause of a valibot `issue` in an editor's words. A schema's own message is kept. */
export function describeIssue(issue) {
  if (!issue.message.startsWith('Invalid ')) return issue.message;
  const fieldName = issue.path?.at(-1).key;
  if ([undefined, null, ''].includes(issue.input)) return describeMissingValue(fieldName);
  return DESCRIBERS_BY_TYPE[issue.type]?.(issue, fieldName) ?? issue.message;
}
