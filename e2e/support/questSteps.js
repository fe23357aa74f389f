import { BUCZYNIEC_QUEST } from '../../tests/support/shippedContent.js';
import { findControl, findText, openTab, pressControl } from './controls.js';

export { BUCZYNIEC_QUEST };

/** Goes from the open team form to the first stop. It allows location, if it is asked for. */
export async function startWithNewTeam(page, name) {
  await findControl(page, 'Team name', 'textbox').fill(name);
  await pressControl(page, 'Create team');
  await findControl(page, /Play without location|Start the quest/).waitFor();
  if (await findControl(page, 'Play without location').isVisible()) {
    await pressControl(page, 'Use location');
  }
  await pressControl(page, 'Start the quest');
  await findControl(page, 'Pause').waitFor();
}

/** Creates the phone's first team, "Blue", and starts the Buczyniec quest with it. */
export async function startQuest(page) {
  await openTab(page, 'Quests');
  await pressControl(page, new RegExp(BUCZYNIEC_QUEST.title_en));
  await pressControl(page, 'Play');
  await startWithNewTeam(page, 'Blue');
}

/** Completes the shown stop at the first try, and leaves its outcome. */
export async function completeStop(page, stop) {
  await findText(page, stop.title_en).waitFor();
  if (stop.task_type === 'choice') {
    await pressControl(page, stop.options_en[stop.correct_index], 'radio');
  } else if (stop.task_type === 'number') {
    await findControl(page, 'Your answer', 'textbox').fill(String(stop.correct_number));
  }
  await pressControl(page, /Check answer|We're here/);
  await pressControl(page, /Next stop|See results/);
}
