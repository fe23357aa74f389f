import assert from 'node:assert/strict';
import { test } from 'node:test';
import { round } from 'es-toolkit/math';
import {
  compileFixture,
  createNarration,
  createPoi,
  createPosition,
  createTrail,
  expectIssue,
} from '../contentFixture.js';

const REVERSED = { line: { id: 'canal', from: 'castle', to: 'port' }, stops: ['castle', 'port'] };
const SCHEMATIC = { line: undefined, type: 'land', activity: 'walk', stops: ['port', 'plane'] };

function createFiles(overrides, otherFiles) {
  return { 'trails/canal.yaml': createTrail(overrides), ...otherFiles };
}

function compileTrail(overrides, otherFiles) {
  return compileFixture(createFiles(overrides, otherFiles)).content.trails[0];
}

function listKms(items) {
  return items.map(({ km }) => round(km, 1));
}

test('measures each place along the line', () => {
  assert.deepEqual(listKms(compileTrail().waypoints), [0, 5, 9]);
});

test('measures the length of the selected part of the line', () => {
  assert.equal(compileTrail({ line: { id: 'canal', to: 'castle' } }).length_km, 9);
});

test('reverses the line when "from" follows "to"', () => {
  assert.deepEqual(compileTrail(REVERSED).geometry.at(-1), [53.8, 19.6]);
});

test('lists a municipality that the line crosses without a place', () => {
  assert.deepEqual(compileTrail().municipality_ids, ['south', 'middle', 'north']);
});

test('profiles a lift with a point at its foot and at its top', () => {
  assert.deepEqual(compileTrail().level_profile, [
    { km: 0, level_m: 0 },
    { km: 4.8, level_m: 0 },
    { km: 5.2, level_m: 20 },
    { km: 10, level_m: 20 },
  ]);
});

test('profiles a descent relative to its lowest level', () => {
  const levels = compileTrail(REVERSED).level_profile.map((point) => point.level_m);
  assert.deepEqual(levels, [20, 20, 0, 0]);
});

test('has no profile when the line passes no whole lift', () => {
  const trail = compileTrail({ line: { id: 'canal', to: 'plane' }, stops: ['port', 'plane'] });
  assert.deepEqual(trail.level_profile, []);
});

test('attaches narrations in km order', () => {
  const trail = compileTrail(REVERSED, {
    'narrations/birds.yaml': createNarration(createPosition(2, 0.14)),
    'narrations/reeds.yaml': createNarration(createPosition(8)),
  });
  assert.deepEqual(listKms(trail.route_narrations), [1, 7]);
});

test('does not attach a narration beyond the end of the route', () => {
  const trail = compileTrail(REVERSED, {
    'narrations/reeds.yaml': createNarration(createPosition(9.2)),
  });
  assert.deepEqual(trail.route_narrations, []);
});

test('does not attach narrations to a land trail', () => {
  const trail = compileTrail(
    { type: 'land', activity: 'bike' },
    { 'narrations/birds.yaml': createNarration() },
  );
  assert.deepEqual(trail.route_narrations, []);
});

test('reports a narration that no water line passes', () => {
  const narration = createNarration(createPosition(2, 0.16));
  expectIssue({ 'narrations/birds.yaml': narration }, 'lat', /more than 150 m/);
});

test('reports a narration that has the id of a place', () => {
  expectIssue({ 'narrations/port.yaml': createNarration() }, '', /Duplicate id "port"/);
});

test('marks a trail without a line as schematic', () => {
  assert.equal(compileTrail(SCHEMATIC).is_schematic, true);
});

test('keeps the published length of a schematic trail', () => {
  assert.equal(compileTrail({ ...SCHEMATIC, length_km: 7.5 }).length_km, 7.5);
});

test('ends a schematic loop at its start', () => {
  const { geometry } = compileTrail({ ...SCHEMATIC, is_loop: true });
  assert.deepEqual([geometry.length, geometry.at(-1)], [3, geometry[0]]);
});

test('routes a schematic line through a position without making it a waypoint', () => {
  const village = { name: 'Tarda', ...createPosition(0, 12) };
  const trail = compileTrail({ ...SCHEMATIC, stops: ['port', village, 'plane'] });
  assert.deepEqual(listKms(trail.waypoints), [0, 25]);
});

test('measures a place at the position from which it is seen', () => {
  const viewpoint = { name: 'Bank', ...createPosition(3), object_id: 'plane' };
  const trail = compileTrail({ ...SCHEMATIC, stops: ['port', viewpoint] });
  assert.deepEqual(trail.waypoints[1], { object_id: 'plane', km: 3 });
});

const INVALID_TRAILS = [
  ['places out of order', { stops: ['castle', 'plane'] }, 'stops > item 2', /Wrong order: "plane"/],
  ['a repeated place', { stops: ['port', 'port'] }, 'stops > item 2', /Duplicate id "port"/],
  ['a place far from the line', { stops: ['port', 'far'] }, 'stops > item 2', /4.0 km from/],
  ['an unknown line', { line: { id: 'canel' } }, 'line > id', /Did you mean "canal"/],
  ['an end far from the line', { line: { id: 'canal', to: 'far' } }, 'line > to', /4.0 km from/],
  ['equal ends', { line: { id: 'canal', to: 'port' } }, 'line', /no length/],
  ['a published length beside a line', { length_km: 12 }, 'length_km', /without a "line"/],
];

for (const [name, overrides, field, messagePattern] of INVALID_TRAILS) {
  test(`reports ${name}`, () => {
    const files = createFiles(overrides, { 'pois/far.yaml': createPoi(createPosition(5, 4)) });
    expectIssue(files, field, messagePattern);
  });
}

test('reports an activity that contradicts the type', () => {
  expectIssue(createFiles({ type: 'land', activity: 'kayak' }), 'type', /Write type: water/);
});
