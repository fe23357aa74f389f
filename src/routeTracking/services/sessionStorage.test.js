import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage.js';
import { createSessionStorage } from './sessionStorage.js';

test('a session that release 1.0.0 stored, without progress.timestamp, loads whole', async () => {
  const clock = createFakeClock();
  const keyValueStorage = createFakeKeyValueStorage();
  const session = {
    routeKey: { routeType: 'cruises', routeId: 'elblag-buczyniec-cruise' },
    lineChecksum: 1,
    progress: {
      km: 9,
      originKm: 0,
      farthestKm: 9,
      minKm: 0,
      maxKm: 9,
      direction: 1,
      isFinished: false,
    },
    startedIds: ['elblag-port'],
    currentCueId: 'elblag-port',
    isNarrationEnabled: true,
    savedAt: clock.getTime(),
  };
  await keyValueStorage.setItem('routeTracking.session', JSON.stringify(session));

  expect(await createSessionStorage({ keyValueStorage, clock }).loadSession()).toEqual(session);
});
