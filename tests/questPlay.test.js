import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectTextToDisappear, launchApp, pressControl, restartApp } from './support/launchApp.js';
import { seedAttempts } from './support/questRecords.js';
import { answerQuestion, completeStop, resumeQuest, startQuest } from './support/questSteps.js';
import { BUCZYNIEC_QUEST, readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const [CHOICE_STOP, , NUMBER_STOP] = BUCZYNIEC_QUEST.stops;

async function launchAtFirstStop({ quest, content } = {}) {
  const services = await createTestServices({ content });
  await seedAttempts(services, [{ teamName: 'Blue', quest }]);
  const runtime = await launchApp(services);
  await resumeQuest();
  return { services, runtime };
}

function launchAtNumberStop() {
  return launchAtFirstStop({ quest: { ...BUCZYNIEC_QUEST, stops: [NUMBER_STOP] } });
}

function expectStoredAttempt({ userDatabase }, expectedFields) {
  return waitFor(async () =>
    expect(await userDatabase.query('SELECT state, elapsed_s FROM quest_attempts')).toMatchObject([
      expectedFields,
    ]),
  );
}

test('acceptance 6: a new team scores 10 for a right first answer', async () => {
  await launchApp(await createTestServices());
  await startQuest();

  await answerQuestion(CHOICE_STOP);

  expect(await screen.findByLabelText('Score: 10')).toBeOnTheScreen();
  expect(screen.getByText(CHOICE_STOP.lesson_en)).toBeOnTheScreen();
});

test('acceptance 9: a killed attempt resumes at the same stop with its time', async () => {
  const { services, runtime } = await launchAtFirstStop();
  await completeStop(CHOICE_STOP);
  services.clock.advanceTime(95_000);
  await expectStoredAttempt(runtime, { elapsed_s: 95 });

  await restartApp(services);
  await resumeQuest();

  expect(screen.getByText('Stop 2 of 7 · Blue')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 1:35')).toBeOnTheScreen();
});

test('a wrong first try still counts after a kill', async () => {
  const { services } = await launchAtFirstStop();
  await answerQuestion(CHOICE_STOP, 0);
  await screen.findByText('Not quite. One more try, for 5 points.');

  await restartApp(services);
  await resumeQuest();
  await answerQuestion(CHOICE_STOP);

  expect(await screen.findByLabelText('Score: 5')).toBeOnTheScreen();
});

test('a double tap on a wrong answer costs one try', async () => {
  await launchAtFirstStop();
  await pressControl(CHOICE_STOP.options_en[0], 'radio');
  const checkButton = await screen.findByRole('button', { name: 'Check answer' });

  fireEvent.press(checkButton);
  fireEvent.press(checkButton);
  await screen.findByText(/One more try/);
  await answerQuestion(CHOICE_STOP);

  expect(await screen.findByLabelText('Score: 5')).toBeOnTheScreen();
});

test('two wrong tries reveal the answer', async () => {
  await launchAtNumberStop();
  await answerQuestion(NUMBER_STOP, '17');
  await screen.findByText('Not 17. One more try, for 7 points.');

  await answerQuestion(NUMBER_STOP, '19');

  expect(await screen.findByText('Correct answer: 18')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 0')).toBeOnTheScreen();
});

test('text that is no integer is rejected with a reason, and costs no try', async () => {
  await launchAtNumberStop();
  await answerQuestion(NUMBER_STOP, '18,5');
  await screen.findByText('Type a whole number, in digits.');

  await answerQuestion(NUMBER_STOP, ' 18 ');

  expect(await screen.findByLabelText('Score: 15')).toBeOnTheScreen();
});

test.each([
  ['disk I/O error', /Couldn't save your answer/],
  ['database or disk is full', /storage is full/],
])('an answer that fails with "%s" says so and stays selected', async (error, expectedMessage) => {
  const { services } = await launchAtFirstStop();
  services.sqlite.failStatements('COMMIT', error);

  await answerQuestion(CHOICE_STOP);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
});

test('one tap resumes after the phone was locked, with the chosen option kept', async () => {
  const { services } = await launchAtFirstStop();
  await pressControl(CHOICE_STOP.options_en[1], 'radio');
  services.appState.setForeground(false);
  await expectTextToDisappear(CHOICE_STOP.question_en);
  services.appState.setForeground(true);

  await pressControl('Resume');

  expect(await screen.findByRole('radio', { checked: true })).toBeOnTheScreen();
});

test('the screen is kept on only while the clock runs', async () => {
  const { services } = await launchAtFirstStop();
  await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(1));

  await pressControl('Pause');

  await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
});

test.each(['This place', 'Follow'])('the clock runs on beneath "%s"', async (controlName) => {
  const { services, runtime } = await launchAtFirstStop();
  await pressControl(controlName);
  await expectTextToDisappear(CHOICE_STOP.question_en);

  services.clock.advanceTime(40_000);

  await expectStoredAttempt(runtime, { state: 'in_progress', elapsed_s: 40 });
});

test('leaving pauses and saves, and Home shows the attempt', async () => {
  const { services, runtime } = await launchAtFirstStop();
  services.clock.advanceTime(2000);

  await pressControl('Save and leave');

  await expectStoredAttempt(runtime, { state: 'paused', elapsed_s: 2 });
  expect(await screen.findByText('Stop 1 of 7 · 0 pts · 0:02')).toBeOnTheScreen();
});

test('an abandoned attempt can no longer be resumed', async () => {
  const { runtime } = await launchAtFirstStop();
  await pressControl('Pause');

  await pressControl('Abandon quest');
  await pressControl('Abandon');

  await expectStoredAttempt(runtime, { state: 'abandoned' });
  await screen.findByText('Games for the family');
  expect(screen.queryByRole('button', { name: /^Resume: / })).not.toBeOnTheScreen();
});

test('an attempt is played on its snapshot after an update removes its quest', async () => {
  await launchAtFirstStop({ content: { ...readShippedContent(), quests: [] } });

  await answerQuestion(CHOICE_STOP);

  expect(await screen.findByLabelText('Score: 10')).toBeOnTheScreen();
});
