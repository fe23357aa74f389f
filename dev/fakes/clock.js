/** A clock that stands still until it is advanced. */
export function createFakeClock(initialTime = Date.parse('2027-06-25T08:00:00Z')) {
  let time = initialTime;
  let monotonicTime = 0;
  return {
    getTime: () => time,
    getMonotonicTime: () => monotonicTime,

    advanceTime(durationMs) {
      time += durationMs;
      monotonicTime += durationMs;
    },

    /** Changes the wall clock alone, as a user or the network can. */
    setTime(newTime) {
      time = newTime;
    },
  };
}
