const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

// Force 6 on the Beaufort scale, a "strong breeze", starts here.
const STRONG_WIND_KMH = 39;

/** `degrees` is the direction that the wind blows from, and may be 360. */
export function getCompassPoint(degrees) {
  return COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length];
}

/** Returns the rotation in degrees that makes an upward arrow point downwind. */
export function getArrowRotation(degrees) {
  return (degrees + 180) % 360;
}

/** Compares the rounded speed, which is the one that is shown. */
export function isStrongWind(speedKmh) {
  return Math.round(speedKmh) >= STRONG_WIND_KMH;
}
