import { createStore } from 'zustand/vanilla';

function getNetworkState({ connection }) {
  return { isOnline: connection !== 'offline', isWifi: connection === 'wifi' };
}

/** `connection` is 'wifi', 'cellular' or 'offline'. */
export function createFakeNetwork(initialConnection = 'wifi') {
  const store = createStore(() => ({ connection: initialConnection }));
  return {
    store,
    getState: async () => getNetworkState(store.getState()),
    subscribe: (listener) => store.subscribe((state) => listener(getNetworkState(state))),
    setConnection: (connection) => store.setState({ connection }),

    /** Returns a `fetch` that fails while this network is offline. */
    wrapFetch: (fetch) => async (url, options) => {
      if (store.getState().connection === 'offline') {
        throw new TypeError('Network request failed');
      }
      return fetch(url, options);
    },
  };
}
