import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.js';

/** Returns `[value, saveValue]`. A failed save shows a toast. */
export function useSetting(name) {
  const { settings } = useRuntime();
  const value = useStore(settings.store, (state) => state[name]);
  const { mutate } = useMutation({
    mutationFn: (nextValue) => settings.saveSetting(name, nextValue),
  });
  return [value, mutate];
}
