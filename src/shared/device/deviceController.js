import { createStore } from 'zustand/vanilla';

/** Mirrors the network and the app's foreground state. `isOnline` is undefined until known. */
export function createDeviceController({ network, appState }) {
  const store = createStore(() => ({ isOnline: undefined, isWifi: false, isForeground: true }));
  let unsubscribeFunctions = [];

  async function refreshNetworkState() {
    try {
      store.setState(await network.getState());
    } catch (error) {
      console.warn('Reading the network state failed.', error);
    }
  }

  function handleAppStateChange({ isForeground }) {
    store.setState({ isForeground });
    if (isForeground) {
      refreshNetworkState();
    }
  }

  return {
    store,

    async start() {
      unsubscribeFunctions = [
        network.subscribe((networkState) => store.setState(networkState)),
        appState.subscribe(handleAppStateChange),
      ];
      await refreshNetworkState();
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
