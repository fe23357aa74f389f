import { screen } from '@testing-library/react-native';
import {
  expectTextToDisappear,
  launchApp,
  pressControl,
  typeIntoField,
} from './support/launchApp.js';
import { readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

async function openNoteEditor(options) {
  const services = await createTestServices(options);
  const runtime = await launchApp(services);
  await pressControl(/Start here/);
  await pressControl('Add note');
  return { services, runtime };
}

async function saveNote(text, buttonLabel = 'Save note') {
  await typeIntoField('Your note', text);
  await pressControl(buttonLabel);
  await expectTextToDisappear(buttonLabel);
}

test('a note with quotes and SQL is stored as typed', async () => {
  const text = `Żurek "u Ani"'); DROP TABLE notes; --`;
  await openNoteEditor();

  await saveNote(text);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('saving an empty note deletes it', async () => {
  await openNoteEditor();
  await saveNote('Visit at 10');
  await pressControl('Edit note');

  await saveNote('  \n', 'Delete note');

  expect(await screen.findByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});

test('a note over 1,000 characters is kept on screen with the excess named', async () => {
  await openNoteEditor();

  await typeIntoField('Your note', 'ż'.repeat(1002));

  expect(screen.getByText(/Remove 2 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

test('a full disk keeps the text on screen and says why', async () => {
  const { services } = await openNoteEditor();
  await typeIntoField('Your note', 'Visit at 10');
  services.sqlite.failStatements('INTO notes', 'Error code 13: database or disk is full');

  await pressControl('Save note');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Visit at 10')).toBeOnTheScreen();
});

test('leaving with unsaved text asks first', async () => {
  await openNoteEditor();
  await typeIntoField('Your note', 'Visit at 10');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Visit at 10')).toBeOnTheScreen();
});

test('after an update, the notes of a changed and of a removed place both stay', async () => {
  const content = readShippedContent();
  const buczyniec = content.pois.find((poi) => poi.id === 'buczyniec-plane');
  content.pois.push({ ...buczyniec, id: 'kiosk', title_en: 'Kiosk' });
  const { runtime } = await openNoteEditor({ content });
  await saveNote('Note A');
  await pressControl(/^Kiosk/);
  await pressControl('Add note');
  await saveNote('Note B');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl(/Favourites/);
  await pressControl('Notes', 'radio');

  content.meta.version += 1;
  content.pois.pop();
  buczyniec.title_en = 'Renamed plane';
  await runtime.content.installUpdate(content);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByTestId('saved-kiosk')).toHaveTextContent(/Kiosk.*No longer available.*Note B/);
  expect(screen.getByTestId('saved-buczyniec-plane')).toHaveTextContent(/Renamed plane.*Note A/);
});
