import { act, screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit/array/uniq';
import { launchApp, openTab, pressControl } from './support/launchApp.js';
import { openPoiWithMedia } from './support/poiMedia.js';
import { startQuest } from './support/questSteps.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';
import { waitUntil } from './support/waitUntil.js';

function readPropsByElement() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));
}

/**
 * Returns the components at which a re-render starts during `runTick`: their own props are the
 * same object as before, and those of a child are new. The first tick only lets the screen settle.
 */
async function listRenderedComponents(runTick) {
  await runTick(1);
  const previousProps = readPropsByElement();
  await runTick(2);
  const hasNewProps = (element) => element.props !== previousProps.get(element);
  const names = screen.UNSAFE_root.findAll(
    (element) => hasNewProps(element) && !hasNewProps(element.parent),
  ).map(({ parent }) => parent.type.displayName ?? parent.type.name);
  return uniq(names).sort();
}

test('a tick of the quest timer renders only the time', async () => {
  const services = await createTestServices();
  await launchApp(services);
  await startQuest();

  // Five seconds include a save of the attempt.
  const names = await listRenderedComponents(async (tickNumber) => {
    services.clock.advanceTime(5000);
    await screen.findByLabelText(tickNumber === 1 ? 'Time: 0:05' : 'Time: 0:10');
  });

  expect(names).toEqual(['ElapsedTime']);
});

test('a fix during a quest does not render the Map tab beneath it', async () => {
  const services = await createTestServices({ locationState: { accessMode: 'granted' } });
  await launchApp(services);
  await openTab('Map');
  await pressControl('Show list');
  await startQuest();

  const names = await listRenderedComponents((tickNumber) =>
    act(async () => services.location.setPosition({ lat: 54 + tickNumber / 100, lon: 19.6 })),
  );

  expect(names).toEqual(['StopDirection']);
});

describe('an audio tick', () => {
  let advanceAudio;

  beforeEach(async () => {
    const { services } = await openPoiWithMedia();
    advanceAudio = () => act(async () => services.audio.advance(1));
    await pressControl('Play audio guide');
    await screen.findByText('0:51');
  });

  test('on its place renders only the seek bar', async () => {
    expect(await listRenderedComponents(advanceAudio)).toEqual(['SeekBar']);
  });

  test('elsewhere renders only the progress of the mini player', async () => {
    await pressControl('Back');
    await screen.findByTestId('mini-player');

    expect(await listRenderedComponents(advanceAudio)).toEqual(['PlaybackProgress']);
  });
});

describe('a download tick', () => {
  const KEYS = ['maps/1.webp', 'maps/2.webp', 'maps/3.webp'];
  let host;
  let heldRequests;

  beforeEach(async () => {
    host = await startTestHost();
    host.publishMedia(Object.fromEntries(KEYS.map((key) => [key, Buffer.alloc(100_000, key)])));
    const services = await createTestServices({ hostUrl: host.url });
    heldRequests = [];
    async function holdFileRequest(url, options) {
      if (url.endsWith('.webp')) await new Promise((resolve) => heldRequests.push(resolve));
      return services.fetch(url, options);
    }
    const { mediaPack } = await launchApp({ ...services, fetch: holdFileRequest });
    await mediaPack.download();
    await waitUntil(() => heldRequests.length === KEYS.length);
  });

  afterEach(() => host.close());

  async function downloadOneFile(tickNumber) {
    heldRequests.shift()();
    await screen.findAllByText(new RegExp(`0\\.${tickNumber}\\sMB of`));
  }

  test('over a list of thumbnails renders only the progress of the download bar', async () => {
    await openTab('Map');
    await pressControl('Show list');

    expect(await listRenderedComponents(downloadOneFile)).toEqual([
      'DownloadProgress',
      'ProgressCaption',
    ]);
  });

  test('in Settings renders only the media card', async () => {
    await pressControl('Settings');

    expect(await listRenderedComponents(downloadOneFile)).toEqual(['MediaPackCard']);
  });
});
