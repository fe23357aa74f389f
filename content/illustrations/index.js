import { SHARED_SCENES } from './scenes/shared/index.js';
import { STRUCTURE_SCENES } from './scenes/structures/index.js';

/** Maps each scene name to a function that returns its SVG document. */
export const SCENES = { ...SHARED_SCENES, ...STRUCTURE_SCENES };

export const DIAGRAMS = {};
