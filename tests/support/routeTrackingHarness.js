import { screen } from '@testing-library/react-native';
import { offsetPosition } from '../../dev/simulation/routePositions.js';
import { getPositionAtKm } from '../../src/routeTracking/utils/routeLine.js';
import { launchApp, openTab, pressControl } from './launchApp.js';
import { getShippedRoute } from './routeFixtures.js';
import { createTestServices } from './testServices.js';

export const CRUISE = { routeType: 'cruises', routeId: 'elblag-buczyniec-cruise' };

export async function pressFollowOnCruise(title = /Elbląg to Buczyniec, up five planes/) {
  await openTab('Cruises');
  await pressControl(title);
  await pressControl('Follow on board');
}

export function returnToRouteTracking() {
  return pressControl(/Back to following/);
}

/** Resolves with the app on Follow. `moveTo(km, offset)` emits the three fixes that confirm a move. */
export async function launchRouteTracking(routeKey = CRUISE, locationState) {
  const services = await createTestServices({
    locationState: { accessMode: 'granted', ...locationState },
  });
  const runtime = await launchApp(services);
  await runtime.routeTracking.openSession(routeKey);
  await returnToRouteTracking();
  await screen.findByText('Automatic stories');
  const { line } = getShippedRoute(routeKey.routeId);

  function emitFix(km, offset = {}) {
    services.clock.advanceTime(1000);
    services.location.setPosition(offsetPosition(getPositionAtKm(line, km), offset));
  }

  return {
    services,
    runtime,
    emitFix,
    moveTo: (km, offset) => [km, km, km].forEach(() => emitFix(km, offset)),
    getPlayingId: () => runtime.narrationPlayer.store.getState().narration?.id,
  };
}
