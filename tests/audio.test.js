import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl } from './support/launchApp.js';
import { getImageUri, openPoiWithMedia, openPoiWithoutMedia } from './support/poiMedia.js';
import { startQuest } from './support/questSteps.js';

const TITLE = 'Buczyniec inclined plane';

async function playRecording(options) {
  const app = await openPoiWithMedia(options);
  await pressControl('Play audio guide');
  await screen.findByText('0:51');
  return { ...app, audio: app.services.audio };
}

async function readAloudAndGoHome() {
  const app = await openPoiWithoutMedia();
  await pressControl('Read aloud');
  await pressControl('Back');
  await screen.findByTestId('mini-player');
  return app;
}

test('acceptance 2: offline with the pack, the audio plays and the gallery shows pictures', async () => {
  const { audio, poi, readMediaKey } = await playRecording();

  audio.advance(19);

  expect(await screen.findByText('0:19')).toBeOnTheScreen();
  expect(readMediaKey(audio.getCurrentPlayback().uri)).toBe(poi.audio_en);
  const shownKeys = poi.photo_keys.map((key) => readMediaKey(getImageUri(`picture-${key}`)));
  expect(shownKeys).toEqual(poi.photo_keys);
});

test('acceptance 3: without the pack, a place has a placeholder and "Download media"', async () => {
  await openPoiWithoutMedia();

  expect(screen.getByText('Generic illustration')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Download media/ })).toBeOnTheScreen();
});

test("media still opens after an iOS update has moved the app's directory", async () => {
  const { audio, poi, readMediaKey } = await playRecording({
    beforeRestart: ({ fileSystem }) => fileSystem.setRootUri('file:///moved/documents/'),
  });

  expect(readMediaKey(audio.getCurrentPlayback().uri)).toBe(poi.audio_en);
  expect(readMediaKey(getImageUri(`picture-${poi.photo_keys[0]}`))).toBe(poi.photo_keys[0]);
});

test('a narration continues when the phone locks', async () => {
  const { audio, services } = await playRecording();

  services.appState.setForeground(false);
  audio.advance(30);

  expect(await screen.findByText('0:30')).toBeOnTheScreen();
  expect(audio.getCurrentPlayback().isPlaying).toBe(true);
});

test("the lock screen shows the narration's title", async () => {
  const { audio } = await playRecording();

  expect(audio.getCurrentPlayback().metadata.title).toBe(TITLE);
});

test('a narration that a call has paused resumes from the card', async () => {
  const { audio } = await playRecording();
  audio.advance(12);
  audio.interrupt();

  await pressControl('Play audio guide');

  expect(audio.getCurrentPlayback()).toMatchObject({ isPlaying: true, positionSeconds: 12 });
});

test('dragging the bar shows the target time, and seeks only on release', async () => {
  const { audio } = await playRecording();
  const slider = screen.getByTestId('seek-slider', { includeHiddenElements: true });

  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'valueChange', 40);
  await screen.findByText('0:40');
  expect(audio.getCurrentPlayback().positionSeconds).toBe(0);

  fireEvent(slider, 'slidingComplete', 40);
  expect(audio.getCurrentPlayback().positionSeconds).toBe(40);
});

test('a screen reader moves the position by 10 seconds', async () => {
  await playRecording();
  const slider = screen.getByRole('slider', { name: 'Playback position' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '0:10 of 0:51' }));
});

test('the speed button switches to 1.25×', async () => {
  const { audio } = await playRecording();

  await pressControl('Playback speed: 1×');

  await screen.findByText('1.25×');
  expect(audio.getCurrentPlayback().rate).toBe(1.25);
});

test('"Read aloud" replaces the recording', async () => {
  const { audio, services } = await playRecording();

  await pressControl('Read aloud');

  await waitFor(() => expect(services.speech.spokenTexts).toEqual([`${TITLE}.`]));
  expect(audio.getCurrentPlayback()).toBeNull();
});

test('generated speech is labelled as synthetic', async () => {
  await openPoiWithMedia();

  expect(screen.getByText('Synthetic voice')).toBeOnTheScreen();
});

test('a real recording shows its credit', async () => {
  const audioKey = 'recordings/en/buczyniec-plane.m4a';
  await openPoiWithMedia({
    poiChanges: { audio_en: audioKey, media_credits: { [audioKey]: 'Test Studio' } },
  });

  expect(screen.getByText('Recording: Test Studio')).toBeOnTheScreen();
});

test('deleting the pack stops the recording and offers the download again', async () => {
  const { audio, runtime } = await playRecording();

  await runtime.mediaPack.remove();

  await screen.findByRole('button', { name: /Download media/ });
  expect(audio.getCurrentPlayback()).toBeNull();
});

test('a phone without a voice says what to do', async () => {
  const { services } = await openPoiWithoutMedia();
  services.speech.setLanguages([]);

  await pressControl('Read aloud');

  expect(await screen.findByText(/This phone has no English voice/)).toBeOnTheScreen();
});

test("the map's sheet starts a place's narration", async () => {
  const { services } = await openPoiWithoutMedia();
  await pressControl('Show on map');
  await screen.findByText('Details');

  await pressControl('Read aloud');

  await waitFor(() => expect(services.speech.spokenTexts).toEqual([`${TITLE}.`]));
});

describe('the mini player', () => {
  test('opens its place, where the card replaces it', async () => {
    await readAloudAndGoHome();

    await pressControl(new RegExp(`^Now playing: ${TITLE}`));

    await screen.findByTestId('audio-card');
    await waitFor(() => expect(screen.queryByTestId('mini-player')).not.toBeOnTheScreen());
    expect(screen.getByTestId('tab-Home')).toBeOnTheScreen();
  });

  test('pauses the narration', async () => {
    const { services } = await readAloudAndGoHome();

    await pressControl('Pause audio guide');

    await within(screen.getByTestId('mini-player')).findByText('Paused');
    expect(services.speech.getCurrentRequest()).toBeNull();
  });

  test('closes when the narration ends', async () => {
    const { services } = await readAloudAndGoHome();

    await services.speech.finishAll();

    await waitFor(() => expect(screen.queryByTestId('mini-player')).not.toBeOnTheScreen());
  });

  test('can stop the narration on a screen that covers the tab bar', async () => {
    const { services } = await openPoiWithoutMedia();
    await pressControl('Read aloud');
    await pressControl('Add note');
    await screen.findByText('Save note');

    await pressControl('Stop audio guide');

    expect(services.speech.getCurrentRequest()).toBeNull();
  });
});

test('quest play shows one mini player', async () => {
  await readAloudAndGoHome();

  await startQuest();

  expect(screen.getAllByTestId('mini-player').length).toBe(1);
});
