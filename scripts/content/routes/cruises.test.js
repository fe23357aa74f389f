import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compileFixture,
  createCruise,
  createNarration,
  expectIssue,
  listIssues,
} from '../contentFixture.js';

function createFiles(overrides) {
  return { 'cruises/canal.yaml': createCruise(overrides) };
}

function compileCruise(overrides) {
  return compileFixture(createFiles(overrides)).content.cruises[0];
}

test('makes the stops of a cruise its waypoints', () => {
  const waypointIds = compileCruise().waypoints.map((waypoint) => waypoint.object_id);
  assert.deepEqual(waypointIds, ['port', 'plane', 'castle']);
});

test('gives a cruise without a line no geometry and no waypoints', () => {
  const { geometry, waypoints } = compileCruise({ line: undefined });
  assert.deepEqual({ geometry, waypoints }, { geometry: [], waypoints: [] });
});

test('takes the municipalities of a cruise without a line from its places', () => {
  assert.deepEqual(compileCruise({ line: undefined }).municipality_ids, ['south', 'north']);
});

test('omits source-only fields from the built cruise', () => {
  assert.equal('line' in compileCruise(), false);
});

test('reports a gap between narrations above max_narration_gap_km', () => {
  const files = createFiles({ max_narration_gap_km: 4.5 });
  expectIssue(files, 'max_narration_gap_km', /No story from km 0.0 to km 5.0/);
});

test('a narration closes the gap between two places', () => {
  const files = createFiles({ max_narration_gap_km: 4.5 });
  assert.deepEqual(listIssues({ ...files, 'narrations/birds.yaml': createNarration() }), []);
});

test('reports a date in day.month.year form', () => {
  expectIssue(createFiles({ season_to: '30.09.2024' }), 'season_to', /year-month-day/);
});

test('reports a date that does not exist', () => {
  expectIssue(createFiles({ season_to: '2024-09-31' }), 'season_to', /does not exist/);
});

test('reports a season that ends before it starts', () => {
  expectIssue(createFiles({ season_to: '2023-09-30' }), 'season_to', /ends before it starts/);
});

test('reports a season of which only the end moved to a new year', () => {
  expectIssue(createFiles({ season_to: '2025-09-30' }), 'season_to', /a year or more/);
});

test('accepts a season that runs over the new year', () => {
  assert.deepEqual(listIssues(createFiles({ season_to: '2025-01-06' })), []);
});
