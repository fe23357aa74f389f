import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'yaml';
import {
  compileFixture,
  createCategory,
  createPoi,
  createPosition,
  createTrail,
  expectIssue,
  listIssues,
} from './contentFixture.js';

const KEY_FIGURE = { label_pl: 'Rok', label_en: 'Year', value_pl: '1844', value_en: '1844' };

const INVALID_POIS = [
  ['an absent translation', { title_en: undefined }, 'title_en', /Missing translation.*English/],
  ['an empty translation', { title_pl: ' ' }, 'title_pl', /Missing translation.*Polish/],
  ['half of an optional text', { opening_text_pl: '9–17' }, 'opening_text_en', /Missing transl/],
  ['an absent required field', { locality: undefined }, 'locality', /required/],
  ['a broken reference', { category_id: 'monumnet' }, 'category_id', /Did you mean "monument"/],
  ['a latitude outside the region', { lat: 52.2 }, 'lat', /outside the region/],
  ['a longitude outside the region', { lon: 21 }, 'lon', /outside the region/],
  ['swapped coordinates', { lat: 19.6, lon: 53.8 }, 'lat', /swapped. Write lat: 53.8/],
  ['a decimal comma', { lat: '53,8' }, 'lat', /Decimal comma.*Write 53.8/],
  ['a number with a unit', { accuracy_m: '30 m' }, 'accuracy_m', /without quotes or a unit/],
  ['a misspelt field', { adress: 'Wodna 1' }, 'adress', /Unknown field. Did you mean "address"/],
  ['an unknown scene', { artwork: 'castel' }, 'artwork', /no illustration "castel"/],
  ['a derived field', { photo_keys: [] }, 'photo_keys', /^Unknown field.$/],
  ['"yes" as a boolean', { is_approximate: 'yes' }, 'is_approximate', /true or false/],
  ['a number in place of a text', { phone: 48550000000 }, 'phone', /in quotes/],
  ['a website without a scheme', { website: 'www.example.pl' }, 'website', /full address/],
  [
    'an approximate place without an address',
    { is_approximate: true },
    'is_approximate',
    /address/,
  ],
  ['an unknown diagram', { diagram: 'weir' }, 'diagram', /Choose from: inclined-plane, lock/],
  ['an empty source list', { sources: [] }, 'sources', /at least one source/],
  ['a text in place of a list', { sources: 'OpenStreetMap' }, 'sources', /Expected a list/],
  [
    'a misspelt nested field',
    { key_figures: [KEY_FIGURE, { ...KEY_FIGURE, lable_en: 'Year' }] },
    'key_figures > item 2 > lable_en',
    /Did you mean "label_en"/,
  ],
];

for (const [name, overrides, field, messagePattern] of INVALID_POIS) {
  test(`reports ${name}`, () => {
    expectIssue({ 'pois/lock.yaml': createPoi(overrides) }, field, messagePattern);
  });
}

test('formats an issue as file, line, field and cause', () => {
  const files = { 'pois/lock.yaml': `# Comment\nadress: Wodna 1\n${stringify(createPoi())}` };
  assert.throws(() => compileFixture(files), {
    message:
      'The content has 1 error:\n' +
      '  content/pois/lock.yaml:2: adress: Unknown field. Did you mean "address"?',
  });
});

test('reports the issues of every field and file in one build', () => {
  const issues = listIssues({
    'pois/gate.yaml': createPoi({ title_en: undefined, lat: 1, extra: 1, more: 2 }),
    'trails/canal.yaml': createTrail({ stops: ['port', 'harbour'] }),
  });
  const fields = issues.map((issue) => issue.field);
  assert.deepEqual(fields, ['title_en', 'lat', 'extra', 'more', 'stops > item 2']);
});

test('does not report references to a place whose own file is invalid', () => {
  const files = {
    'pois/plane.yaml': createPoi({ title_en: undefined }),
    'trails/canal.yaml': createTrail(),
  };
  expectIssue(files, 'title_en', /Missing translation/);
});

test('does not report references into a list file that cannot be parsed', () => {
  expectIssue({ 'categories.yaml': '- id: "monument' }, '', /YAML syntax error/);
});

test('reports a duplicate id in a list file', () => {
  const municipalities = ['south', 'middle', 'north', 'south'].map((id) => ({
    id,
    name: id,
    type: 'rural',
    ...createPosition(0),
  }));
  expectIssue({ 'municipalities.yaml': municipalities }, 'item 4', /Duplicate id "south"/);
});

test('reports an icon that Ionicons lacks', () => {
  const files = { 'categories.yaml': [createCategory({ icon: 'binocular' })] };
  expectIssue(files, 'item 1 > icon', /Did you mean "binoculars"/);
});

test('reports a category colour that the theme lacks', () => {
  const files = { 'categories.yaml': [createCategory({ color: 'brown' })] };
  expectIssue(files, 'item 1 > color', /"brown" is not allowed. Choose from: .*orange/);
});

test('lists the allowed values of a choice', () => {
  const files = { 'trails/canal.yaml': createTrail({ activity: 'canoe' }) };
  expectIssue(files, 'activity', /Choose from: boat, kayak, bike, walk/);
});

test('reports a decimal comma inside braces', () => {
  const trailText = stringify(createTrail({ line: undefined, stops: undefined }));
  const stopsText = 'stops:\n  - port\n  - { name: Tarda, lat: 53.8, lon: 19,6 }\n';
  const issues = listIssues({ 'trails/walk.yaml': trailText + stopsText });
  assert.ok(issues.some((issue) => /decimal comma/.test(issue.message)));
});

test('reports a text that a comma inside braces would truncate', () => {
  const figureText = '{ label_pl: Rok, label_en: Year, value_pl: maj, value_en: May, June }';
  const text = `${stringify(createPoi())}key_figures:\n  - ${figureText}\n`;
  expectIssue({ 'pois/lock.yaml': text }, 'key_figures > item 1 > June', /Unknown field/);
});

test('reports an empty list item', () => {
  expectIssue(
    { 'trails/canal.yaml': createTrail({ stops: ['port', null] }) },
    'stops > item 2',
    /required/,
  );
});
