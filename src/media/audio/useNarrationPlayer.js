import { useStore } from 'zustand';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

/** Selects from the state of `createNarrationPlayer`. `positionSeconds` ticks. */
export function useNarrationPlayer(selector) {
  return useStore(useRuntime().narrationPlayer.store, selector);
}

/**
 * Returns the player's state for one narration, which is idle while another plays.
 * `togglePlayback` starts, pauses or resumes it. `narration` may be undefined while it loads.
 */
export function useNarration(narration) {
  const { narrationPlayer } = useRuntime();
  const isCurrent = (state) =>
    state.narration !== null &&
    state.narration.id === narration?.id &&
    state.narration.language === narration.language;
  const source = useNarrationPlayer((state) => (isCurrent(state) ? state.source : null));
  const isPlaying = useNarrationPlayer((state) => isCurrent(state) && state.status !== 'paused');

  function togglePlayback() {
    if (isPlaying) {
      narrationPlayer.pause();
    } else if (source) {
      narrationPlayer.resume();
    } else {
      narrationPlayer.play(narration);
    }
  }

  return { isActive: source !== null, isPlaying, source, togglePlayback };
}
