/** Returns why a large download must wait, 'waitingForNetwork' or 'waitingForWifi', or null. */
export function getNetworkRestriction({ isOnline, isWifi }, { isWifiOnly }) {
  if (isOnline === false) return 'waitingForNetwork';
  return isWifiOnly && !isWifi ? 'waitingForWifi' : null;
}
