import { DETAILED_STYLE_URL } from './styles.js';

const PACK_NAME = 'region';
// Mapbox stores tiles in packs for zoom 0–5, 6–10, 11–14 and 15–16, and overzooms the last level.
const PACK_ZOOM_RANGE = { minZoom: 6, maxZoom: 14 };

/** Ignores `state` and `percentage`, which report 0 of 0 resources as complete and as NaN. */
function convertStatus(status) {
  return {
    completedCount: status.completedResourceCount ?? 0,
    requiredCount: status.requiredResourceCount ?? 0,
    bytes: status.completedResourceSize ?? 0,
  };
}

async function pausePack(offlineManager) {
  offlineManager.unsubscribe(PACK_NAME);
  const pack = await offlineManager.getPack(PACK_NAME);
  // Android rejects when no download runs, which is the state that the caller asks for.
  await Promise.allSettled([pack?.pause()]);
}

export function createTilePack(loadMapbox) {
  return {
    /** Not to be called during a download: `status()` discards the handle that `pause()` needs. */
    async getStatus() {
      const { offlineManager } = await loadMapbox();
      const pack = await offlineManager.getPack(PACK_NAME);
      return pack ? convertStatus(await pack.status()) : null;
    },

    /** Resolves when the download has started or resumed; the listeners report the outcome. */
    async start({ bounds, onProgress, onError }) {
      const { offlineManager } = await loadMapbox();
      const handleError = (_pack, { message }) => onError(new Error(message));
      const subscribe = () => offlineManager.subscribe(PACK_NAME, handleProgress, handleError);

      function handleProgress(_pack, status) {
        // The library takes 0 of 0 resources as complete, and removes both listeners after this call.
        if (status.requiredResourceCount === 0) Promise.resolve().then(subscribe);
        onProgress(convertStatus(status));
      }

      const pack = await offlineManager.getPack(PACK_NAME);
      if (pack) {
        await subscribe();
        await pack.resume();
        return;
      }
      const options = {
        name: PACK_NAME,
        styleURL: DETAILED_STYLE_URL,
        bounds: [
          [bounds.east, bounds.north],
          [bounds.west, bounds.south],
        ],
        ...PACK_ZOOM_RANGE,
      };
      await offlineManager.createPack(options, handleProgress, handleError);
    },

    async pause() {
      const { offlineManager } = await loadMapbox();
      await pausePack(offlineManager);
    },

    async remove() {
      const { offlineManager } = await loadMapbox();
      // `deletePack` does not cancel a running download.
      await pausePack(offlineManager);
      await offlineManager.deletePack(PACK_NAME);
    },
  };
}
