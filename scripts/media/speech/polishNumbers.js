import { toCardinal, toOrdinal } from 'n2words/pl-PL';

// n2words gives the nominative only; the tables below inflect its words.

const ORDINAL_ENDINGS = {
  nominative: 'y',
  genitive: 'ego',
  dative: 'emu',
  locative: 'ym', // The instrumental has the same form.
  feminineNominative: 'a',
  feminineAccusative: 'ą',
  feminineOblique: 'ej',
  pluralNominative: 'e',
  pluralOblique: 'ych',
};

const OBLIQUE_CARDINAL_RULES = [
  [/^(dwa|dwie)$/, 'dwóch'],
  [/^trzy$/, 'trzech'],
  [/^cztery$/, 'czterech'],
  [/^siedem(set)?$/, 'siedmiu$1'],
  [/^osiem(set)?$/, 'ośmiu$1'],
  [/ć(set)?$/, 'ciu$1'],
  [/^dwanaście$/, 'dwunastu'],
  [/naście$/, 'nastu'],
  [/^dwadzieścia$/, 'dwudziestu'],
  [/dzieści$/, 'dziestu'],
  [/dziesiąt$/, 'dziesięciu'],
  [/^dwieście$/, 'dwustu'],
  [/st[oa]$/, 'stu'],
  [/^(tysiąc|milion)$/, '$1a'],
  [/^tysiące$/, 'tysięcy'],
  [/^miliony$/, 'milionów'],
];

function inflectOrdinalWord(word, form) {
  const ending = ORDINAL_ENDINGS[form];
  if (!/[yi]$/.test(word) || word === 'tysięcy') {
    return word;
  }
  const stem = word.slice(0, -1);
  if (word.endsWith('y')) {
    return stem + ending;
  }
  const isHardEnding = stem === 'drug' && /^[aą]/.test(ending);
  return isHardEnding ? stem + ending : `${stem}i${ending.replace(/^y/, '')}`;
}

/** Spells `value` as an ordinal; `form` is a key of ORDINAL_ENDINGS. */
export function spellOrdinal(value, form) {
  return toOrdinal(value)
    .replace('dwa tysięczny', 'dwutysięczny')
    .split(' ')
    .map((word) => inflectOrdinalWord(word, form))
    .join(' ');
}

function inflectCardinalWord(word) {
  const rule = OBLIQUE_CARDINAL_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

function spellOne({ isOblique, isFeminine }) {
  if (isOblique) {
    return isFeminine ? 'jednej' : 'jednego';
  }
  return isFeminine ? 'jedna' : 'jeden';
}

function spellInteger(digits, { isOblique, isFeminine }) {
  if (digits === '1') {
    return spellOne({ isOblique, isFeminine });
  }
  const words = toCardinal(digits).replace(/dwa$/, isFeminine ? 'dwie' : 'dwa');
  return isOblique ? words.split(' ').map(inflectCardinalWord).join(' ') : words;
}

function spellWithHalf(integerDigits, agreement) {
  if (integerDigits === '0') {
    return 'pół';
  }
  if (integerDigits === '1') {
    return agreement.isFeminine ? 'półtorej' : 'półtora';
  }
  return `${spellInteger(integerDigits, agreement)} i pół`;
}

/**
 * Spells `digits`, which may have a decimal comma. `agreement` is `{ isOblique, isFeminine }`; the
 * oblique form is the one that the genitive, dative and locative share.
 */
export function spellCardinal(digits, agreement) {
  const [integerDigits, fractionDigits] = digits.split(',');
  if (fractionDigits === undefined) {
    return spellInteger(digits, agreement);
  }
  return fractionDigits === '5'
    ? spellWithHalf(integerDigits, agreement)
    : toCardinal(`${integerDigits}.${fractionDigits}`);
}
