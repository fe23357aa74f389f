import { showToast } from '../../shared/components/ToastHost.js';
import { createNarrationPlayer } from './narrationPlayer.js';

/** The runtime's narration player, which reports each problem in a toast. */
export function createNarrationController({ services, mediaPack, i18n }) {
  return createNarrationPlayer({
    audio: services.audio,
    speech: services.speech,
    mediaPack,
    onProblem: (name) => showToast({ message: i18n.t(`audio:problems.${name}`), tone: 'warning' }),
  });
}
