import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expandEnglishText } from './englishText.js';

const CASES = {
  'a year is read in pairs': ['in 1860', 'in eighteen sixty'],
  'a year with a zero has "oh"': ['in 1807', 'in eighteen oh seven'],
  'a round year has "hundred"': ['in 1900', 'in nineteen hundred'],
  'an early year of this century is a cardinal': ['in 2009', 'in two thousand and nine'],
  'a three-digit year is read in pairs': ['the year 890', 'the year eight ninety'],
  'a decade is plural': ['the 1960s', 'the nineteen sixties'],
  'a date has an ordinal day': ['on 28 October', 'on the twenty-eighth of October'],
  'a range of years reads "from … to"': [
    'in 1872–76',
    'from eighteen seventy-two to eighteen seventy-six',
  ],
  'a measurement that looks like a year stays a number': ['for 1200 m', 'for 1200 metres'],
  'a unit after 1 is singular': ['for 1 km', 'for 1 kilometre'],
  'a unit after a decimal is plural': ['by 20.6 m', 'by 20.6 metres'],
  'a unit after an article is singular': ['a 490 m track', 'a 490 metre track'],
  'a range of quantities reads "to"': ['2–3 km', '2 to 3 kilometres'],
  '"St" before a name is "Saint"': ['St Nicholas', 'Saint Nicholas'],
  'a regnal number is an ordinal': ['William IV came', 'William the fourth came'],
  'the number of a war is a cardinal': ['World War II', 'World War Two'],
};

for (const [name, [text, expectedText]] of Object.entries(CASES)) {
  test(name, () => {
    assert.equal(expandEnglishText(text), expectedText);
  });
}
