import { AppState } from 'react-native';

export const appState = {
  /** iOS reports 'inactive' under system overlays, which is still the foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener({ isForeground: state !== 'background' }),
    );
    return () => subscription.remove();
  },
};
