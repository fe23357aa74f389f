import { screen } from '@testing-library/react-native';
import { pressControl } from './support/launchApp.js';
import { completeSetup, createTeam } from './support/questSteps.js';
import { launchRouteTracking } from './support/routeTrackingHarness.js';

/** Follows the cruise, and starts its quest from there. */
async function launchQuestOnBoard() {
  await launchRouteTracking();
  await pressControl(/Play the quest as you go/);
  await pressControl('Play');
  await createTeam('Blue');
  await completeSetup();
}

test('"Follow" in the quest returns to the followed cruise', async () => {
  await launchQuestOnBoard();

  await pressControl('Follow');

  expect(await screen.findByText('Elbląg to Buczyniec, up five planes')).toBeOnTheScreen();
});

test('a paused quest opens the followed cruise', async () => {
  await launchQuestOnBoard();
  await pressControl('Pause');

  await pressControl('Follow the route');

  expect(await screen.findByText('Elbląg to Buczyniec, up five planes')).toBeOnTheScreen();
});

test('stopping Follow from the quest also closes the Follow screen beneath the quest', async () => {
  await launchQuestOnBoard();
  await pressControl('Follow');

  await pressControl('Stop');
  await pressControl('Save and leave');
  await pressControl('Back');

  expect(await screen.findByTestId('tab-Home')).toBeOnTheScreen();
});

test('route tracking returns to the running attempt', async () => {
  await launchQuestOnBoard();
  await pressControl('Follow');

  await pressControl(/Play the quest as you go/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the card of a running attempt reads "Clock running"', async () => {
  await launchQuestOnBoard();

  const labels = await screen.findAllByText('Clock running · Blue', {
    includeHiddenElements: true,
  });

  expect(labels).not.toHaveLength(0);
});
