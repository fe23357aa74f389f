import { minBy } from 'es-toolkit/array/minBy';
import fc from 'fast-check';
import { readShippedContent } from '../../../tests/support/shippedContent.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { sortSearchIndex } from './poiOrder.js';
import { createSearchIndex, searchPois, searchWithFallback } from './poiSearch.js';

function createPoi(id, category_id, [title_pl, title_en], [type_pl, type_en], locality) {
  return { id, category_id, title_pl, title_en, type_pl, type_en, locality };
}

const POIS = [
  createPoi(
    'marina',
    'marina',
    ['Przystań Zielona', 'Zielona marina'],
    ['Przystań', 'Marina'],
    'Miłomłyn',
  ),
  createPoi('lock', 'monument', ['Śluza Miłomłyn', 'Miłomłyn lock'], ['Śluza', 'Lock'], 'Miłomłyn'),
  createPoi(
    'gallery',
    'museum',
    ['Galeria „EL”', 'EL Gallery (Elbląg)'],
    ['Muzeum', 'Museum'],
    'Stare Miasto',
  ),
];
const CATEGORIES = [
  { id: 'marina', name_pl: 'Mariny', name_en: 'Marinas', search_terms: ['żeglarze'] },
  { id: 'monument', name_pl: 'Zabytki', name_en: 'Monuments' },
];
const SEARCH_INDEX = createSearchIndex(POIS, CATEGORIES);

function searchIds(query, categoryIds = []) {
  return searchPois(SEARCH_INDEX, { query, categoryIds }).map(({ id }) => id);
}

test.each(['milomlyn', 'SLUZA', 'śluza'])('"%s" finds "Śluza Miłomłyn" first', (query) => {
  expect(searchIds(query)[0]).toBe('lock');
});

test('takes words in any order', () => {
  expect(searchIds('milomlyn sluza')).toEqual(['lock']);
});

test('matches both languages in one query', () => {
  expect(searchIds('śluza lock')).toEqual(['lock']);
});

test('matches the start of a word only', () => {
  expect(searchIds('luza')).toEqual([]);
});

test('matches a word after punctuation', () => {
  expect(searchIds('elblag')).toEqual(['gallery']);
});

test('matches the name of a category', () => {
  expect(searchIds('zabytki milomlyn')).toEqual(['lock']);
});

test('matches a search term of a category', () => {
  expect(searchIds('zeglarze')).toEqual(['marina']);
});

test('lists a title match before a locality match', () => {
  expect(searchIds('milomlyn')).toEqual(['lock', 'marina']);
});

test('returns every poi in order for a blank query and no category', () => {
  expect(searchIds('  ')).toEqual(['marina', 'lock', 'gallery']);
});

test('returns the pois of any selected category', () => {
  expect(searchIds('', ['museum', 'monument'])).toEqual(['lock', 'gallery']);
});

test('finds a poi at every keystroke of its title', () => {
  fc.assert(
    fc.property(fc.constantFrom(...POIS), fc.nat(20), (poi, length) => {
      expect(searchIds(poi.title_pl.slice(0, length))).toContain(poi.id);
    }),
  );
});

test.each(['locks', 'śluzy', 'śluzę'])('"%s" ignores the ending of its word', (query) => {
  expect(searchIds(query)).toEqual(['lock']);
});

test.each(['marina in Miłomłyn', 'przystań w Miłomłynie'])(
  '"%s" ignores its preposition',
  (query) => {
    expect(searchIds(query)).toEqual(['marina']);
  },
);

test.each(['galery', 'museam', 'gallary'])('"%s" is corrected', (query) => {
  expect(searchIds(query)).toEqual(['gallery']);
});

test('does not correct a word that is far from every word of the guide', () => {
  expect(searchIds('mountain')).toEqual([]);
});

describe('in the shipped guide', () => {
  const { pois, categories } = readShippedContent();
  const searchIndex = createSearchIndex(pois, categories);
  const createFilter = (query) => ({ query, categoryIds: [] });

  test.each([
    ['inclined planes', 'katy-plane'],
    ['pochylnie', 'katy-plane'],
    ['boat lift', 'katy-plane'],
    ['zamki', 'ostroda-castle'],
    ['jeziora', 'lake-druzno'],
    ['zamków', 'ostroda-castle'],
    ['musuem elblag', 'elblag-museum'],
    ['places to eat near me', 'buczyniec-bar'],
    ['milomlin', 'milomlyn-lock'],
    ['campiste', 'buczyniec-campsite'],
    ['camp site', 'buczyniec-campsite'],
  ])('"%s" finds %s', (query, poiId) => {
    expect(searchPois(searchIndex, createFilter(query)).map(({ id }) => id)).toContain(poiId);
  });

  test.each([
    ['w Ostródzie', 'Ostróda'],
    ['w Małdytach', 'Małdyty'],
    ['w Kątach', 'Kąty'],
    ['w Starych Jabłonkach', 'Stare Jabłonki'],
    ['w Buczyńcu', 'Buczyniec'],
  ])('"%s" finds every poi of %s', (query, locality) => {
    const expectedPois = pois.filter((poi) => poi.locality === locality);

    expect(searchPois(searchIndex, createFilter(query))).toEqual(
      expect.arrayContaining(expectedPois),
    );
  });

  test('every poi is found at every keystroke of its title', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...pois),
        fc.constantFrom('pl', 'en'),
        fc.nat(40),
        (poi, language, length) => {
          const query = poi[`title_${language}`].slice(0, length);

          expect(searchPois(searchIndex, createFilter(query))).toContain(poi);
        },
      ),
    );
  });

  test('an index in order of distance does not put title matches first', () => {
    const position = pois.find(({ id }) => id === 'milomlyn-lock');
    const sortedIndex = sortSearchIndex(searchIndex, { position });

    const distances = searchPois(sortedIndex, createFilter('camping')).map((poi) =>
      calculateDistanceMeters(position, poi),
    );

    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  });

  test('a locality without a match gives the nearest match elsewhere', () => {
    const campsites = pois.filter((poi) => poi.category_id === 'campsite');

    const result = searchWithFallback(searchIndex, createFilter('campsite near milomlyn'));

    expect(result.origin.poi.locality).toBe('Miłomłyn');
    expect(result.pois[0]).toBe(
      minBy(campsites, (poi) => calculateDistanceMeters(result.origin.poi, poi)),
    );
  });

  test.each([
    ['hotel near Jelenie', 'jelenie-plane'],
    ['lake druzno camping', 'lake-druzno'],
  ])('"%s" measures from %s', (query, id) => {
    const { origin } = searchWithFallback(searchIndex, createFilter(query));

    expect(origin).toMatchObject({ poi: { id }, isLocality: false });
  });

  test.each(['bar milomlyn', 'rain'])('"%s" does not match another word', (query) => {
    expect(searchPois(searchIndex, createFilter(query))).toEqual([]);
  });

  test.each(['castle tower', 'campsite paris', 'airport milomlyn'])(
    '"%s" has no nearest match',
    (query) => {
      expect(searchWithFallback(searchIndex, createFilter(query))).toEqual({ pois: [] });
    },
  );
});
