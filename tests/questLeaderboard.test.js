import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl } from './support/launchApp.js';
import { createResult, seedAttempts } from './support/questRecords.js';
import { BUCZYNIEC_QUEST, readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const QUEST_NAME = new RegExp(BUCZYNIEC_QUEST.title_en);

async function launchWithAttempts(attempts, serviceOptions) {
  const services = await createTestServices(serviceOptions);
  await seedAttempts(services, attempts);
  await launchApp(services);
  return services;
}

async function openLeaderboard() {
  await openTab('Quests');
  await pressControl(QUEST_NAME);
  await pressControl('Leaderboard');
  await screen.findByRole('heading', { name: 'Leaderboard' });
}

async function listRowLabels() {
  const rows = await screen.findAllByLabelText(/^Rank \d/);
  return rows.map((row) => row.props.accessibilityLabel);
}

test('acceptance 8: of two equal scores, the faster attempt ranks first', async () => {
  await launchWithAttempts([
    createResult('Slow', 80, 1900),
    createResult('Fast', 80, 1850),
    createResult('Hasty', 79, 300),
  ]);

  await openLeaderboard();

  expect(await listRowLabels()).toEqual([
    expect.stringMatching(/^Rank 1, Fast, 30:50 .*, 80 pts$/),
    expect.stringMatching(/^Rank 2, Slow, 31:40 .*, 80 pts$/),
    expect.stringMatching(/^Rank 3, Hasty, 5:00 .*, 79 pts$/),
  ]);
});

test('an abandoned attempt is not ranked', async () => {
  await launchWithAttempts([{ teamName: 'Blue', state: 'abandoned', score: 40 }]);

  await openLeaderboard();

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test('deleting a result moves the others up', async () => {
  await launchWithAttempts([createResult('Red', 90, 600), createResult('Blue', 80, 600)]);
  await openLeaderboard();

  await pressControl('Delete the result of Red, rank 1');
  await pressControl('Delete');

  expect(await screen.findByLabelText(/^Rank 1, Blue/)).toBeOnTheScreen();
});

test('the results of a quest that an update removed stay listed', async () => {
  await launchWithAttempts([createResult('Blue', 80, 600)], {
    content: { ...readShippedContent(), quests: [] },
  });

  await openTab('Quests');
  await screen.findByText('No longer available');
  await pressControl(QUEST_NAME);

  expect(await listRowLabels()).toEqual([
    expect.stringMatching(/^Rank 1, Blue, 10:00 .*, 80 pts$/),
  ]);
});

test('the list of quests, a quest and its leaderboard read no quest snapshot', async () => {
  const { sqlite } = await launchWithAttempts([createResult('Blue', 50, 600)]);
  await screen.findByText('Games for the family');
  sqlite.statementLog.length = 0;

  await openLeaderboard();
  await listRowLabels();

  expect(sqlite.statementLog.filter(({ sql }) => sql.includes('quest_snapshot'))).toEqual([]);
});

test('the quests stay listed when the attempts fail to load', async () => {
  const { sqlite } = await launchWithAttempts([]);
  sqlite.failStatements('max(score)');

  await openTab('Quests');

  expect(await screen.findByText("Your games and scores didn't load")).toBeOnTheScreen();
  expect(screen.getByText(BUCZYNIEC_QUEST.title_en)).toBeOnTheScreen();
});
