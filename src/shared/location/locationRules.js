const MAX_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 30_000;

/** Returns how long `fix` remains usable; a result below 0 means that it has expired. */
export function getRemainingFixLifetimeMs(fix, time) {
  return MAX_FIX_AGE_MS - Math.max(0, time - fix.timestamp);
}

/** The platforms report an unknown accuracy as null, 0 or a negative number. */
export function isUsableFix(fix, time) {
  const isAccurate = fix.accuracyMeters > 0 && fix.accuracyMeters <= MAX_ACCURACY_METERS;
  return isAccurate && getRemainingFixLifetimeMs(fix, time) >= 0;
}

/** Returns whether a request would show the system's permission dialog. */
export function canRequestAccess({ access }) {
  return access.permission !== 'granted' && access.canAskAgain;
}

/** Returns 'undetermined', 'denied', 'off', 'approximate', 'searching' or 'ready'. */
export function getLocationStatus({ access, fix }) {
  if (access.permission !== 'granted') {
    return access.permission;
  }
  if (!access.areServicesEnabled) {
    return 'off';
  }
  if (access.isApproximate) {
    return 'approximate';
  }
  return fix ? 'ready' : 'searching';
}
