// Force 6 on the Beaufort scale, a "strong breeze", starts here.
const STRONG_WIND_KMH = 39;

/** Returns the rotation that makes an upward arrow point downwind, for a wind from `degrees`. */
export function getArrowRotation(degrees) {
  return (degrees + 180) % 360;
}

/** Compares the rounded speed, which is the one that is shown. */
export function isStrongWind(speedKmh) {
  return Math.round(speedKmh) >= STRONG_WIND_KMH;
}
