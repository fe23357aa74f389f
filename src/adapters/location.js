import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';

// Without `distanceInterval: 0`, Android reports only after 50 m of movement.
const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

async function convertPermission({ status, canAskAgain, android, ios }) {
  return {
    permission: status,
    canAskAgain,
    isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
    areServicesEnabled: await hasServicesEnabledAsync(),
  };
}

function convertPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestamp,
  };
}

/** Returns a function that ends the watch, also when it is called before the watch has started. */
function createStopFunction(subscriptionPromise, onError) {
  const settledPromise = subscriptionPromise.catch((error) => {
    onError(error);
    return null;
  });
  return function stopWatch() {
    settledPromise.then((subscription) => subscription?.remove());
  };
}

export const location = {
  /** Resolves with `{ permission, canAskAgain, isApproximate, areServicesEnabled }`. */
  getAccess: async () => convertPermission(await getForegroundPermissionsAsync()),

  requestAccess: async () => convertPermission(await requestForegroundPermissionsAsync()),

  watchPosition(onFix, onError) {
    const handlePosition = (position) => onFix(convertPosition(position));
    return createStopFunction(watchPositionAsync(WATCH_OPTIONS, handlePosition, onError), onError);
  },

  /** Reports compass degrees. Android supports one heading watch at a time. */
  watchHeading(onHeading, onError) {
    const handleHeading = ({ trueHeading, magHeading }) =>
      onHeading(trueHeading >= 0 ? trueHeading : magHeading);
    return createStopFunction(watchHeadingAsync(handleHeading, onError), onError);
  },
};
