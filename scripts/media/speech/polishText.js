import { POLISH_DATE_RULES } from './polishDates.js';
import { spellCardinal, spellOrdinal } from './polishNumbers.js';
import { applyRules, matchWords, parseNumeral, ROMAN_NUMERAL } from './textRules.js';

const NUMBER = String.raw`\d+(?:,\d+)?`;

// The forms after 1, after 2 to 4, after 5 and more, and after a fraction.
const UNITS = {
  'km/h': ['kilometr', 'kilometry', 'kilometrów', 'kilometra'].map((noun) => `${noun} na godzinę`),
  'km²': [
    'kilometr kwadratowy',
    'kilometry kwadratowe',
    'kilometrów kwadratowych',
    'kilometra kwadratowego',
  ],
  'm²': ['metr kwadratowy', 'metry kwadratowe', 'metrów kwadratowych', 'metra kwadratowego'],
  'm³': ['metr sześcienny', 'metry sześcienne', 'metrów sześciennych', 'metra sześciennego'],
  km: ['kilometr', 'kilometry', 'kilometrów', 'kilometra'],
  cm: ['centymetr', 'centymetry', 'centymetrów', 'centymetra'],
  mm: ['milimetr', 'milimetry', 'milimetrów', 'milimetra'],
  min: ['minuta', 'minuty', 'minut', 'minuty'],
  m: ['metr', 'metry', 'metrów', 'metra'],
  ha: ['hektar', 'hektary', 'hektarów', 'hektara'],
  kg: ['kilogram', 'kilogramy', 'kilogramów', 'kilograma'],
  t: ['tona', 'tony', 'ton', 'tony'],
  zł: ['złoty', 'złote', 'złotych', 'złotego'],
  '%': ['procent', 'procent', 'procent', 'procent'],
};
const UNIT = Object.keys(UNITS).join('|');

const FEMININE_NOUN =
  /^(t|min|ton[ay]|minuty?|godzin[ay]|osob[ay]|pochylni[ae]|śluz[ay]|wież[ae]|wysp[ay]|łodzie|gwiazdki)$/;
const GENITIVE_GOVERNOR =
  /^(do|od|z|ze|około|dla|bez|spośród|wśród|sprzed|powyżej|poniżej|sięga|ciągu|rzędu|średnicy|powierzchni|obwodzie|wieku|\p{L}+ości)$/u;
const OBLIQUE_NOUN = /(ach|ami|om|ych|ich)$/;

const pluralRules = new Intl.PluralRules('pl');

function selectUnitForm(unit, digits, isOblique) {
  const [one, few, many, fraction] = UNITS[unit];
  const category = pluralRules.select(Number(digits.replace(',', '.')));
  if (isOblique) {
    return ['one', 'other'].includes(category) ? fraction : many;
  }
  return { one, few, many, other: fraction }[category];
}

/** "24 metry" is nominative, so the genitive plural in "24 metrów" shows an oblique numeral. */
function isObliqueNoun(noun, digits) {
  const isGenitiveAfterFew = pluralRules.select(Number(digits)) === 'few' && /ów$|^lat$/.test(noun);
  return isGenitiveAfterFew || OBLIQUE_NOUN.test(noun);
}

function spellQuantity({ digits, unit, adverb = '', previousWord, nextWord }) {
  const isOblique =
    GENITIVE_GOVERNOR.test(previousWord) || (!unit && isObliqueNoun(nextWord, digits));
  const isFeminine = FEMININE_NOUN.test(unit ?? nextWord);
  const words = adverb + spellCardinal(digits, { isOblique, isFeminine });
  return unit ? `${words} ${selectUnitForm(unit, digits, isOblique)}` : words;
}

/** "24-metrowy" is read as one word, whose first part derives from the oblique cardinal. */
function spellCompound({ digits, adjective }) {
  const prefix = spellCardinal(digits, { isOblique: true })
    .replace(/dwóch$/, 'dwu')
    .replace(/trzech$/, 'trzy')
    .replace(/czterech$/, 'cztero')
    .replace(/jeden$|jednego$/, 'jedno')
    .replace(/(?<=[ae]st|i)u$/, 'o');
  return prefix + adjective;
}

/** Infers the case of a regnal number from the ending of the masculine name before it. */
function selectRegnalForm(name) {
  if (name.endsWith('owi')) {
    return 'dative';
  }
  if (/(em|ie|u)$/.test(name)) {
    return 'locative';
  }
  return name.endsWith('a') ? 'genitive' : 'nominative';
}

function selectFeminineForm(noun) {
  const formsByEnding = {
    a: 'feminineNominative',
    ą: 'feminineAccusative',
    ę: 'feminineAccusative',
  };
  return formsByEnding[noun.at(-1)] ?? 'feminineOblique';
}

function expandSaint({ initial, nextWord }) {
  const isFeminine = /^(anny|barbary|katarzyny|marii|trójcy|rodziny|jadwigi|elżbiety|doroty)$/.test(
    nextWord,
  );
  if (isFeminine) {
    return `${initial}więtej`;
  }
  const endings = { nominative: 'y', genitive: 'ego', dative: 'emu', locative: 'ym' };
  return `${initial}więt${nextWord.endsWith('ego') ? 'ego' : endings[selectRegnalForm(nextWord)]}`;
}

function expandStreet({ previousWord }) {
  const isOblique = /^(przy|na|od|do|z|w|po|wzdłuż|rogu)$/.test(previousWord);
  return isOblique ? 'ulicy' : 'ulica';
}

const RULES = [
  // The period of an abbreviation also ends its sentence when a capital or the end follows.
  [/(?<=[\dIVX] [rw]\.|[np]\.p\.m\.|lat(?:a|ach)? \d0\.)(?= \p{Lu}(?![IVX]* )| [WZ] |$)/gu, '.'],
  [/(?<=\d) (?=\d{3}(?!\d))/g, ''],
  [matchWords`(?<initial>[Śś])w\.`, expandSaint],
  [matchWords`ul\.`, expandStreet],
  [matchWords`[Oo]k\.`, 'około'],
  [matchWords`m\.in\.`, 'między innymi'],
  [matchWords`np\.`, 'na przykład'],
  [matchWords`tzw\.`, 'tak zwany'],
  [matchWords`pw\.`, 'pod wezwaniem'],
  [matchWords`im\.(?= \p{L})`, 'imienia'],
  [matchWords`nr`, 'numer'],
  [matchWords`n\.p\.m\.`, 'nad poziomem morza'],
  [matchWords`p\.p\.m\.`, 'poniżej poziomu morza'],
  ...POLISH_DATE_RULES,
  [
    matchWords`(?<numeral>${ROMAN_NUMERAL}) (?<noun>[Ww]ojn\p{L}+)`,
    ({ numeral, noun }) =>
      `${spellOrdinal(parseNumeral(numeral), selectFeminineForm(noun))} ${noun}`,
  ],
  [
    matchWords`(?<name>\p{Lu}\p{Ll}+) (?<numeral>${ROMAN_NUMERAL})`,
    ({ name, numeral }) => `${name} ${spellOrdinal(parseNumeral(numeral), selectRegnalForm(name))}`,
  ],
  [matchWords`(?<digits>\d+)-(?<adjective>\p{Ll}{4,})`, spellCompound],
  [matchWords`(?:od )?(${NUMBER})–(${NUMBER})`, 'od $1 do $2'],
  [
    matchWords`(?<adverb>(?:ponad|blisko|prawie|niemal|zaledwie) )?(?<digits>${NUMBER})(?: ?(?<unit>${UNIT}))?`,
    spellQuantity,
  ],
];

/** Rewrites the numbers, units and abbreviations of a Polish paragraph as they are spoken. */
export function expandPolishText(text) {
  return applyRules(text, RULES);
}
