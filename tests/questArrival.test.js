import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../dev/fakes/clock.js';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { seedAttempts } from './support/questRecords.js';
import { answerQuestion, completeStop, resumeQuest } from './support/questSteps.js';
import { BUCZYNIEC_QUEST } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

// The first stop is a choice task with an approximate position.
const [FIRST_STOP, ARRIVE_STOP] = BUCZYNIEC_QUEST.stops;
const AT_STOP = { lat: ARRIVE_STOP.lat, lon: ARRIVE_STOP.lon };
const SOUTH_OF_STOP = { lat: ARRIVE_STOP.lat - 0.003, lon: ARRIVE_STOP.lon };

async function launchAtFirstStop(locationState) {
  const services = await createTestServices({ locationState });
  await seedAttempts(services, [{ teamName: 'Blue' }]);
  await launchApp(services);
  await resumeQuest();
  return services;
}

async function launchAtArriveStop(accessMode, position = null) {
  const services = await launchAtFirstStop({ accessMode, position });
  await completeStop(FIRST_STOP);
  await screen.findByText(ARRIVE_STOP.title_en);
  return services;
}

test('acceptance 7: with location denied, a manual arrival earns 5 of 10 points', async () => {
  await launchAtArriveStop('denied');

  await pressControl("We're here, for 5 points");

  expect(await screen.findByText('+5 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 15')).toBeOnTheScreen();
});

test('an arrival earns full points after the boat has moved on', async () => {
  const { location } = await launchAtArriveStop('granted', SOUTH_OF_STOP);

  location.setPosition(AT_STOP);
  location.setPosition(SOUTH_OF_STOP);
  await pressControl("We're here, for 10 points");

  expect(await screen.findByText('+10 points')).toBeOnTheScreen();
});

test('a stop that is passed during the outcome of the one before earns full points', async () => {
  const { location } = await launchAtFirstStop({ accessMode: 'granted', position: SOUTH_OF_STOP });
  await answerQuestion(FIRST_STOP);
  await screen.findByRole('button', { name: 'Next stop', disabled: false });

  location.setPosition(AT_STOP);
  location.setPosition(SOUTH_OF_STOP);
  await pressControl('Next stop');

  expect(await screen.findByText("We're here, for 10 points")).toBeOnTheScreen();
});

test('an arrival detected while a manual one is being confirmed earns full points', async () => {
  const { location } = await launchAtArriveStop('granted', SOUTH_OF_STOP);
  await pressControl('Confirm without GPS');

  location.setPosition(AT_STOP);
  await pressControl("We're here, for 5 points");

  expect(await screen.findByText('+10 points')).toBeOnTheScreen();
});

test('a detected arrival survives a restart away from the stop', async () => {
  const services = await launchAtArriveStop('granted', AT_STOP);
  await screen.findByRole('button', { name: "We're here, for 10 points", disabled: false });
  services.location.setPosition(SOUTH_OF_STOP);

  await restartApp(services);
  await resumeQuest();

  expect(await screen.findByText("We're here, for 10 points")).toBeOnTheScreen();
});

test('with location denied, the stop says why it earns half points', async () => {
  await launchAtArriveStop('denied');

  expect(screen.getByText(/arriving earns half points/)).toBeOnTheScreen();
});

test('with location available, a manual arrival asks first', async () => {
  await launchAtArriveStop('granted', SOUTH_OF_STOP);

  await pressControl('Confirm without GPS');
  await screen.findByText(/You'll earn 5 instead of 10 points/);
  await pressControl("We're here, for 5 points");

  expect(await screen.findByText('+5 points')).toBeOnTheScreen();
});

test.each([
  ['20 minutes old', { timestamp: createFakeClock().getTime() - 20 * 60_000 }],
  ['accurate to 150 m', { accuracyMeters: 150 }],
])('a fix in the radius that is %s gives no arrival and no distance', async (_, fixFields) => {
  await launchAtArriveStop('granted', { ...AT_STOP, ...fixFields });

  expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
  expect(screen.queryByText(/We're here/)).not.toBeOnTheScreen();
});

test('approximate permission gives an explanation, settings and manual arrival', async () => {
  const { linking } = await launchAtArriveStop('approximate', AT_STOP);

  await pressControl('Open settings');

  expect(screen.getByText('Your position is only approximate')).toBeOnTheScreen();
  expect(linking.openSettings).toHaveBeenCalled();
  expect(screen.getByText("We're here, for 5 points")).toBeOnTheScreen();
});

test('without a compass, the distance comes with a compass direction', async () => {
  await launchAtArriveStop('granted', SOUTH_OF_STOP);

  expect(await screen.findByText('330 m')).toBeOnTheScreen();
  expect(screen.getByText('north')).toBeOnTheScreen();
});

test('with a compass, the arrow turns against the heading', async () => {
  const { location } = await launchAtArriveStop('granted', SOUTH_OF_STOP);
  await screen.findByText('north');

  location.emitHeading(90);

  // North lies 90° to the left, and the icon is drawn 45° to the right.
  expect(await screen.findByTestId('direction-arrow')).toHaveStyle({
    transform: [{ rotate: '-135deg' }],
  });
});

test('a stop with an approximate position shows no exact distance', async () => {
  await launchAtFirstStop({ accessMode: 'granted', position: SOUTH_OF_STOP });

  expect(await screen.findByText('≈ 500 m')).toBeOnTheScreen();
});

test('a refusal that the system would ask about again offers to ask', async () => {
  const services = await createTestServices();
  const access = { permission: 'denied', canAskAgain: true, areServicesEnabled: true };
  jest.spyOn(services.location, 'getAccess').mockResolvedValue(access);
  await seedAttempts(services, [{ teamName: 'Blue' }]);
  await launchApp(services);
  await resumeQuest();

  await completeStop(FIRST_STOP);

  await screen.findByText('No access to location');
  expect(screen.getByRole('button', { name: 'Use location' })).toBeOnTheScreen();
});

test('a settings page that fails to open is reported', async () => {
  const { linking } = await launchAtArriveStop('denied');
  linking.openSettings.mockRejectedValue(new Error('No activity found'));

  await pressControl('Open settings');

  expect(await screen.findByText(/^Couldn't turn on location/)).toBeOnTheScreen();
});
