import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { expandPolishText } from './polishText.js';

const CASES = {
  'a year after "w" is locative': ['w 1860 roku', 'w tysiąc osiemset sześćdziesiątym roku'],
  'a year after "od" is genitive': ['od 1302 roku', 'od tysiąc trzysta drugiego roku'],
  'a year after "rok" is nominative': ['rok 1303', 'rok tysiąc trzysta trzeci'],
  'a year after "przed" is instrumental': [
    'przed 1400 r. był',
    'przed tysiąc czterechsetnym rokiem był',
  ],
  'a year without "roku" follows its preposition': ['od 2016', 'od dwa tysiące szesnastego'],
  'the year 2000 is one word': ['w 2000 roku', 'w dwutysięcznym roku'],
  'a count that looks like a year stays cardinal': [
    'ponad 1400 osób',
    'ponad tysiąc czterysta osób',
  ],
  'a date is genitive': [
    '28 października 1844',
    'dwudziestego ósmego października tysiąc osiemset czterdziestego czwartego',
  ],
  'a range of years reads "od … do"': [
    'w latach 1872–1876',
    'w latach od tysiąc osiemset siedemdziesiątego drugiego do tysiąc osiemset siedemdziesiątego szóstego',
  ],
  'a decade is a plural ordinal': [
    'w latach 70. XX wieku',
    'w latach siedemdziesiątych dwudziestego wieku',
  ],
  'a century after "w" is locative': ['w XIV wieku', 'w czternastym wieku'],
  'two centuries share their case': ['z XIII i XIV wieku', 'z trzynastego i czternastego wieku'],
  'a century adjective is one word': ['XIV-wieczny', 'czternastowieczny'],
  'an abbreviation keeps the period that ends its sentence': [
    'Z XIV w. Potem spłonął.',
    'Z czternastego wieku. Potem spłonął.',
  ],
  'a regnal number agrees with its name': ['za Wilhelma IV', 'za Wilhelma czwartego'],
  'the number of a war is feminine': ['po II wojnie', 'po drugiej wojnie'],
  'a unit after 1 is singular': ['ma 1 km', 'ma jeden kilometr'],
  'a unit after 22 is nominative plural': ['ma 22 m', 'ma dwadzieścia dwa metry'],
  'a unit after 12 is genitive plural': ['ma 12 ha', 'ma dwanaście hektarów'],
  'a unit after a decimal is genitive singular': [
    'ma 20,6 m',
    'ma dwadzieścia przecinek sześć metra',
  ],
  'a half is read as "pół"': ['ma 2,5 km', 'ma dwa i pół kilometra'],
  'a numeral agrees with a feminine unit': ['waży 2 t', 'waży dwie tony'],
  'a quantity after "około" is genitive': [
    'ok. 352 m',
    'około trzystu pięćdziesięciu dwóch metrów',
  ],
  'a numeral agrees with a locative noun': ['na 5 pochylniach', 'na pięciu pochylniach'],
  'a range of quantities reads "od … do"': ['2–3 km', 'od dwóch do trzech kilometrów'],
  'a space may separate thousands': ['ma 3 000 ha', 'ma trzy tysiące hektarów'],
  'a numeral joins its adjective': ['40-metrowa', 'czterdziestometrowa'],
  '"św." agrees with a masculine name': ['katedra św. Mikołaja', 'katedra świętego Mikołaja'],
  '"św." agrees with a feminine name': ['kościół św. Anny', 'kościół świętej Anny'],
  '"ul." follows its preposition': ['przy ul. Wodnej', 'przy ulicy Wodnej'],
};

for (const [name, [text, expectedText]] of Object.entries(CASES)) {
  test(name, () => {
    assert.equal(expandPolishText(text), expectedText);
  });
}

test('no digit is left for the synthesiser to guess at', () => {
  const phrase = fc.tuple(
    fc.constantFrom('w', 'od', 'ma', 'około', 'rok'),
    fc.integer({ min: 0, max: 99_999 }),
    fc.constantFrom('roku', 'm', 'km', 'osób', 'maja'),
  );
  fc.assert(
    fc.property(phrase, (words) => !/\d/.test(expandPolishText(words.join(' ')))),
    { seed: 1860, numRuns: 1000 },
  );
});
