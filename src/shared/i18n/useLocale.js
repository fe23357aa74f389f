import { useStore } from 'zustand';
import { useRuntime } from '../runtime/useRuntime.js';
import { getLocale } from './locale.js';

/** Returns the current language with its content accessor and formatters; see `getLocale`. */
export function useLocale() {
  return getLocale(useStore(useRuntime().settings.store, (state) => state.language));
}
