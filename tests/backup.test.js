import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readRecords } from '../src/backup/services/backupRepository.js';
import { createBackupFile } from '../src/backup/utils/backupFile.js';
import { chooseBackupFile, restoreBackupFile } from './support/backupSteps.js';
import { launchApp, openSettings, pressControl } from './support/launchApp.js';
import { createTestServices } from './support/testServices.js';
import {
  buildAttempt,
  buildFavourite,
  buildNote,
  buildRecords,
  buildSampleRecords,
  buildTeam,
  dumpUserTables,
  RECORD_TIME,
  storeRecords,
} from './support/userRecords.js';

const SAMPLE_TEXT = createBackupText(buildSampleRecords());

function createBackupText(collections) {
  return createBackupFile({ createdAt: RECORD_TIME, records: buildRecords(collections) }).text;
}

async function launchInSettings(collections) {
  const runtime = await launchApp(await createTestServices());
  await storeRecords(runtime.userDatabase, buildRecords(collections));
  await openSettings();
  return runtime;
}

async function shareBackup({ sharing }) {
  await pressControl(/Back up my data/);
  await waitFor(() => expect(sharing.sharedItems).toHaveLength(1));
  return sharing.sharedItems[0];
}

function expectRow(name, text) {
  return waitFor(() =>
    expect(screen.getByTestId(`restore-${name}`)).toHaveTextContent(text, { exact: false }),
  );
}

test('a backup of one phone restores on another', async () => {
  const sourceRuntime = await launchInSettings(buildSampleRecords());
  const file = await shareBackup(sourceRuntime.services);
  screen.unmount();
  const targetRuntime = await launchInSettings();

  await restoreBackupFile(targetRuntime.services, file.text);

  expect(await readRecords(targetRuntime.userDatabase)).toEqual(buildSampleRecords());
});

test('without records there is nothing to share', async () => {
  const { services } = await launchInSettings();

  await pressControl(/Back up my data/);

  await screen.findByText(/Nothing to back up yet/);
  expect(services.sharing.sharedItems).toEqual([]);
});

test('a backup over the limit is not shared, and the message says why', async () => {
  const { services } = await launchInSettings({ notes: [buildNote('a'.repeat(10_000_000))] });

  await pressControl(/Back up my data/);

  await screen.findByText(/The backup would be over 10.MB/);
  expect(services.sharing.sharedItems).toEqual([]);
});

test('the preview counts what is new, to merge and already here', async () => {
  const { services } = await launchInSettings({
    favourites: [buildFavourite()],
    notes: [buildNote('Bring a hat')],
  });

  await chooseBackupFile(services, SAMPLE_TEXT);

  await screen.findByText('Backup of 24 June 2027');
  await expectRow('favourites', '1 already here');
  await expectRow('notes', '1 to merge');
  await expectRow('attempts', '2 new');
});

test('a preview changes nothing', async () => {
  const { services, userDatabase } = await launchInSettings();

  await chooseBackupFile(services, SAMPLE_TEXT);

  await screen.findByText('Restore this backup');
  expect(await readRecords(userDatabase)).toEqual(buildRecords());
});

test('the result counts what changed', async () => {
  const { services } = await launchInSettings({ notes: [buildNote('Bring a hat')] });

  await restoreBackupFile(services, SAMPLE_TEXT);

  await expectRow('favourites', '1 added');
  await expectRow('notes', '1 merged');
});

test('a double tap restores once, so the result counts the records as added', async () => {
  const { services } = await launchInSettings();
  await chooseBackupFile(services, SAMPLE_TEXT);
  const button = await screen.findByRole('button', { name: /Restore this/, disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await expectRow('favourites', '1 added');
});

test('a screen that was already open shows the restored records', async () => {
  const { services } = await launchInSettings();

  await restoreBackupFile(services, SAMPLE_TEXT);
  await pressControl('Done');
  await pressControl('Back');

  expect(await screen.findByText('1 saved')).toBeOnTheScreen();
});

test('a merged note of over 1,000 characters opens whole in the editor', async () => {
  const [localText, incomingText] = ['a'.repeat(1000), 'b'.repeat(1000)];
  const { services } = await launchInSettings({ notes: [buildNote(localText)] });
  await restoreBackupFile(services, createBackupText({ notes: [buildNote(incomingText)] }));
  await pressControl('Done');
  await pressControl('Back');

  await pressControl(/Start here/);
  await pressControl('Edit note');

  const field = await screen.findByLabelText('Your note');
  expect(field.props.value).toBe(`${localText}\n\n${incomingText}`);
});

test('a backup that was restored before has nothing to add', async () => {
  const { services } = await launchInSettings({ notes: [buildNote('Bring a hat')] });
  await restoreBackupFile(services, SAMPLE_TEXT);
  await pressControl('Done');

  await chooseBackupFile(services, SAMPLE_TEXT);

  await screen.findByText('You already have all of it.');
  expect(screen.queryByText('Restore this backup')).not.toBeOnTheScreen();
});

test.each([
  ['This backup is damaged', SAMPLE_TEXT.slice(0, -100), {}],
  ["This isn't a Steenke backup", '<gpx></gpx>', {}],
  ['This backup is from a newer version', SAMPLE_TEXT.replace('"version":1', '"version":2'), {}],
  ['This file is too large', SAMPLE_TEXT, { size: 10_000_001 }],
  ["This file can't be opened", SAMPLE_TEXT, { readBytes: () => Promise.reject(new Error('EIO')) }],
])('a refused file changes nothing, with the message "%s"', async (message, text, overrides) => {
  const { services, userDatabase } = await launchInSettings({ notes: [buildNote('Bring a hat')] });
  const expectedTables = await dumpUserTables(userDatabase);

  await chooseBackupFile(services, text, overrides);

  await screen.findByText(message);
  expect(await dumpUserTables(userDatabase)).toEqual(expectedTables);
});

test('cancelling the picker keeps the preview', async () => {
  const { services } = await launchInSettings();
  await chooseBackupFile(services, SAMPLE_TEXT);
  await screen.findByText('Restore this backup');
  const pickFile = jest.spyOn(services.filePicker, 'pickFile').mockResolvedValue(null);

  await pressControl('Choose another file');
  await waitFor(() => expect(pickFile).toHaveBeenCalled());
  await pressControl('Restore this backup');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('a restore that fails on a full disk says so, and can be repeated', async () => {
  const { services } = await launchInSettings();
  await chooseBackupFile(services, SAMPLE_TEXT);
  services.sqlite.failStatements('INTO teams', 'database or disk is full');

  await pressControl('Restore this backup');
  await screen.findByText(/storage is full.*Nothing on this phone has changed/);
  services.sqlite.setStatementListener(null);
  await pressControl('Restore this backup');

  await expectRow('favourites', '1 added');
});

describe('with an attempt running', () => {
  const teams = [buildTeam('blue', 'Blue')];

  async function launchWithRunningAttempt() {
    const runtime = await launchInSettings({ teams, attempts: [buildAttempt('running')] });
    await runtime.questSession.openAttempt('running');
    return runtime;
  }

  test('a restore keeps its latest elapsed time', async () => {
    const { services, userDatabase } = await launchWithRunningAttempt();
    services.clock.advanceTime(2000);

    await restoreBackupFile(services, createBackupText({ favourites: [buildFavourite()] }));

    const { attempts } = await readRecords(userDatabase);
    expect(attempts).toMatchObject([{ id: 'running', state: 'paused', elapsed_s: 2 }]);
  });

  test('its state in memory does not overwrite a more advanced copy from the backup', async () => {
    const { services, userDatabase, questSession } = await launchWithRunningAttempt();
    const advancedCopy = buildAttempt('running', { tries: [true, true] });

    await restoreBackupFile(services, createBackupText({ teams, attempts: [advancedCopy] }));
    await questSession.openAttempt('running');
    await questSession.pause();

    expect((await readRecords(userDatabase)).attempts).toEqual([advancedCopy]);
  });
});
