import { findNextQuest } from './questList.js';

const QUESTS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function createBestScores(...questIds) {
  return questIds.map((questId) => ({ quest_id: questId }));
}

test('the next quest skips finished ones and wraps round', () => {
  expect(findNextQuest(QUESTS, createBestScores('b', 'c'), 'b')).toEqual({ id: 'a' });
});

test('the next quest after a removed one is the first', () => {
  expect(findNextQuest(QUESTS, createBestScores('removed'), 'removed')).toEqual({ id: 'a' });
});

test('there is no next quest when all are finished', () => {
  expect(findNextQuest(QUESTS, createBestScores('a', 'b', 'c'), 'a')).toBeUndefined();
});
