// Test support: a valid quest of five stops, and assertions on the issues of its build.
import assert from 'node:assert/strict';
import { buildQuests } from './buildQuests.js';

const POI_IDS = ['gate', 'tower', 'bridge', 'castle', 'church'];
export const CHOICE_INDEX = 0;
export const ARRIVE_INDEX = 1;
export const NUMBER_INDEX = 2;

function localizeFields(fieldNames) {
  return Object.fromEntries(
    fieldNames.flatMap((name) => [
      [`${name}_pl`, 'Tekst'],
      [`${name}_en`, 'Text'],
    ]),
  );
}

function createPoi(id) {
  const position = { lat: 54.16, lon: 19.39, accuracy_m: 30, is_approximate: false };
  return { id, ...position, ...localizeFields(['description']), key_figures: [], scene: 'lake' };
}

function createStop(poiId, task) {
  const texts = localizeFields(['title', 'story', 'hint', 'lesson']);
  return { id: `${poiId}-stop`, object_id: poiId, ...texts, points: 10, ...task };
}

export function createChoiceStop(poiId) {
  const options = { options_pl: ['Tak', 'Nie'], options_en: ['Yes', 'No'], correct_index: 1 };
  return createStop(poiId, { task_type: 'choice', ...localizeFields(['question']), ...options });
}

export function createStops() {
  return [
    createChoiceStop('gate'),
    createStop('tower', { task_type: 'arrive', place_radius_m: 20 }),
    createStop('bridge', {
      task_type: 'number',
      ...localizeFields(['question']),
      story_pl: 'Jest 12 łodzi i 3 mosty.',
      story_en: 'There are 12 boats and 3 bridges.',
      correct_number: 12,
    }),
    createChoiceStop('castle'),
    createChoiceStop('church'),
  ];
}

/** Builds a valid quest with `questFields` overridden, and returns it with the reported issues. */
export function runBuild(questFields = {}, contextFields = {}) {
  const data = {
    trail_id: 'walk',
    ...localizeFields(['title', 'intro', 'ending', 'guide_name', 'badge_name']),
    est_minutes: 25,
    artwork: 'lake',
    guide_artwork: 'guide',
    badge_artwork: 'badge',
    stops: createStops(),
    sources: ['https://example.pl'],
    ...questFields,
  };
  const issues = [];
  const addIssue = (fieldPath, message) => issues.push(`${fieldPath.join('.')}: ${message}`);
  const [quest] = buildQuests([{ id: 'quest', data, addIssue }], {
    ids: { pois: [...POI_IDS, 'mill'], trails: ['walk'], scenes: ['lake', 'guide', 'badge'] },
    pois: [...POI_IDS, 'mill'].map(createPoi),
    trails: [{ id: 'walk', object_ids: POI_IDS }],
    ...contextFields,
  });
  return { quest, issues };
}

/** Builds the quest with fields of the stop at `stopIndex`, and of every place, overridden. */
export function runBuildWithStop(stopIndex, stopFields, poiFields = {}) {
  const stops = createStops();
  Object.assign(stops[stopIndex], stopFields);
  const pois = [...POI_IDS, 'mill'].map((id) => ({ ...createPoi(id), ...poiFields }));
  return runBuild({ stops }, { pois });
}

export function assertSingleIssue({ issues }, expectedPattern) {
  assert.equal(issues.length, 1, issues.join('\n'));
  assert.match(issues[0], expectedPattern);
}

export function assertNoIssues({ issues }) {
  assert.deepEqual(issues, []);
}
