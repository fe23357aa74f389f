import { subscribeToChange } from '../utils/subscribeToChange.js';

/** Calls `listener(isForeground)` when the app enters or leaves the foreground. */
export function subscribeToForeground(device, listener) {
  return subscribeToChange(device.store, (state) => state.isForeground, listener);
}
