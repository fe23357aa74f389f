/** Returns why a large download must wait, 'waitingForNetwork' or 'waitingForWifi', or null. */
export function getNetworkRestriction({ isOnline, isWifi }, { isWifiOnly }) {
  if (isOnline === false) return 'waitingForNetwork';
  return isWifiOnly && !isWifi ? 'waitingForWifi' : null;
}

/** Returns whether an automatic request may start. An unknown network state counts as online. */
export function canRefreshAutomatically({ isOnline, isForeground }) {
  return isOnline !== false && isForeground;
}
