import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl, typeIntoField } from './support/launchApp.js';
import { createResult, seedAttempts } from './support/questRecords.js';
import { createTeam, openTeamSetup } from './support/questSteps.js';
import { BUCZYNIEC_QUEST } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

async function launchTeamSetup(attempts = []) {
  const services = await createTestServices();
  await seedAttempts(services, attempts);
  const runtime = await launchApp(services);
  await openTeamSetup();
  return runtime;
}

test('a team is stored with its cleaned name and its number of players', async () => {
  const { userDatabase } = await launchTeamSetup();
  await pressControl('More players');

  await createTeam('  The   Otters ');
  await screen.findByText('Use location');

  expect(await userDatabase.query('SELECT name, players FROM teams')).toEqual([
    { name: 'The Otters', players: 5 },
  ]);
});

test('a double tap on "Create team" moves on to the next step', async () => {
  await launchTeamSetup();
  await typeIntoField('Team name', 'Blue');
  const button = await screen.findByRole('button', { name: 'Create team', disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByText('Use location')).toBeOnTheScreen();
});

test('a name that another team has is rejected beside the field', async () => {
  await launchTeamSetup([createResult('Żaby', 50, 600)]);
  await pressControl('New team');

  await createTeam(' żABY');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already has that name/);
});

test('a team can be renamed to another case of its own name', async () => {
  await launchTeamSetup([createResult('blue', 50, 600)]);
  await pressControl('Edit team blue');

  await typeIntoField('Team name', 'BLUE');
  await pressControl('Save');

  expect(await screen.findByRole('radio', { name: /BLUE/ })).toBeOnTheScreen();
});

test('deleting a team deletes its attempts, after a confirmation', async () => {
  const { userDatabase } = await launchTeamSetup([createResult('Blue', 50, 600)]);
  await pressControl('Edit team Blue');

  await pressControl('Delete team');
  await pressControl('Delete');
  await screen.findByText('Create team');

  expect(await userDatabase.query('SELECT id FROM quest_attempts')).toEqual([]);
});

test('a team with an unfinished attempt resumes it', async () => {
  await launchTeamSetup([{ teamName: 'Blue', elapsed_s: 70 }]);

  await pressControl('Resume');

  expect(await screen.findByLabelText('Time: 1:10')).toBeOnTheScreen();
});

test('a typed name is not discarded without a question', async () => {
  await launchTeamSetup();
  await typeIntoField('Team name', 'Otters');
  await screen.findByDisplayValue('Otters');

  await pressControl('Back');

  expect(await screen.findByText('Discard this name?')).toBeOnTheScreen();
});

test('back returns to the previous step', async () => {
  await launchTeamSetup([createResult('Blue', 50, 600)]);
  await pressControl('Next');
  await screen.findByText('Use location');

  await pressControl('Back');

  expect(await screen.findByText('Who is playing?')).toBeOnTheScreen();
});

test('location is requested and the safety rule shown before an attempt exists', async () => {
  const { services, userDatabase } = await launchTeamSetup();
  await createTeam('Blue');

  await pressControl('Use location');
  await screen.findByText('Start the quest');

  expect(services.location.store.getState().accessMode).toBe('granted');
  expect(screen.getByText(BUCZYNIEC_QUEST.intro_en.split(/\n+/)[1])).toBeOnTheScreen();
  expect(await userDatabase.query('SELECT id FROM quest_attempts')).toEqual([]);
});
