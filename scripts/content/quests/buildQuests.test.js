import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as v from 'valibot';
import { questSchema } from '../../../src/content/contentSchema.js';
import {
  ARRIVE_INDEX,
  assertNoIssues,
  assertSingleIssue,
  CHOICE_INDEX,
  createChoiceStop,
  createStops,
  NUMBER_INDEX,
  runBuild,
  runBuildWithStop,
} from './questFixture.js';

describe('derived fields', () => {
  test('a valid source builds into a quest that the app accepts', () => {
    const result = runBuild();
    assertNoIssues(result);
    assert.ok(v.is(questSchema, result.quest));
  });

  test('order counts the stops from 1', () => {
    const orders = runBuild().quest.stops.map((stop) => stop.order);
    assert.deepEqual(orders, [1, 2, 3, 4, 5]);
  });

  test("position and artwork default to the place's", () => {
    const { lat, lon, is_approximate, artwork } = runBuild().quest.stops[0];
    assert.deepEqual([lat, lon, is_approximate, artwork], [54.16, 19.39, false, 'lake']);
  });

  test('artwork defaults to the scene named after the place, if there is one', () => {
    const { quest } = runBuildWithStop(0, {}, { artwork: 'lake', scene: 'gate' });
    assert.equal(quest.stops[0].artwork, 'gate');
  });

  test("a stop's own fields override the place's", () => {
    const stopFields = { lat: 54.161, lon: 19.391, is_approximate: true, artwork: 'guide' };
    const { lat, lon, is_approximate, artwork } = runBuildWithStop(0, stopFields).quest.stops[0];
    assert.deepEqual({ lat, lon, is_approximate, artwork }, stopFields);
  });

  test('radius_m defaults to 50', () => {
    assert.equal(runBuild().quest.stops[ARRIVE_INDEX].radius_m, 50);
  });
});

describe('references', () => {
  test('reports an unknown trail', () => {
    assertSingleIssue(runBuild({ trail_id: 'ride' }), /^trail_id: .*no trail "ride"/);
  });

  test('reports an unknown place', () => {
    const result = runBuildWithStop(0, { object_id: 'gaet' });
    assertSingleIssue(result, /^stops\.0\.object_id: .*no place "gaet"/);
  });

  test('reports unknown artwork', () => {
    assertSingleIssue(runBuild({ badge_artwork: 'medal' }), /^badge_artwork: .*"medal"/);
  });

  test('adds no issue for a trail whose own file is invalid', () => {
    assertNoIssues(runBuild({}, { trails: [] }));
  });

  test('leaves the quest out, with no issue, when the file of its place is invalid', () => {
    assert.deepEqual(runBuild({}, { pois: [] }), { quest: undefined, issues: [] });
  });
});

describe('stop list', () => {
  test('reports fewer than 5 stops', () => {
    const result = runBuild({ stops: createStops().slice(0, 4), est_minutes: 20 });
    assertSingleIssue(result, /^stops: .*5 to 8 stops, not 4/);
  });

  test('reports more than 8 stops', () => {
    const extraStops = ['a', 'b', 'c', 'd'].map((id) => ({ ...createChoiceStop('church'), id }));
    assertSingleIssue(runBuild({ stops: [...createStops(), ...extraStops] }), /not 9/);
  });

  test('reports a duplicate stop id', () => {
    assertSingleIssue(runBuildWithStop(3, { id: 'gate-stop' }), /^stops\.3: Duplicate id/);
  });

  test('reports an empty list item', () => {
    assertSingleIssue(runBuild({ stops: [...createStops(), undefined] }), /^stops\.5/);
  });

  test('reports a missing task type', () => {
    const stops = createStops().with(ARRIVE_INDEX, createChoiceStop('tower'));
    assertSingleIssue(runBuild({ stops }), /^stops: .*task_type: arrive/);
  });

  test('reports a field of another task type', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { correct_index: 0 });
    assertSingleIssue(result, /^stops\.1\.correct_index: Unknown field/);
  });

  test('reports points below twice est_minutes', () => {
    assertSingleIssue(runBuild({ est_minutes: 26 }), /^est_minutes: .*50 points.*at least 52/);
  });

  test('reports a place that is not on the trail', () => {
    const result = runBuildWithStop(3, { object_id: 'mill' });
    assertSingleIssue(result, /^stops\.3\.object_id: .*"mill" is not on the trail "walk"/);
  });

  test("reports a stop out of the trail's order", () => {
    const result = runBuildWithStop(3, { object_id: 'gate' });
    assertSingleIssue(result, /^stops\.3\.object_id: .*"gate" comes before "bridge"/);
  });

  test('accepts consecutive stops at one place', () => {
    assertNoIssues(runBuildWithStop(4, { object_id: 'castle' }));
  });
});

describe("a stop's own position", () => {
  test('reports lat without lon', () => {
    assertSingleIssue(runBuildWithStop(0, { lat: 54.16 }), /^stops\.0\.lon: Give both/);
  });

  test('reports a position far from the place', () => {
    const result = runBuildWithStop(0, { lat: 54.06, lon: 19.39 });
    assertSingleIssue(result, /^stops\.0\.lat: The position is 11120 m from the place "gate"/);
  });
});

describe('arrive task', () => {
  test('reports an approximate place', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, {}, { is_approximate: true });
    assertSingleIssue(result, /^stops\.1\.task_type: .*approximate/);
  });

  test('reports an approximate stop', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { is_approximate: true });
    assertSingleIssue(result, /^stops\.1\.task_type: .*approximate/);
  });

  test('reports a radius below accuracy_m plus place_radius_m', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { place_radius_m: 21 });
    assertSingleIssue(result, /^stops\.1\.radius_m: .*at least 51/);
  });

  test('requires place_radius_m', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { place_radius_m: undefined });
    assertSingleIssue(result, /^stops\.1\.place_radius_m: A value is required/);
  });

  test('requires accuracy_m with its own position', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { lat: 54.161, lon: 19.39 });
    assertSingleIssue(result, /^stops\.1\.accuracy_m: /);
  });

  test('checks the radius against the accuracy of its own position', () => {
    const result = runBuildWithStop(ARRIVE_INDEX, { lat: 54.161, lon: 19.39, accuracy_m: 60 });
    assertSingleIssue(result, /at least 80/);
  });
});

describe('choice task', () => {
  test('reports unequal option counts', () => {
    const result = runBuildWithStop(CHOICE_INDEX, { options_en: ['Yes', 'No', 'Maybe'] });
    assertSingleIssue(result, /^stops\.0\.options_en: .*3 options, but options_pl has 2/);
  });

  test('reports options that differ only in case', () => {
    const result = runBuildWithStop(CHOICE_INDEX, { options_pl: ['Żuraw', 'żuraw'] });
    assertSingleIssue(result, /^stops\.0\.options_pl\.1: Duplicate option "żuraw"/);
  });

  test('reports correct_index past the last option', () => {
    const result = runBuildWithStop(CHOICE_INDEX, { correct_index: 2 });
    assertSingleIssue(result, /^stops\.0\.correct_index: .*from 0 to 1/);
  });
});

describe('number task', () => {
  test('reports an answer that one language does not show', () => {
    const result = runBuildWithStop(NUMBER_INDEX, { story_en: 'There are many boats.' });
    assertSingleIssue(result, /^stops\.2\.correct_number: The number 12 is not in story_en/);
  });

  test('does not find the answer inside a longer or decimal number', () => {
    const result = runBuildWithStop(NUMBER_INDEX, { story_pl: 'W 1912 roku było 12,5 metra.' });
    assertSingleIssue(result, /not in story_pl/);
  });

  test('does not find the answer in the lesson, which shows only afterwards', () => {
    const result = runBuildWithStop(NUMBER_INDEX, { story_en: 'Boats.', lesson_en: 'It is 12.' });
    assertSingleIssue(result, /not in story_en/);
  });

  test("accepts an answer from the place's description", () => {
    const poiFields = { description_pl: 'Ma 365 stopni.', description_en: 'It has 365 steps.' };
    assertNoIssues(runBuildWithStop(NUMBER_INDEX, { correct_number: 365 }, poiFields));
  });

  test("accepts an answer from the place's key figures", () => {
    const poiFields = { key_figures: [{ value_pl: '26 m', value_en: '26 m' }] };
    assertNoIssues(runBuildWithStop(NUMBER_INDEX, { correct_number: 26 }, poiFields));
  });

  const expectedResults = { add: 15, subtract: 9, multiply: 36, divide: 4 };
  for (const [operation, expected] of Object.entries(expectedResults)) {
    test(`accepts an answer calculated with ${operation}`, () => {
      const calculation = { operation, operands: [12, 3] };
      assertNoIssues(runBuildWithStop(NUMBER_INDEX, { correct_number: expected, calculation }));
    });
  }

  test('reports a calculation that does not give the answer', () => {
    const calculation = { operation: 'add', operands: [12, 3] };
    const result = runBuildWithStop(NUMBER_INDEX, { correct_number: 16, calculation });
    assertSingleIssue(result, /^stops\.2\.correct_number: The calculation gives 15, not 16/);
  });

  test('reports an operand that the player cannot read', () => {
    const calculation = { operation: 'add', operands: [12, 3] };
    const stopFields = { story_en: 'There are 12 boats.', correct_number: 15, calculation };
    const result = runBuildWithStop(NUMBER_INDEX, stopFields);
    assertSingleIssue(result, /^stops\.2\.calculation\.operands: The number 3 is not in story_en/);
  });
});
