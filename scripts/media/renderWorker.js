import { renderIllustration, renderPhoto, renderSvg } from './renderPicture.js';
import { synthesizeNarration } from './speech/synthesizeNarration.js';

const RENDERERS = {
  illustration: renderIllustration,
  svg: renderSvg,
  photo: renderPhoto,
  narration: synthesizeNarration,
};

/** The entry of a Piscina worker thread. */
export default function renderJob({ type, ...parameters }) {
  return RENDERERS[type](parameters);
}
