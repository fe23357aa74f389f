import { test } from 'node:test';
import { findControl, findText, pressControl } from './support/controls.js';
import { setUpPreview, VIEWPORTS } from './support/preview.js';
import {
  BUCZYNIEC_QUEST,
  completeStop,
  startQuest,
  startWithNewTeam,
} from './support/questSteps.js';

const KEYBOARD_HEIGHT = 260;
const [CHOICE_STOP, ARRIVE_STOP, NUMBER_STOP] = BUCZYNIEC_QUEST.stops;

const openApp = setUpPreview();

async function openAppAtFirstStop(options) {
  const app = await openApp({ locationState: { accessMode: 'denied' }, ...options });
  await startQuest(app.page);
  return app;
}

function advanceMonotonicClock(page, durationMs) {
  return page.evaluate((offsetMs) => {
    const { clock } = globalThis.devServices;
    const { getMonotonicTime } = clock;
    clock.getMonotonicTime = () => getMonotonicTime() + offsetMs;
  }, durationMs);
}

/** Finishes later than the estimate, so that the score has no time bonus. */
async function finishQuest(page, minutes) {
  await advanceMonotonicClock(page, minutes * 60_000);
  for (const stop of BUCZYNIEC_QUEST.stops) {
    await completeStop(page, stop);
  }
  await pressControl(page, 'Leaderboard');
}

test('acceptance 6: a new team scores 10 for a right first answer', async () => {
  const { page } = await openAppAtFirstStop({ locationState: {} });

  await completeStop(page, CHOICE_STOP);

  await findControl(page, 'Score: 10', 'img').waitFor();
});

test('acceptance 7: with location denied, a manual arrival earns 5 of 10 points', async () => {
  const { page } = await openAppAtFirstStop();
  await completeStop(page, CHOICE_STOP);

  await pressControl(page, /We're here/);

  await findText(page, '+5 points').waitFor();
});

test('acceptance 8: of two equal scores, the faster attempt ranks first', async () => {
  const { page } = await openAppAtFirstStop();
  await finishQuest(page, 50);
  await pressControl(page, 'Play again');
  await pressControl(page, 'New team');
  await startWithNewTeam(page, 'Red');

  await finishQuest(page, 40);

  await findControl(page, /^Rank 1, Red, .*, 95 pts$/).waitFor();
  await findControl(page, /^Rank 2, Blue, .*, 95 pts$/).waitFor();
});

test('acceptance 9: a killed attempt resumes at the same stop with its time', async () => {
  const { page } = await openAppAtFirstStop();
  await advanceMonotonicClock(page, 20 * 60_000);
  await completeStop(page, CHOICE_STOP);

  await page.reload();
  await pressControl(page, /^Resume: .*The Hat Wager/);

  await findText(page, ARRIVE_STOP.title_en).waitFor();
  await findControl(page, /^Time: 20:\d\d$/, 'img').waitFor();
});

test('on the smallest phone, the question and its field stay above the keyboard', async () => {
  const { page } = await openAppAtFirstStop({ viewport: VIEWPORTS.small });
  await completeStop(page, CHOICE_STOP);
  await completeStop(page, ARRIVE_STOP);
  await findControl(page, 'Your answer', 'textbox').click();

  const { width, height } = VIEWPORTS.small;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

  for (const locator of [
    findText(page, NUMBER_STOP.question_en),
    findControl(page, 'Check answer'),
  ]) {
    await page.waitForFunction(
      (element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const isShownAt = (y) =>
          element.contains(element.ownerDocument.elementFromPoint((left + right) / 2, y));
        return isShownAt(top + 2) && isShownAt(bottom - 2);
      },
      await locator.elementHandle(),
    );
  }
});
