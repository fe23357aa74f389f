import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { expectTextToDisappear, pressControl } from './support/launchApp.js';
import { openPoiWithMedia } from './support/poiMedia.js';

const COVER_KEY = 'illustrations/buczyniec-plane.webp';

function swipeToNextPicture() {
  const pager = screen.getByTestId('pager');
  pager.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 300 } });
  pager.props.onResponderRelease({ nativeEvent: { pageX: 100 } });
}

test('a swipe shows the next picture, with its kind and number', async () => {
  await openPoiWithMedia();
  await screen.findByText('Illustration · 1 / 3');

  swipeToNextPicture();

  expect(await screen.findByText('Diagram · 2 / 3')).toBeOnTheScreen();
});

test('a photograph shows its credit', async () => {
  const photoKey = 'photos/carriage.webp';
  await openPoiWithMedia({
    poiChanges: { photo_keys: [photoKey], media_credits: { [photoKey]: 'Test Archive' } },
  });

  expect(screen.getByText('Photo: Test Archive')).toBeOnTheScreen();
});

test('a placeholder replaces a first picture that the pack lacks', async () => {
  await openPoiWithMedia({ missingKeys: [COVER_KEY] });

  expect(screen.getByText('Generic illustration · 1 / 3')).toBeOnTheScreen();
});

test('a placeholder replaces a first picture that fails to load', async () => {
  await openPoiWithMedia();
  const image = screen.getByTestId(`picture-${COVER_KEY}`, { includeHiddenElements: true });

  fireEvent(image, 'error', { nativeEvent: { error: 'Decoding failed' } });

  expect(await screen.findByText('Generic illustration · 1 / 3')).toBeOnTheScreen();
});

test("a place's thumbnail comes from the pack", async () => {
  const { readMediaKey } = await openPoiWithMedia();

  await pressControl('Add to favourites');
  await pressControl('Back');
  await pressControl(/Favourites/);

  const row = await screen.findByTestId('saved-buczyniec-plane');
  await waitFor(() =>
    expect(readMediaKey(row.findByType(Image).props.source.uri)).toBe(`thumbnails/${COVER_KEY}`),
  );
});

describe('the viewer', () => {
  test('opens at the thumbnail that was pressed', async () => {
    await openPoiWithMedia();

    await pressControl('Diagram');

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  test('has a button for the next picture', async () => {
    await openPoiWithMedia();
    await pressControl('Diagram, 2 of 3. Open full screen');

    await pressControl('Next picture');

    await screen.findByText('3 of 3');
    expect(screen.getByRole('button', { name: 'Next picture' })).toBeDisabled();
  });

  test('closes to the place', async () => {
    await openPoiWithMedia();
    await pressControl('Diagram');

    await pressControl('Close');

    await expectTextToDisappear('2 of 3');
    expect(screen.getByTestId('audio-card')).toBeOnTheScreen();
  });
});
