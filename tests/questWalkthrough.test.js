import { screen } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit/math';
import { launchApp, pressControl } from './support/launchApp.js';
import { seedAttempts } from './support/questRecords.js';
import { completeStop, resumeQuest, startQuest } from './support/questSteps.js';
import { BUCZYNIEC_QUEST, readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const STEPS_PER_STOP = 4;
const STEP_DURATION_MS = 30_000;

/** Moves in a straight line from the last position to `stop`, taking 2 minutes. */
function walkToStop({ clock, location }, stop) {
  const start = location.store.getState().position ?? stop;
  for (let step = 1; step <= STEPS_PER_STOP; step += 1) {
    const fraction = step / STEPS_PER_STOP;
    clock.advanceTime(STEP_DURATION_MS);
    location.setPosition({
      lat: start.lat + (stop.lat - start.lat) * fraction,
      lon: start.lon + (stop.lon - start.lon) * fraction,
    });
  }
}

async function playToResults(quest, accessMode) {
  const services = await createTestServices({ locationState: { accessMode } });
  await launchApp(services);
  await startQuest(quest);
  for (const stop of quest.stops) {
    await screen.findByText(stop.title_en);
    walkToStop(services, stop);
    await completeStop(stop);
  }
  await screen.findByText(quest.badge_name_en);
}

describe.each(readShippedContent().quests)('$id', (quest) => {
  const timeBonus = quest.est_minutes - 2 * quest.stops.length;
  const fullScore = sumBy(quest.stops, (stop) => stop.points) + timeBonus;

  test('walked to the end earns every point and the time bonus', async () => {
    await playToResults(quest, 'granted');

    expect(screen.getByText(`${fullScore} points`)).toBeOnTheScreen();
  });

  test('played to the end with location denied loses half of each arrival', async () => {
    const arriveStops = quest.stops.filter((stop) => stop.task_type === 'arrive');
    const lostPoints = sumBy(arriveStops, (stop) => Math.ceil(stop.points / 2));

    await playToResults(quest, 'denied');

    expect(screen.getByText(`${fullScore - lostPoints} points`)).toBeOnTheScreen();
  });
});

describe('the results', () => {
  async function finishOneStopQuest() {
    const [stop] = BUCZYNIEC_QUEST.stops;
    const services = await createTestServices();
    const quest = { ...BUCZYNIEC_QUEST, stops: [stop] };
    await seedAttempts(services, [{ teamName: 'Blue', quest, elapsed_s: 600 }]);
    await launchApp(services);
    await resumeQuest();
    await completeStop(stop);
    return services;
  }

  test('are shared as text', async () => {
    const { sharing } = await finishOneStopQuest();

    await pressControl('Share');

    expect(sharing.sharedItems[0].text).toMatch(
      /^Team Blue .*\n30 points, 1 of 1 correct, time 10:00/,
    );
  });

  test('lead to a quest whose badge is still missing', async () => {
    await finishOneStopQuest();

    await pressControl(/The Hero with No Name/);

    expect(await screen.findByText('Finish the quest to earn this badge')).toBeOnTheScreen();
  });
});
