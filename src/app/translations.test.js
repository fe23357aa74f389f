import { flattenObject } from 'es-toolkit/object/flattenObject';
import { TRANSLATIONS } from './translations.js';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], pl: ['one', 'few', 'many', 'other'] };

function listBaseKeys(texts) {
  return new Set(Object.keys(flattenObject(texts)).map((key) => key.replace(PLURAL_SUFFIX, '')));
}

describe.each(Object.entries(TRANSLATIONS))('namespace %s', (namespace, texts) => {
  test('has the same keys in both languages', () => {
    expect(listBaseKeys(texts.pl)).toEqual(listBaseKeys(texts.en));
  });

  test.each(['en', 'pl'])('has every plural form in %s', (language) => {
    const keys = Object.keys(flattenObject(texts[language]));
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
      );

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});
