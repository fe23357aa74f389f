import { useServices } from '../runtime/useRuntime.js';
import { getCanalDate } from '../utils/time.js';
import { useDevice } from './useDevice.js';

/** Returns today's date on the canal, and reads it again when the app returns to the foreground. */
export function useCanalDate() {
  const { clock } = useServices();
  return useDevice(() => getCanalDate(clock.getTime()));
}
