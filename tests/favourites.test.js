import { act, fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { insertFavourite } from '../src/favourites/services/favouriteRepository.js';
import {
  expectTextToDisappear,
  launchApp,
  pressControl,
  restartApp,
  typeIntoField,
} from './support/launchApp.js';
import { readShippedContent } from './support/shippedContent.js';
import { createTestServices } from './support/testServices.js';

const TITLE = 'Buczyniec inclined plane';

async function saveBuczyniecWithNote(text) {
  await pressControl(/Start here/);
  await pressControl('Add to favourites');
  await pressControl('Add note');
  await typeIntoField('Your note', text);
  await pressControl('Save note');
  await expectTextToDisappear('Save note');
  await pressControl('Back');
}

async function launchWithOneFavourite() {
  const services = await createTestServices();
  await launchApp(services);
  await saveBuczyniecWithNote('Visit at 10');
  await pressControl(/Favourites/);
  await screen.findByText(TITLE);
  return services;
}

function swipeRowAway() {
  act(() => screen.UNSAFE_getByType(ReanimatedSwipeable).props.onSwipeableWillOpen());
}

test('acceptance 4: a favourite with a note survives a restart', async () => {
  const services = await launchWithOneFavourite();

  await restartApp(services);
  await pressControl(/Favourites/);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(await screen.findByText('Visit at 10')).toBeOnTheScreen();
});

test('acceptance 5: swiping the only favourite away shows the empty state', async () => {
  await launchWithOneFavourite();

  swipeRowAway();

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('Undo restores a deleted favourite with its note', async () => {
  await launchWithOneFavourite();
  swipeRowAway();
  await screen.findByText('No favourites yet');

  await pressControl('Undo');

  expect(await screen.findByText('Visit at 10')).toBeOnTheScreen();
});

test('the note of a deleted favourite stays in the Notes segment', async () => {
  await launchWithOneFavourite();
  await pressControl(`Remove from favourites: ${TITLE}`);
  await screen.findByText('No favourites yet');

  await pressControl('Notes', 'radio');

  expect(await screen.findByText('Visit at 10')).toBeOnTheScreen();
});

test('a favourite shows its edited note', async () => {
  await launchWithOneFavourite();

  await pressControl(/Visit at 10/);
  await typeIntoField('Your note', 'Visit at 12');
  await pressControl('Save note');

  await expectTextToDisappear('Save note');
  expect(await screen.findByText('Visit at 12')).toBeOnTheScreen();
});

test('without favourites, the empty state leads to the notes', async () => {
  await launchWithOneFavourite();
  swipeRowAway();

  await pressControl('See your notes');

  expect(await screen.findByText('Visit at 10')).toBeOnTheScreen();
});

test('a double tap on a delete button deletes one favourite', async () => {
  const services = await createTestServices();
  const { userDatabase } = await launchApp(services);
  for (const { id, title_pl, title_en } of readShippedContent().pois.slice(0, 2)) {
    await insertFavourite(userDatabase, { object_id: id, title_pl, title_en, created_at: 0 });
  }
  await restartApp(services);
  await pressControl(/Favourites/);
  const buttons = await screen.findAllByRole('button', { name: /^Remove from favourites/ });

  buttons.forEach((button) => fireEvent.press(button));

  await screen.findByText('Undo');
  await pressControl('Back');
  expect(await screen.findByText('1 saved')).toBeOnTheScreen();
});
