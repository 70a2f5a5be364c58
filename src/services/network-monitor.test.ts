import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { deviceNetworkMonitor } from './network-monitor';

jest.mock('expo-network');

const WIFI_STATE = { type: 'WIFI', isConnected: true };

async function subscribeListener() {
  getNetworkStateAsync.mockResolvedValue(WIFI_STATE);
  const listener = jest.fn();
  deviceNetworkMonitor.subscribe(listener);
  await getNetworkStateAsync();
  return listener.mockClear();
}

test.each([
  [{ ...WIFI_STATE, isInternetReachable: true }, []],
  [{ type: 'CELLULAR', isConnected: true }, [[true]]],
  [{ type: 'NONE', isConnected: false }, [[false]]],
])('on Wi-Fi, the event %j results in the listener calls %j', async (state, expected) => {
  const listener = await subscribeListener();

  addNetworkStateListener.mock.lastCall[0](state);

  expect(listener.mock.calls).toEqual(expected);
});

test.each([
  ['active', [[true]]],
  ['background', []],
])('the app state %p results in the listener calls %j', async (appState, expected) => {
  const listener = await subscribeListener();

  AppState.addEventListener.mock.lastCall[1](appState);
  await getNetworkStateAsync();

  expect(listener.mock.calls).toEqual(expected);
});
