import { spellOrdinal } from './polishNumbers.js';
import { matchWords, parseNumeral, ROMAN_NUMERAL } from './textRules.js';

const YEAR = String.raw`(?:1\d|20)\d\d`;
const MONTH =
  '(?:stycznia|lutego|marca|kwietnia|maja|czerwca|lipca|sierpnia|września|października|listopada|grudnia)';
const CENTURY_NOUN = String.raw`wiek(?:u|iem|ów|ach)?|stuleci(?:e|a|u|em)|w\.`;
const LOCATIVE_PREPOSITIONS = ['w', 'we', 'po', 'o', 'na', 'przy'];
const INSTRUMENTAL_PREPOSITIONS = ['przed', 'między', 'pomiędzy'];
const GENITIVE_PREPOSITIONS = ['z', 'ze', 'od', 'do', 'około', 'sprzed'];

function selectForm(previousWord, noun = '') {
  if (['rok', 'wiek'].includes(noun) || previousWord === 'rok') {
    return 'nominative';
  }
  const isLocative = [...LOCATIVE_PREPOSITIONS, ...INSTRUMENTAL_PREPOSITIONS].includes(
    previousWord,
  );
  return isLocative || noun.endsWith('em') ? 'locative' : 'genitive';
}

function spellNumeral(numeral, form) {
  return spellOrdinal(parseNumeral(numeral), form);
}

/** Expands "r." and "w." to `stem`'s noun in the case that `previousWord` governs. */
function expandNoun(noun, stem, previousWord) {
  if (!noun.endsWith('.')) {
    return noun;
  }
  return INSTRUMENTAL_PREPOSITIONS.includes(previousWord) ? `${stem}iem` : `${stem}u`;
}

function spellYearRange({ first, last }) {
  const lastYear = first.slice(0, first.length - last.length) + last;
  return `od ${spellNumeral(first, 'genitive')} do ${spellNumeral(lastYear, 'genitive')}`;
}

function spellPair({ first, conjunction, last, noun, previousWord }) {
  const form = selectForm(previousWord, noun);
  const firstWords = first ? `${spellNumeral(first, form)} ${conjunction ?? 'i'} ` : '';
  return firstWords + spellNumeral(last, form);
}

function spellBareYear({ year, previousWord, nextWord }) {
  const isCount = /^(lat|osób|ton|km|m|ha)$|ów$/.test(nextWord);
  if (isCount) {
    return year;
  }
  const isGoverned = [
    ...LOCATIVE_PREPOSITIONS,
    ...INSTRUMENTAL_PREPOSITIONS,
    ...GENITIVE_PREPOSITIONS,
  ].includes(previousWord);
  return spellNumeral(year, isGoverned ? selectForm(previousWord) : 'nominative');
}

/** Rules for days, years, decades and centuries, which Polish reads as inflected ordinals. */
export const POLISH_DATE_RULES = [
  [
    matchWords`(?<first>\d\d?)–(?<last>\d\d?)(?= ${MONTH})`,
    ({ first, last }) =>
      `od ${spellNumeral(first, 'genitive')} do ${spellNumeral(last, 'genitive')}`,
  ],
  [matchWords`(?<day>\d\d?)(?= ${MONTH})`, ({ day }) => spellNumeral(day, 'genitive')],
  [
    matchWords`(?<noun>[Ll]at(?:a|ach|ami)?) (?<decade>[1-9]0)\.`,
    ({ noun, decade }) => {
      const words = spellNumeral(decade, /ata$/.test(noun) ? 'pluralNominative' : 'pluralOblique');
      return `${noun} ${words}`;
    },
  ],
  [matchWords`(?<first>${YEAR})[–-](?<last>${YEAR}|\d\d)`, spellYearRange],
  [
    matchWords`(?:(?<first>${YEAR})(?: (?<conjunction>i|a|lub|albo) |/))?(?<last>\d{3,4}) (?<noun>rok(?:u|iem)?|r\.)`,
    (match) => `${spellPair(match)} ${expandNoun(match.noun, 'rok', match.previousWord)}`,
  ],
  [
    matchWords`(?<noun>[Rr]ok(?:u|iem)?) (?<last>\d{3,4})`,
    (match) => `${match.noun} ${spellPair({ ...match, noun: match.noun.toLowerCase() })}`,
  ],
  [matchWords`(?<=${MONTH} )(?<year>${YEAR})`, ({ year }) => spellNumeral(year, 'genitive')],
  [matchWords`(?<year>${YEAR})`, spellBareYear],
  [
    matchWords`(?:(?<first>${ROMAN_NUMERAL})(?: (?<conjunction>i|a|lub|albo) |[–/]))?(?<last>${ROMAN_NUMERAL}) (?<noun>${CENTURY_NOUN})`,
    (match) => `${spellPair(match)} ${expandNoun(match.noun, 'wiek', match.previousWord)}`,
  ],
  [
    matchWords`(?<century>${ROMAN_NUMERAL})-(?<adjective>wieczn\p{L}+)`,
    ({ century, adjective }) =>
      spellNumeral(century, 'nominative').replace(/y$/, 'o').replace(' ', '') + adjective,
  ],
];
