import { searchMunicipalities, selectMunicipality } from './municipalities.js';

const MUNICIPALITIES = [
  { id: 'gmina-ostroda', name: 'Gmina Ostróda' },
  { id: 'zalewo', name: 'Zalewo' },
  { id: 'milomlyn', name: 'Miłomłyn' },
  { id: 'ostroda', name: 'Ostróda' },
  { id: 'lukta', name: 'Łukta' },
];

function searchIds(searchText) {
  return searchMunicipalities(MUNICIPALITIES, searchText).map(({ id }) => id);
}

test('search ignores case and accents', () => {
  expect(searchIds(' MILOMLYN')).toEqual(['milomlyn']);
});

test('the list is alphabetical, with a rural municipality after its town', () => {
  expect(searchIds('')).toEqual(['lukta', 'milomlyn', 'ostroda', 'gmina-ostroda', 'zalewo']);
});

test('an id that the content no longer has is skipped', () => {
  expect(selectMunicipality(MUNICIPALITIES, ['removed', 'zalewo']).id).toBe('zalewo');
});

test('without a choice, the default is Ostróda', () => {
  expect(selectMunicipality(MUNICIPALITIES, [undefined, null]).id).toBe('ostroda');
});
