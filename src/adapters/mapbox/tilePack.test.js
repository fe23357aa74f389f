import { createMapboxMock } from '../../../tests/support/mapboxMock.js';
import { DETAILED_STYLE_URL } from './styles.js';
import { createTilePack } from './tilePack.js';

const BOUNDS = { south: 53.5, north: 54.3, west: 19.2, east: 20.25 };

async function startDownload() {
  const Mapbox = createMapboxMock();
  const tilePack = createTilePack(async () => Mapbox);
  const options = { bounds: BOUNDS, onProgress: jest.fn(), onError: jest.fn() };
  await tilePack.start(options);
  return { ...Mapbox, tilePack, options };
}

test('has no status before a download', async () => {
  const tilePack = createTilePack(async () => createMapboxMock());
  expect(await tilePack.getStatus()).toBeNull();
});

test('creates the pack for the style of the view, north-east corner and longitude first', async () => {
  const { offlineManager } = await startDownload();
  expect(offlineManager.createPack.mock.calls[0][0]).toMatchObject({
    styleURL: DETAILED_STYLE_URL,
    bounds: [
      [20.25, 54.3],
      [19.2, 53.5],
    ],
  });
});

test('reports progress as resource counts', async () => {
  const { offlineManager, options } = await startDownload();
  offlineManager.emitProgress(3, 10);
  expect(options.onProgress).toHaveBeenCalledWith({
    completedCount: 3,
    requiredCount: 10,
    bytes: 3000,
  });
});

test('keeps reporting after an event with 0 of 0 resources', async () => {
  const { offlineManager, options } = await startDownload();
  offlineManager.emitProgress(0, 0);
  await Promise.resolve();
  offlineManager.emitProgress(3, 10);
  expect(options.onProgress).toHaveBeenCalledTimes(2);
});

test('reports zero counts for a pack that has no progress yet', async () => {
  const { tilePack } = await startDownload();
  expect(await tilePack.getStatus()).toEqual({ completedCount: 0, requiredCount: 0, bytes: 0 });
});

test('reports a failure that reaches only the error listener', async () => {
  const { offlineManager, options } = await startDownload();
  offlineManager.emitError('Disk full');
  expect(options.onError).toHaveBeenCalledWith(new Error('Disk full'));
});

test('subscribes to an incomplete pack and then resumes it', async () => {
  const { tilePack, options, calls } = await startDownload();
  await tilePack.pause();
  await tilePack.start(options);
  expect(calls).toEqual(['pause', 'subscribe', 'resume']);
});

test('does not report the cancellation that a pause causes', async () => {
  const { tilePack, offlineManager, options } = await startDownload();
  await tilePack.pause();
  offlineManager.emitError('Load was canceled');
  expect(options.onError).not.toHaveBeenCalled();
});

test('cancels a running download before deleting the pack', async () => {
  const { tilePack, calls } = await startDownload();
  await tilePack.remove();
  expect(calls).toEqual(['pause', 'deletePack']);
});

test('deletes a pack whose pause is rejected', async () => {
  const { tilePack } = await startDownload();
  await tilePack.getStatus();
  await tilePack.remove();
  expect(await tilePack.getStatus()).toBeNull();
});
