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

function createThousandResults() {
  return Array.from({ length: 1000 }, (_, index) => createResult(`Team ${index}`, 50, index));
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

test('a leaderboard of 1,000 attempts renders only the rows in view', async () => {
  await launchWithAttempts(createThousandResults());

  await openLeaderboard();

  expect((await listRowLabels()).length).toBeLessThan(50);
});

test('with 1,000 attempts, each list takes at most 5 statements and reads no snapshot', async () => {
  const { sqlite } = await launchWithAttempts(createThousandResults());
  const steps = [
    [() => openTab('Quests'), 'Best: 50'],
    [() => pressControl(QUEST_NAME), 'Where it starts'],
    [() => pressControl('Leaderboard'), 'Team 5'],
  ];
  await screen.findByText('Games for the family');

  for (const [openScreen, loadedText] of steps) {
    sqlite.statementLog.length = 0;
    await openScreen();
    await screen.findByText(loadedText);

    expect(sqlite.statementLog.length).toBeLessThanOrEqual(5);
    expect(sqlite.statementLog.filter(({ sql }) => sql.includes('quest_snapshot'))).toEqual([]);
  }
});

test('the quests stay listed when the attempts fail to load', async () => {
  const { sqlite } = await launchWithAttempts([]);
  sqlite.setStatementListener(({ sql }) => {
    if (sql.includes('max(score)')) {
      throw new Error('disk I/O error');
    }
  });

  await openTab('Quests');

  expect(await screen.findByText("Your games and scores didn't load")).toBeOnTheScreen();
  expect(screen.getByText(BUCZYNIEC_QUEST.title_en)).toBeOnTheScreen();
});
