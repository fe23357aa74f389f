import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, restartApp } from './support/launchApp.js';
import { launchRouteTracking, returnToRouteTracking } from './support/routeTrackingHarness.js';

const WALK = { routeType: 'trails', routeId: 'elblag-old-town-walk' };

test("a story starts on approach in the phone's voice, with its text on screen", async () => {
  const { services, moveTo } = await launchRouteTracking();

  moveTo(18);
  moveTo(18.3);

  expect(await screen.findByTestId('narration-card')).toHaveTextContent(/Całuny inclined plane/);
  await waitFor(() => expect(services.speech.spokenTexts[0]).toMatch(/Całuny inclined plane/));
});

test('two places at one spot play one after the other', async () => {
  const { services, moveTo, getPlayingId } = await launchRouteTracking(WALK);

  moveTo(0);
  expect(getPlayingId()).toBe('elblag-baker-statue');
  await services.speech.finishAll();

  expect(getPlayingId()).toBe('elblag-market-gate');
});

test('a paused story blocks the queue while its place is near', async () => {
  const { moveTo, getPlayingId } = await launchRouteTracking(WALK);
  moveTo(0);

  await pressControl('Pause audio guide');
  moveTo(0.02);

  expect(getPlayingId()).toBe('elblag-baker-statue');
});

test('a story that was paused far back is replaced by the next', async () => {
  const { moveTo, getPlayingId } = await launchRouteTracking();
  moveTo(0);

  await pressControl('Pause audio guide');
  moveTo(18.3);

  expect(getPlayingId()).toBe('caluny-plane');
});

test('a story passed while the phone was locked is offered, not played', async () => {
  const { services, moveTo, getPlayingId } = await launchRouteTracking();
  moveTo(18);

  services.appState.setForeground(false);
  services.clock.advanceTime(10 * 60_000);
  moveTo(19);
  services.appState.setForeground(true);
  await pressControl(/1 story you passed/);

  expect(getPlayingId()).toBeUndefined();
  await pressControl('Play: Całuny inclined plane');
  expect(getPlayingId()).toBe('caluny-plane');
});

test('with automatic stories off, nothing plays', async () => {
  const { moveTo, getPlayingId } = await launchRouteTracking();

  fireEvent(screen.getByLabelText('Automatic stories'), 'valueChange', false);
  moveTo(0);

  expect(getPlayingId()).toBeUndefined();
});

test('a story that has started does not repeat after a restart', async () => {
  const { services, moveTo } = await launchRouteTracking();
  moveTo(0);
  await services.speech.finishAll();

  const { narrationPlayer } = await restartApp(services);
  await returnToRouteTracking();
  await screen.findByLabelText(/Plane 1 of 5/);
  moveTo(0);

  expect(narrationPlayer.store.getState().status).toBe('idle');
});

test('a narration keeps its controls after a change of language', async () => {
  const { runtime, moveTo } = await launchRouteTracking();
  moveTo(0);

  await runtime.settings.saveSetting('language', 'pl');

  expect(
    await screen.findByRole('button', { name: 'Wstrzymaj audioprzewodnik' }),
  ).toBeOnTheScreen();
});
