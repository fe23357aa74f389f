import * as v from 'valibot';

const STORAGE_KEY = 'routeTracking.session';
const MAX_AGE_MS = 72 * 60 * 60 * 1000;
const SAVE_INTERVAL_KM = 0.1;

const storedSessionSchema = v.object({
  routeKey: v.object({ routeType: v.picklist(['trails', 'cruises']), routeId: v.string() }),
  lineChecksum: v.number(),
  progress: v.nullable(
    v.object({
      km: v.number(),
      originKm: v.number(),
      farthestKm: v.number(),
      minKm: v.number(),
      maxKm: v.number(),
      direction: v.picklist([1, -1]),
      isFinished: v.boolean(),
      timestamp: v.optional(v.number()),
    }),
  ),
  startedIds: v.array(v.string()),
  currentCueId: v.nullable(v.string()),
  isNarrationEnabled: v.boolean(),
  savedAt: v.number(),
});

// Two sessions with the same result differ by too little to be worth a write.
function serializeCoarsely({ progress, ...session }) {
  const coarseProgress = progress && [
    Math.round(progress.farthestKm / SAVE_INTERVAL_KM),
    progress.direction,
    progress.isFinished,
  ];
  return JSON.stringify([session, coarseProgress]);
}

/** Keeps the one session in key-value storage, so that a launch without one runs no SQL. */
export function createSessionStorage({ keyValueStorage, clock }) {
  let savedText = null;

  return {
    /** Resolves with null if none is stored, or if it is unreadable or long abandoned. */
    async loadSession() {
      try {
        const text = await keyValueStorage.getItem(STORAGE_KEY);
        const session = text === null ? null : v.parse(storedSessionSchema, JSON.parse(text));
        return session && clock.getTime() - session.savedAt <= MAX_AGE_MS ? session : null;
      } catch (error) {
        console.warn('The stored route tracking session is unreadable; ignoring it.', error);
        return null;
      }
    },

    /** A failed write loses only the ability to resume, so tracking goes on. */
    async saveSession(session) {
      const coarseText = serializeCoarsely(session);
      if (coarseText === savedText) {
        return;
      }
      savedText = coarseText;
      try {
        const text = JSON.stringify({ ...session, savedAt: clock.getTime() });
        await keyValueStorage.setItem(STORAGE_KEY, text);
      } catch (error) {
        console.warn('Saving the route tracking session failed.', error);
      }
    },

    async removeSession() {
      savedText = null;
      await keyValueStorage.removeItem(STORAGE_KEY);
    },
  };
}
