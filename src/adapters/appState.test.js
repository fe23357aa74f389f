import { AppState } from 'react-native';
import { appState } from './appState.js';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('whether the state "%s" is the foreground is %s', (state, isForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith({ isForeground });
});
