import { toCardinal, toOrdinal } from 'n2words/en-GB';
import { applyRules, matchWords, parseNumeral, ROMAN_NUMERAL } from './textRules.js';

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const YEAR = String.raw`(?<![\d][,.])(?:1\d|20)\d\d`;
const MONTH =
  '(?:January|February|March|April|May|June|July|August|September|October|November|December)';

const UNITS = {
  'km/h': ['kilometre an hour', 'kilometres an hour'],
  'km²': ['square kilometre', 'square kilometres'],
  'm²': ['square metre', 'square metres'],
  'm³': ['cubic metre', 'cubic metres'],
  km: ['kilometre', 'kilometres'],
  cm: ['centimetre', 'centimetres'],
  mm: ['millimetre', 'millimetres'],
  min: ['minute', 'minutes'],
  m: ['metre', 'metres'],
  ha: ['hectare', 'hectares'],
  kg: ['kilogram', 'kilograms'],
  t: ['tonne', 'tonnes'],
  '%': ['per cent', 'per cent'],
};
const UNIT = Object.keys(UNITS).join('|');

function spellYear(digits) {
  const [century, remainder] = [Math.floor(digits / 100), digits % 100];
  if (century % 10 === 0 && remainder < 10) {
    return toCardinal(digits);
  }
  if (remainder === 0) {
    return `${toCardinal(century)} hundred`;
  }
  return `${toCardinal(century)} ${remainder < 10 ? 'oh ' : ''}${toCardinal(remainder)}`;
}

function spellYearRange({ first, last, preposition }) {
  const lastYear = first.slice(0, first.length - last.length) + last;
  const opening = { 'in ': 'from ', 'In ': 'From ' }[preposition] ?? '';
  return `${opening}${spellYear(first)} to ${spellYear(lastYear)}`;
}

function spellMeasurement({ digits, unit, previousWord }) {
  const [singular, plural] = UNITS[unit];
  // After an article the measurement is attributive: "a 490 metre track".
  const isSingular = digits === '1' || ['a', 'an'].includes(previousWord);
  return `${digits} ${isSingular ? singular : plural}`;
}

// eSpeak itself reads cardinals, decimals and "14th" correctly.
const RULES = [
  [matchWords`St\.?(?= \p{Lu})`, 'Saint'],
  [matchWords`Sts\.?(?= \p{Lu})`, 'Saints'],
  [matchWords`ul\.`, 'ulica'],
  [matchWords`[Nn]o\.(?= \d)`, 'number'],
  [matchWords`c\.(?= \d)`, 'about'],
  [matchWords`World War II`, 'World War Two'],
  [matchWords`World War I`, 'World War One'],
  [matchWords`(?<preposition>[Ii]n )?(?<first>${YEAR})[–-](?<last>${YEAR}|\d\d)`, spellYearRange],
  [matchWords`(${NUMBER}(?:st|nd|rd|th)?)–(${NUMBER}(?:st|nd|rd|th)?)`, '$1 to $2'],
  [
    matchWords`(?<day>\d\d?) (?<month>${MONTH})`,
    ({ day, month }) => `the ${toOrdinal(day)} of ${month}`,
  ],
  [matchWords`(?<year>${YEAR})s`, ({ year }) => `${spellYear(year).replace(/y$/, 'ie')}s`],
  [matchWords`(?<year>${YEAR})(?! ?(?:${UNIT})\b)`, ({ year }) => spellYear(year)],
  [matchWords`(?<=year )(?<year>[1-9]\d\d)`, ({ year }) => spellYear(year)],
  [matchWords`(?<digits>${NUMBER}) ?(?<unit>${UNIT})`, spellMeasurement],
  [
    matchWords`(?<name>\p{Lu}\p{Ll}{3,}) (?<numeral>${ROMAN_NUMERAL})`,
    ({ name, numeral }) => `${name} the ${toOrdinal(parseNumeral(numeral))}`,
  ],
];

/** Rewrites the dates, units and abbreviations of an English paragraph as they are spoken. */
export function expandEnglishText(text) {
  return applyRules(text, RULES);
}
