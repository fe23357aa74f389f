import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { subscribeToChange } from '../../shared/utils/subscribeToChange.js';
import { createCueNarration } from '../utils/cueNarration.js';
import { findCue, isCueNear } from '../utils/narrationQueue.js';

/** Passes the session's queued cues to the narration player, one at a time. */
export function createNarrationScheduler({ narrationPlayer, settings, services }, store) {
  // A pause, such as for a call, holds the queue only while its cue is near.
  function isPlayerAvailable({ route, tracker }) {
    const { status, narration } = narrationPlayer.store.getState();
    return status === 'paused'
      ? !isCueNear(route, tracker.progress, narration.id)
      : status === 'idle';
  }

  function playNext() {
    const state = store.getState();
    // Without a fix, nothing says that the queued cue is still near.
    if (state.queuedIds.length > 0 && state.fix && isPlayerAvailable(state)) {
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

  function handleNarrationChange(narration) {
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

    subscribe: () =>
      subscribeToChange(narrationPlayer.store, (state) => state.narration, handleNarrationChange),
  };
}
