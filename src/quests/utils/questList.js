/** Returns the first quest after `questId`, in the guide's order, that no team has finished. */
export function findNextQuest(quests, bestScores, questId) {
  const index = quests.findIndex((quest) => quest.id === questId);
  const otherQuests = [...quests.slice(index + 1), ...quests.slice(0, Math.max(index, 0))];
  return otherQuests.find((quest) => !bestScores.some((best) => best.quest_id === quest.id));
}

function createSection(name, items) {
  return items.length > 0 ? [{ type: 'heading', key: name, name }, ...items] : [];
}

/** Returns the Quests tab's rows: attempts to resume, quests, then results of removed quests. */
export function createQuestListItems({ quests, trails, openAttempts, bestScores }) {
  const attemptItems = openAttempts.map((attempt) => ({
    type: 'attempt',
    key: attempt.id,
    attempt,
  }));
  const questItems = quests.map((quest) => ({
    type: 'quest',
    key: `quest:${quest.id}`,
    quest,
    trail: trails.find((trail) => trail.id === quest.trail_id),
    best: bestScores.find((best) => best.quest_id === quest.id),
  }));
  const removedItems = bestScores
    .filter((best) => !quests.some((quest) => quest.id === best.quest_id))
    .map((best) => ({ type: 'removedQuest', key: `quest:${best.quest_id}`, best }));
  return [
    ...createSection('openAttempts', attemptItems),
    ...createSection('quests', questItems),
    ...createSection('removedQuests', removedItems),
  ];
}
