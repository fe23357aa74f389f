import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { generateContent } from '../scripts/bench/support/generatedContent.js';
import { generateUserStatements } from '../scripts/bench/support/generatedUserData.js';
import { launchApp, openTab, pressControl, restartApp } from './support/launchApp.js';
import { CRUISE } from './support/routeTrackingHarness.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';

const MAX_LAUNCH_STATEMENTS = 10;
const MAX_SCREEN_STATEMENTS = 5;
const MAX_MOUNTED_ROWS = 40;
const QUIET_INTERVAL_MS = 100;

let services;
let runtime;

/** Resolves with the statements since the last call, once no query runs and none follows. */
async function takeStatements() {
  const { statementLog } = services.sqlite;
  let statementCount;
  do {
    statementCount = statementLog.length;
    await sleep(QUIET_INTERVAL_MS);
  } while (statementLog.length > statementCount || runtime.queryClient.isFetching() > 0);
  return statementLog.splice(0).map(({ sql }) => sql);
}

/** A failure prints the statements beyond the budget. */
async function expectStatementsWithin(maxCount) {
  expect((await takeStatements()).slice(maxCount)).toEqual([]);
}

async function restartToHome() {
  await takeStatements();
  runtime = await restartApp(services);
  await screen.findByText(/None yet|saved$/);
}

describe('a launch after the first run', () => {
  let host;

  beforeEach(async () => {
    host = await startTestHost({ getTime: () => services.clock.getTime() });
    services = await createTestServices({
      hostUrl: host.url,
      weatherUrl: `${host.url}/v1/forecast`,
      connection: 'offline',
    });
    host.writeFile('version.json', JSON.stringify(services.bundledContent.meta));
    runtime = await launchApp(services);
  });

  afterEach(() => host.close());

  test('stays within its budget offline', async () => {
    await restartToHome();

    await expectStatementsWithin(MAX_LAUNCH_STATEMENTS);
  });

  test('stays within its budget online, with a media pack and a forecast to refresh', async () => {
    host.publishMedia({ 'maps/truso.webp': 'map' });
    services.network.setConnection('wifi');
    await runtime.mediaPack.download();
    await waitFor(() => expect(runtime.mediaPack.store.getState().status).toBe('complete'));
    await waitFor(() => expect(runtime.weather.store.getState().status).toBe('refreshed'));
    services.clock.advanceTime(24 * 60 * 60 * 1000);

    await restartToHome();
    await waitFor(() => expect(runtime.weather.store.getState().status).toBe('refreshed'));

    await expectStatementsWithin(MAX_LAUNCH_STATEMENTS);
  });

  test('stays within its budget with a route to go on following', async () => {
    await runtime.routeTracking.openSession(CRUISE);

    await restartToHome();
    await screen.findByRole('button', { name: /Back to following/ });

    await expectStatementsWithin(MAX_LAUNCH_STATEMENTS);
  });

  test('does not read the bundled content', async () => {
    const readText = jest.spyOn(services.bundledContent, 'readText');

    await restartToHome();

    expect(readText).not.toHaveBeenCalled();
  });

  test('shows Home while the host answers nothing', async () => {
    await takeStatements();
    screen.unmount();
    host.setFaults([{ type: 'hang' }]);
    services.network.setConnection('wifi');

    runtime = await launchApp(services);

    expect(await screen.findByText('None yet')).toBeOnTheScreen();
    expect(runtime.contentUpdate.store.getState().status).toBe('checking');
  });
});

describe('with 1,000 places, notes and attempts', () => {
  const press = (name, role) => () => pressControl(name, role);
  const selectTab = (name) => () => openTab(name);
  const QUEST_STEPS = [selectTab('Quests'), press(/Buczyniec plane/)];

  // `steps` lead from Home to the screen, which then shows `text`.
  const SCREENS = [
    { name: 'a place', steps: [press(/Start here/)], text: 'Nearby' },
    { name: 'Favourites', steps: [press(/Favourites/)], text: / · /, rowLabel: /^Remove from/ },
    {
      name: 'Notes',
      steps: [press(/Favourites/), press('Notes', 'radio')],
      text: / · /,
      rowLabel: /^Delete note/,
    },
    { name: 'Weather', steps: [press(/^Weather/)], text: /forecast/i },
    { name: 'Settings', steps: [press('Settings')], text: 'Language' },
    { name: 'the map', steps: [selectTab('Map')], text: 'Churches' },
    { name: 'the list of places', steps: [selectTab('Map'), press('Show list')], text: /places$/ },
    { name: 'Trails', steps: [selectTab('Trails')], text: 'Shortest first' },
    {
      name: 'a trail',
      steps: [selectTab('Trails'), press(/beside the Buczyniec plane/)],
      text: 'Along the way',
    },
    { name: 'Cruises', steps: [selectTab('Cruises')], text: /^From Elbląg/ },
    {
      name: 'a cruise',
      steps: [selectTab('Cruises'), press(/up five planes/)],
      text: 'Ports',
    },
    { name: 'Quests', steps: [selectTab('Quests')], text: 'Choose a quest' },
    { name: 'a quest', steps: QUEST_STEPS, text: 'Where it starts' },
    {
      name: 'a leaderboard',
      steps: [...QUEST_STEPS, press(/Leaderboard/)],
      text: /^Teams on this phone/,
      rowLabel: /^Delete the result/,
    },
  ];

  beforeAll(async () => {
    const content = generateContent(1000);
    services = await createTestServices({ content });
    runtime = await launchApp(services);
    await runtime.userDatabase.runTransaction(async (transaction) => {
      for (const statement of generateUserStatements(content)) {
        await transaction.execute(...statement);
      }
    });
    screen.unmount();
  });

  beforeEach(async () => {
    runtime = await launchApp(services);
    await screen.findByText('200 saved');
  });

  async function openScreen({ steps, text }) {
    for (const runStep of steps) {
      await takeStatements();
      await runStep();
    }
    await screen.findAllByText(text);
  }

  test.each(SCREENS)('opening $name stays within its budget', async (screenCase) => {
    await openScreen(screenCase);

    await expectStatementsWithin(MAX_SCREEN_STATEMENTS);
  });

  test.each(SCREENS.filter(({ rowLabel }) => rowLabel))(
    '$name mounts only the rows near the viewport',
    async (screenCase) => {
      await openScreen(screenCase);

      const rows = await screen.findAllByLabelText(screenCase.rowLabel);
      expect(rows.length).toBeLessThan(MAX_MOUNTED_ROWS);
    },
  );

  test('the list of places mounts only the rows near the viewport', async () => {
    await openTab('Map');
    await pressControl('Show list');

    const rows = await screen.findAllByTestId(/^result-/);
    expect(rows.length).toBeLessThan(MAX_MOUNTED_ROWS);
  });

  test('a chip runs no statement', async () => {
    await openScreen({ steps: [selectTab('Map'), press('Churches', 'checkbox')], text: '1' });

    await expectStatementsWithin(0);
  });
});
