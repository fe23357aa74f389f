/** Returns the water level at `km`, interpolated between the profile's points. */
export function getLevelAtKilometer(profile, km) {
  const nextIndex = profile.findIndex((point) => point.km > km);
  if (nextIndex <= 0) {
    return profile.at(nextIndex).level_m;
  }
  const [from, to] = [profile[nextIndex - 1], profile[nextIndex]];
  return from.level_m + ((to.level_m - from.level_m) * (km - from.km)) / (to.km - from.km);
}

/** Returns the level at the end minus the level at the start; a descent is negative. */
export function calculateLevelChange(profile) {
  return profile.at(-1).level_m - profile[0].level_m;
}

export function countLevelSteps(profile) {
  return profile.slice(1).filter((point, index) => point.level_m !== profile[index].level_m).length;
}
