import { BUCZYNIEC_QUEST } from '../../../tests/support/shippedContent.js';
import {
  createDatabaseWith,
  exportText,
  restoreText,
} from '../../../tests/support/userDatabaseHarness.js';
import {
  buildAttempt,
  buildFavourite,
  buildFinishedAttempt,
  buildNote,
  buildTeam,
} from '../../../tests/support/userRecords.js';
import { readRecords } from './backupRepository.js';

const BLUE_TEAM = buildTeam('blue', 'Blue');

/** Restores a backup of one phone on another, and resolves with the other's records. */
async function mergePhones({ local, incoming }) {
  const database = await createDatabaseWith(local);
  await restoreText(database, await exportText(await createDatabaseWith(incoming)));
  return readRecords(database);
}

async function mergeNoteTexts(localText, incomingText) {
  const { notes } = await mergePhones({
    local: { notes: [buildNote(localText)] },
    incoming: { notes: [{ ...buildNote(incomingText), id: 'incoming' }] },
  });
  return notes.map((note) => note.text);
}

async function mergeAttempts(localAttempts, incomingAttempts) {
  const { attempts } = await mergePhones({
    local: { teams: [BLUE_TEAM], attempts: localAttempts },
    incoming: { teams: [BLUE_TEAM], attempts: incomingAttempts },
  });
  return attempts;
}

function getStatesById(attempts) {
  return Object.fromEntries(attempts.map(({ id, state }) => [id, state]));
}

test('a backup stores each distinct quest snapshot once', async () => {
  const changedQuest = { ...BUCZYNIEC_QUEST, est_minutes: 99 };
  const attempts = [BUCZYNIEC_QUEST, changedQuest, BUCZYNIEC_QUEST, changedQuest].map(
    (quest, index) => buildFinishedAttempt(`attempt-${index}`, { quest }),
  );
  const text = await exportText(await createDatabaseWith({ teams: [BLUE_TEAM], attempts }));
  expect(JSON.parse(text).quests).toEqual([BUCZYNIEC_QUEST, changedQuest]);
});

test('favourites of both phones are kept, each once', async () => {
  const { favourites } = await mergePhones({
    local: { favourites: [buildFavourite('truso'), buildFavourite('katy-plane')] },
    incoming: { favourites: [buildFavourite('katy-plane'), buildFavourite('lake-druzno')] },
  });
  expect(favourites.map((row) => row.object_id)).toEqual(['truso', 'katy-plane', 'lake-druzno']);
});

describe('notes on one poi', () => {
  test.each([
    ['two different notes both keep their text', 'Hat', 'Boots', 'Hat\n\nBoots'],
    ['equal notes stay one text', 'Hat', 'Hat', 'Hat'],
    ['a word inside another note is still different', 'Not open', 'open', 'Not open\n\nopen'],
    ['a text that was merged before is not repeated', 'Hat\n\nBoots', 'Boots', 'Hat\n\nBoots'],
    ['a merged note replaces its own part', 'Boots', 'Hat\n\nBoots', 'Hat\n\nBoots'],
    ['two phones that merged each other agree', 'Hat\n\nBoots', 'Boots\n\nHat', 'Hat\n\nBoots'],
  ])('%s', async (_, localText, incomingText, expectedText) => {
    expect(await mergeNoteTexts(localText, incomingText)).toEqual([expectedText]);
  });

  test('a merged note is not cut at 1,000 characters', async () => {
    const [localText, incomingText] = ['a'.repeat(1000), 'b'.repeat(1000)];
    expect(await mergeNoteTexts(localText, incomingText)).toEqual([
      `${localText}\n\n${incomingText}`,
    ]);
  });
});

describe('teams', () => {
  test("a team with the same id keeps this phone's name", async () => {
    const { teams } = await mergePhones({
      local: { teams: [buildTeam('blue', 'Renamed')] },
      incoming: { teams: [BLUE_TEAM] },
    });
    expect(teams).toEqual([buildTeam('blue', 'Renamed')]);
  });

  test("a team with the same name receives the other team's attempts", async () => {
    const records = await mergePhones({
      local: { teams: [buildTeam('local', 'Żółte  żaby')] },
      incoming: { teams: [buildTeam('blue', 'ŻÓŁTE ŻABY')], attempts: [buildAttempt('a')] },
    });
    expect(records).toMatchObject({ teams: [{ id: 'local' }], attempts: [{ team_id: 'local' }] });
  });

  test('a match by id comes before a match by name', async () => {
    const { attempts } = await mergePhones({
      local: { teams: [buildTeam('other', 'Blue'), buildTeam('blue', 'Red')] },
      incoming: { teams: [BLUE_TEAM], attempts: [buildAttempt('a')] },
    });
    expect(attempts).toMatchObject([{ team_id: 'blue' }]);
  });

  test('names that differ in an accent are different teams', async () => {
    const { teams } = await mergePhones({
      local: { teams: [buildTeam('local', 'Żaby')] },
      incoming: { teams: [buildTeam('incoming', 'Zaby')] },
    });
    expect(teams).toHaveLength(2);
  });
});

describe('two open attempts of one team and quest', () => {
  test.each([
    ['the incoming one is further', [true], [true, true], 'incoming'],
    ['the local one is further', [true, true], [true], 'local'],
    ['the incoming one has used a try', [], [false], 'incoming'],
    ['both are equally far', [true], [true], 'local'],
  ])('one stays open and one is abandoned when %s', async (_, localTries, tries, openId) => {
    const attempts = await mergeAttempts(
      [buildAttempt('local', { tries: localTries })],
      [buildAttempt('incoming', { tries })],
    );
    expect(getStatesById(attempts)).toEqual({
      local: 'abandoned',
      incoming: 'abandoned',
      [openId]: 'paused',
    });
  });

  test('they also meet when two incoming teams match one local team', async () => {
    const { attempts } = await mergePhones({
      local: { teams: [buildTeam('blue', 'Red')] },
      incoming: {
        teams: [BLUE_TEAM, buildTeam('red', 'Red')],
        attempts: [buildAttempt('a'), buildAttempt('b', { teamId: 'red', tries: [true] })],
      },
    });
    expect(getStatesById(attempts)).toEqual({ a: 'abandoned', b: 'paused' });
  });
});

describe('one attempt on both phones', () => {
  const atThirdStop = buildAttempt('a', { tries: [true, true] });

  test('a further copy replaces it, with its answers', async () => {
    const finishedAttempt = buildFinishedAttempt('a');
    expect(await mergeAttempts([atThirdStop], [finishedAttempt])).toEqual([finishedAttempt]);
  });

  test('an older copy does not give back a used try', async () => {
    const afterWrongTry = buildAttempt('a', { tries: [true, true, false] });
    expect(await mergeAttempts([afterWrongTry], [atThirdStop])).toEqual([afterWrongTry]);
  });

  test('an abandoned copy does not end it', async () => {
    const abandoned = buildAttempt('a', { tries: [true, true, true], lastEvent: 'abandon' });
    expect(await mergeAttempts([atThirdStop], [abandoned])).toEqual([atThirdStop]);
  });
});

test('an attempt that was in progress is restored as paused', async () => {
  const attempts = await mergeAttempts([], [buildAttempt('a', { lastEvent: 'resume' })]);
  expect(getStatesById(attempts)).toEqual({ a: 'paused' });
});
