import { fireEvent, screen } from '@testing-library/react-native';
import { getCorrectAnswer } from '../../src/quests/utils/scoring.js';
import { openTab, pressControl, typeIntoField } from './launchApp.js';
import { BUCZYNIEC_QUEST } from './shippedContent.js';

export async function openTeamSetup(quest = BUCZYNIEC_QUEST) {
  await openTab('Quests');
  fireEvent.press(await screen.findByTestId(`quest-${quest.id}`));
  await pressControl('Play');
}

/** Fills in the open team form, which starts with 4 players. */
export async function createTeam(name) {
  await typeIntoField('Team name', name);
  await pressControl('Create team');
}

/** Goes from the step after the team to the first stop. It allows location, if it is asked for. */
export async function completeSetup() {
  await screen.findByRole('button', { name: /Play without location|Start the quest/ });
  if (screen.queryByText('Play without location')) {
    await pressControl('Use location');
  }
  await pressControl('Start the quest');
  await screen.findByRole('button', { name: 'Pause' });
}

/** Creates the phone's first team, "Blue", and starts `quest` with it. */
export async function startQuest(quest = BUCZYNIEC_QUEST) {
  await openTeamSetup(quest);
  await createTeam('Blue');
  await completeSetup();
}

/** `answer` is an option's index or the text to type. */
export async function answerQuestion(stop, answer = getCorrectAnswer(stop)) {
  if (stop.task_type === 'choice') {
    await pressControl(stop.options_en[answer], 'radio');
  } else {
    await typeIntoField('Your answer', answer);
  }
  await pressControl('Check answer');
}

/** Completes the shown stop at the first try, and leaves its outcome. */
export async function completeStop(stop) {
  await screen.findByText(stop.title_en);
  await (stop.task_type === 'arrive' ? pressControl(/We're here/) : answerQuestion(stop));
  await pressControl(/Next stop|See results/);
}

/** Resumes the one unfinished attempt from Home. */
export async function resumeQuest() {
  await pressControl(/^Resume: /);
  await screen.findByRole('button', { name: 'Pause' });
}
