import { screen } from '@testing-library/react-native';
import { captureWarnings } from './support/captureWarnings.js';
import { launchApp, pressControl } from './support/launchApp.js';
import { createTestServices } from './support/testServices.js';

const DAMAGED_BYTES = new Uint8Array(4096).fill(7);

async function launchWithDamagedUserDatabase() {
  const services = await createTestServices();
  services.sqlite.writeFile('user.db', DAMAGED_BYTES);
  await launchApp(services);
  await screen.findByText("Your saved data can't be read");
  return services;
}

test('the guide stays readable with a damaged user.db', async () => {
  await launchWithDamagedUserDatabase();

  await pressControl('Not now');
  await pressControl(/Start here/);

  expect(await screen.findByText('Good to know')).toBeOnTheScreen();
});

test('starting again keeps the damaged file under another name', async () => {
  const { sqlite } = await launchWithDamagedUserDatabase();

  await pressControl('Keep the file and start again');
  await screen.findByText('None yet');

  const keptFileName = sqlite.listFileNames().find((name) => name.startsWith('user-damaged-'));
  const keptDatabase = await sqlite.openDatabase(keptFileName);
  await expect(keptDatabase.execAsync('PRAGMA user_version')).rejects.toThrow('not a database');
});

test('a failed install names a full disk and can be repeated', async () => {
  const services = await createTestServices();
  services.sqlite.failStatements('COMMIT', 'database or disk is full');
  await launchApp(services);
  await screen.findByText(/storage is full/);
  services.sqlite.setStatementListener(null);

  await pressControl('Try again');

  expect(await screen.findByText('Start here')).toBeOnTheScreen();
});

test('a render error shows a screen that returns to Home', async () => {
  captureWarnings();
  const runtime = await launchApp(await createTestServices());
  runtime.queryClient.setQueryData(['content', 'pois', 'buczyniec-plane'], { id: 'incomplete' });
  await pressControl(/Start here/);

  await pressControl('Back to Home');
  await pressControl(/Start here/);

  expect(await screen.findByText('Good to know')).toBeOnTheScreen();
});
