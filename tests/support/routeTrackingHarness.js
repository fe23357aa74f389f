import { screen } from '@testing-library/react-native';
import { offsetPosition } from '../../dev/simulation/routePositions.js';
import { getPositionAtKm } from '../../src/routeTracking/utils/routeLine.js';
import { launchApp, pressControl } from './launchApp.js';
import { getShippedRoute } from './routeFixtures.js';
import { createTestServices } from './testServices.js';

const CONFIRMING_FIX_COUNT = 3;

export const CRUISE = { routeType: 'cruises', routeId: 'elblag-buczyniec-cruise' };

export function returnToRouteTracking() {
  return pressControl(/Back to following/);
}

/** Resolves with the app on Follow. `emitFix` emits one fix, and `moveTo` enough to confirm it. */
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
    moveTo(km) {
      for (let count = 0; count < CONFIRMING_FIX_COUNT; count += 1) emitFix(km);
    },
    getPlayingId: () => runtime.narrationPlayer.store.getState().narration?.id,
  };
}
