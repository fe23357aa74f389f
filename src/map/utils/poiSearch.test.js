import fc from 'fast-check';
import { createSearchIndex, searchPois } from './poiSearch.js';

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
