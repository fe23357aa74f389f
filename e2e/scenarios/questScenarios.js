import { calculateHalfPoints } from '../../src/quests/utils/scoring.js';
import { matchPart } from '../support/appDriver.js';
import { DISK_FULL_MESSAGE, getRecord, moveTo, openRecord, restoreUserData } from './steps.js';

const QUEST = getRecord('quests', 'buczyniec-quest');
const [CHOICE_STOP, ARRIVAL_STOP, NUMBER_STOP, ...OTHER_STOPS] = QUEST.stops;
const NEARBY_POSITION = { lat: ARRIVAL_STOP.lat - 0.002, lon: ARRIVAL_STOP.lon - 0.002 };

async function submitAnswer(app, stop, { isCorrect = true } = {}) {
  const offset = isCorrect ? 0 : 1;
  if (stop.task_type === 'choice') {
    const options = app.localize(stop, 'options');
    await app.press(options[(stop.correct_index + offset) % options.length], 'radio');
  } else {
    await app.fill(app.t('quests:task.answerLabel'), String(stop.correct_number + offset));
  }
  await app.press(app.t('quests:task.check'));
}

async function playFirstStops(app) {
  const { t } = app;
  await app.waitForText(app.localize(CHOICE_STOP, 'title'));
  await app.captureScrolling('choice', 3);
  await submitAnswer(app, CHOICE_STOP, { isCorrect: false });
  await app.capture('choice, second try');
  await submitAnswer(app, CHOICE_STOP);
  await app.capture('correct answer');
  await app.press(t('quests:play.nextStop'));

  await app.capture('on the way');
  await app.press(t('quests:arrive.manual'));
  await app.capture('manual arrival dialog');
  await app.press(t('quests:arrive.keepLooking'));
  await moveTo(app, ARRIVAL_STOP);
  await app.capture('arrived');
  await app.press(t('quests:arrive.confirm', { count: ARRIVAL_STOP.points }));
  await app.press(t('quests:play.nextStop'));

  await submitAnswer(app, NUMBER_STOP, { isCorrect: false });
  await app.waitForText(t('quests:task.worth', { count: calculateHalfPoints(NUMBER_STOP) }));
  await app.capture('number, second try');
  await app.fill(t('quests:task.answerLabel'), '0');
  await app.press(t('quests:task.check'));
  await app.capture('missed answer');
}

export const QUEST_SCENARIOS = [
  {
    name: 'quest',
    appOptions: { locationState: { position: NEARBY_POSITION } },
    async run(app) {
      const { t } = app;
      await app.openTab('Quests');
      await app.captureScrolling('list', 2);
      await openRecord(app, 'quests', QUEST.id);
      await app.captureScrolling('details', 3);
      await app.press(matchPart(t('quests:leaderboard.title')));
      await app.capture('empty leaderboard');
      await app.goBack();
      await app.press(t('quests:detail.play'));
      await app.press(t('quests:team.create'));
      await app.capture('team without a name');
      await app.fill(t('quests:team.name'), 'Nieustraszone Wydry z Ostródy');
      await app.press(t('quests:team.create'));
      await app.waitForText(t('quests:location.reasonTitle'));
      await app.capture('location request');
      await app.press(t('quests:location.allow'));
      await app.capture('briefing');
      await app.press(t('quests:briefing.start'));

      await playFirstStops(app);
      for (const stop of OTHER_STOPS) {
        await app.press(t('quests:play.nextStop'));
        await submitAnswer(app, stop);
      }
      await app.press(t('quests:play.seeResults'));
      await app.captureScrolling('results', 4);
      await app.press(t('quests:leaderboard.title'));
      await app.capture('leaderboard');
    },
  },
  {
    name: 'quest-returning',
    appOptions: { locationState: { accessMode: 'denied' } },
    async run(app) {
      const { t } = app;
      await restoreUserData(app);
      await app.openTab('Quests');
      await app.capture('list with a paused game');
      await openRecord(app, 'quests', QUEST.id);
      await app.press(t('quests:detail.play'));
      await app.capture('teams');
      await app.press(t('quests:team.editNamed', { team: 'Blue' }));
      await app.capture('edit team');
      await app.goBack();
      await app.press(/Blue/, 'radio');
      await app.press(t('quests:setup.next'));
      await app.press(t('quests:briefing.start'));

      await app.waitForText(app.localize(CHOICE_STOP, 'title'));
      await app.setDatabaseFault({ fileName: 'user.db', errorMessage: DISK_FULL_MESSAGE });
      await submitAnswer(app, CHOICE_STOP);
      await app.capture('full disk');
      await app.setDatabaseFault(null);
      await app.press(t('quests:task.check'));
      await app.press(t('quests:play.nextStop'));
      await app.captureScrolling('location denied', 2);
      await app.press(t('quests:play.pause'));
      await app.capture('paused');
      await app.press(t('quests:paused.abandon'));
      await app.capture('abandon dialog');
    },
  },
];
