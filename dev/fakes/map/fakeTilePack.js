const STORAGE_KEY = 'fake-tile-pack';
const RESOURCE_COUNT = 40;
const RESOURCE_BYTES = 1_150_000;

function createStatus(completedCount, requiredCount = RESOURCE_COUNT) {
  return { completedCount, requiredCount, bytes: completedCount * RESOURCE_BYTES };
}

/**
 * Downloads one resource every `stepMs`. `setBehavior` takes 'succeed', 'fail' (an error half
 * way), 'stall' (no event after half way) or 'empty' (complete with 0 of 0 resources).
 */
export function createFakeTilePack({ storage, stepMs }) {
  let behavior = 'succeed';
  let timer = null;

  async function getStatus() {
    return JSON.parse(await storage.getItem(STORAGE_KEY));
  }

  async function pause() {
    clearInterval(timer);
  }

  async function start({ onProgress, onError }) {
    let completedCount = (await getStatus())?.completedCount ?? 0;

    function reportProgress(status) {
      if (status.completedCount === status.requiredCount) pause();
      storage.setItem(STORAGE_KEY, JSON.stringify(status));
      onProgress(status);
    }

    function advanceDownload() {
      if (behavior === 'empty') {
        reportProgress(createStatus(0, 0));
      } else if (behavior === 'succeed' || completedCount < RESOURCE_COUNT / 2) {
        completedCount = Math.min(RESOURCE_COUNT, completedCount + 1);
        reportProgress(createStatus(completedCount));
      } else if (behavior === 'fail') {
        pause();
        onError(new Error('The fake tile pack failed because its behavior is "fail".'));
      }
    }

    pause();
    timer = setInterval(advanceDownload, stepMs);
  }

  return {
    getStatus,
    start,
    pause,
    async remove() {
      await pause();
      await storage.removeItem(STORAGE_KEY);
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
