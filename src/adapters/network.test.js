import { getNetworkStateAsync } from 'expo-network';
import { network } from './network.js';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI' },
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{}, { isOnline: undefined, isWifi: false }],
  [
    { type: 'NONE', isConnected: false },
    { isOnline: false, isWifi: false },
  ],
  [
    { type: 'WIFI', isConnected: true, isInternetReachable: false },
    { isOnline: false, isWifi: true },
  ],
  [
    { type: 'VPN', isConnected: true, isInternetReachable: true },
    { isOnline: true, isWifi: false },
  ],
])('the native state %j becomes %j', async (nativeState, expected) => {
  getNetworkStateAsync.mockResolvedValue(nativeState);

  expect(await network.getState()).toEqual(expected);
});
