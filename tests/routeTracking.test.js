import { screen, waitFor } from '@testing-library/react-native';
import { getPositionAtKm } from '../src/routeTracking/utils/routeLine.js';
import {
  expectTextToDisappear,
  launchApp,
  openTab,
  pressControl,
  restartApp,
} from './support/launchApp.js';
import { getShippedRoute } from './support/routeFixtures.js';
import {
  CRUISE,
  launchRouteTracking,
  returnToRouteTracking,
} from './support/routeTrackingHarness.js';
import { readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const LAND_TRAIL = { routeType: 'trails', routeId: 'green-velo-elblag' };

function getCruisePosition(km) {
  return getPositionAtKm(getShippedRoute(CRUISE.routeId).line, km);
}

async function pressFollowOnCruise() {
  await openTab('Cruises');
  await pressControl(/Elbląg to Buczyniec, up five planes/);
  await pressControl('Follow on board');
}

function createUpdate(changeCruises) {
  const content = readShippedContent();
  const meta = { ...content.meta, version: content.meta.version + 1 };
  return { ...content, meta, cruises: changeCruises(content.cruises) };
}

describe('position', () => {
  test('"Follow on board" asks for location and shows the distance to the next plane', async () => {
    await launchApp(
      await createTestServices({ locationState: { position: getCruisePosition(2) } }),
    );

    await pressFollowOnCruise();

    expect(await screen.findByLabelText(/Plane 1 of 5: Całuny .*16.6.km/)).toBeOnTheScreen();
  });

  test('an approximate place shows no exact distance', async () => {
    const { moveTo } = await launchRouteTracking();

    moveTo(2.2);

    expect(await screen.findByLabelText(/≈ 6.5.km, ahead: Truso/)).toBeOnTheScreen();
  });

  test('a 20-minute-old fix gives no distance and no story until a fresh one', async () => {
    const { services, getPlayingId, emitFix } = await launchRouteTracking();
    const timestamp = services.clock.getTime() - 20 * 60_000;

    services.location.setPosition({ ...getCruisePosition(0), timestamp });

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    expect(getPlayingId()).toBeUndefined();
    emitFix(0);
    expect(getPlayingId()).toBe('elblag-port');
  });

  test.each([
    ['approximate', 'Your position is only approximate'],
    ['denied', 'No access to location'],
    ['off', 'Location is turned off'],
  ])('location access "%s" is explained, with a link to settings', async (accessMode, title) => {
    const { services } = await launchRouteTracking(CRUISE, { accessMode });

    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.linking.openSettings).toHaveBeenCalled();
  });

  test('a final refusal replaces the offer to ask with a link to settings', async () => {
    const { services, runtime } = await launchRouteTracking(CRUISE, { accessMode: 'denied' });
    const access = { permission: 'denied', canAskAgain: true, areServicesEnabled: true };
    jest.spyOn(services.location, 'getAccess').mockResolvedValue(access);
    await runtime.location.refreshAccess();

    await pressControl('Allow location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('far from the route, it offers directions to the start', async () => {
    const position = { lat: 52.23, lon: 21.01 };
    const { services } = await launchRouteTracking(CRUISE, { position });

    await pressControl('Directions to the start');

    expect(services.linking.openUrl).toHaveBeenCalledWith(expect.stringContaining('54.15'));
  });

  test('a spike raises no off-trail alert, and a departure raises one', async () => {
    const { services, emitFix } = await launchRouteTracking(LAND_TRAIL);
    const emitOffset = (northMeters) => emitFix(2, { northMeters });

    [10, 70, 12].forEach(emitOffset);
    expect(services.haptics.playWarning).not.toHaveBeenCalled();
    [120, 120, 120, 125, 130].forEach(emitOffset);

    expect(await screen.findByText("You've left the trail")).toBeOnTheScreen();
    expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
  });
});

describe('session', () => {
  test('the watch and the display stay on under other screens', async () => {
    const { services, moveTo } = await launchRouteTracking();
    moveTo(2);

    await pressControl('Back');
    await expectTextToDisappear('Automatic stories');

    expect(services.location.getWatchCount()).toBe(1);
    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  test('the finish releases the watch and the display', async () => {
    const { services, moveTo } = await launchRouteTracking();

    moveTo(2);
    moveTo(28);

    expect(await screen.findByText('100%')).toBeOnTheScreen();
    expect(services.location.getWatchCount()).toBe(0);
    await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
  });

  test('stopping ends the story, the watch and the stored session', async () => {
    const { services, moveTo, getPlayingId } = await launchRouteTracking();
    moveTo(0);

    await pressControl('Stop');
    await pressControl('Stop following');

    await waitFor(() => expect(services.location.getWatchCount()).toBe(0));
    expect(getPlayingId()).toBeUndefined();
    expect(await services.keyValueStorage.getItem('routeTracking.session')).toBeNull();
  });

  test('a restart keeps the direction of travel', async () => {
    const { services, moveTo } = await launchRouteTracking();
    moveTo(22);
    moveTo(21);

    await restartApp(services);
    await returnToRouteTracking();

    expect(await screen.findByLabelText(/Plane 4 of 5: Jelenie/)).toBeOnTheScreen();
  });

  test('a session abandoned for four days is not resumed', async () => {
    const { services } = await launchRouteTracking();
    services.clock.advanceTime(4 * 24 * 3_600_000);

    const { routeTracking } = await restartApp(services);
    // This waits for the stored session, and would not replace it.
    await routeTracking.openSession(LAND_TRAIL);

    expect(routeTracking.store.getState().routeKey).toEqual(LAND_TRAIL);
  });

  test('another route replaces the followed one only when the user agrees', async () => {
    const { runtime } = await launchRouteTracking(LAND_TRAIL);
    await pressControl('Back');

    await pressFollowOnCruise();
    await screen.findByText("You're following another route");
    expect(runtime.routeTracking.store.getState().routeKey).toEqual(LAND_TRAIL);
    await pressControl('Switch to the new route');

    expect(await screen.findByText('Water level')).toBeOnTheScreen();
  });

  test('the on-board quest opens from Follow, whose stories go on', async () => {
    const { moveTo, getPlayingId } = await launchRouteTracking();

    await pressControl(/Play the quest as you go/);
    await expectTextToDisappear('Automatic stories');
    moveTo(0);

    expect(getPlayingId()).toBe('elblag-port');
  });

  test('an update that shortens the line finds the position on the new one', async () => {
    const { runtime, moveTo } = await launchRouteTracking();
    moveTo(20);
    const shortenLine = (cruise) => ({ ...cruise, geometry: cruise.geometry.slice(20) });

    await runtime.content.installUpdate(createUpdate((cruises) => cruises.map(shortenLine)));

    await waitFor(() =>
      expect(runtime.routeTracking.store.getState().tracker.progress.km).toBeLessThan(19),
    );
  });

  test('an update that removes the route ends the session and says so', async () => {
    const { runtime, services } = await launchRouteTracking();

    await runtime.content.installUpdate(
      createUpdate((cruises) => cruises.filter((cruise) => cruise.id !== CRUISE.routeId)),
    );

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(services.location.getWatchCount()).toBe(0);
  });
});
