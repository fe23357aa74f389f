import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

function convertNetworkState({ type, isConnected, isInternetReachable }) {
  return {
    isOnline: isConnected && (isInternetReachable ?? true),
    isWifi: type === NetworkStateType.WIFI,
  };
}

export const network = {
  /** Resolves with `{ isOnline, isWifi }`; `isOnline` is undefined while unknown. */
  getState: async () => convertNetworkState(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(convertNetworkState(state)));
    return () => subscription.remove();
  },
};
