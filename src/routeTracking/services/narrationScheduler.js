import { union, without } from 'es-toolkit/array';
import { createCueNarration } from '../utils/cueNarration.js';
import { findCue } from '../utils/narrationQueue.js';
import { isFinished } from '../utils/sessionState.js';

/** Hands the session's queued cues to the narration player, one at a time. */
export function createNarrationScheduler({ narrationPlayer, settings, device, services }, store) {
  function playNext() {
    const state = store.getState();
    // Without a fix, nothing says that the queued place is still near.
    const isPositionKnown = state.fix !== null || isFinished(state);
    const isPlayerIdle = narrationPlayer.store.getState().status === 'idle';
    const canPlay = isPositionKnown && isPlayerIdle && device.store.getState().isForeground;
    if (canPlay && state.queuedIds.length > 0) {
      const cue = findCue(state.route, state.queuedIds[0]);
      services.haptics.playSelection();
      narrationPlayer.play(createCueNarration(cue, settings.store.getState().language));
    }
  }

  // A narration also counts as started when the user starts it, on any screen.
  function markStarted(id) {
    const { route, startedIds, queuedIds } = store.getState();
    if (route && findCue(route, id)) {
      store.setState({
        startedIds: union(startedIds, [id]),
        queuedIds: without(queuedIds, id),
        currentCueId: id,
      });
    }
  }

  function handlePlayerChange({ narration }, previousState) {
    if (narration === previousState.narration) {
      return;
    }
    if (narration) {
      markStarted(narration.id);
    } else {
      playNext();
    }
  }

  return {
    playNext,

    /** Stops the player if it is playing the cue `id`. */
    stopCue(id) {
      if (narrationPlayer.store.getState().narration?.id === id) {
        narrationPlayer.stop();
      }
    },

    subscribe: () => narrationPlayer.store.subscribe(handlePlayerChange),
  };
}
