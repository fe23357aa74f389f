import { inclinedPlaneDiagram } from './diagrams/inclinedPlane.js';
import { lockDiagram } from './diagrams/lock.js';
import { BADGE_SCENES } from './quests/badges.js';
import { GUIDE_SCENES } from './quests/guides.js';
import { SHARED_SCENES } from './scenes/shared/index.js';
import { SIGHT_SCENES } from './scenes/sights/index.js';
import { STRUCTURE_SCENES } from './scenes/structures/index.js';

/** Maps each scene name to a function that returns its SVG document. */
export const SCENES = {
  ...BADGE_SCENES,
  ...GUIDE_SCENES,
  ...SHARED_SCENES,
  ...SIGHT_SCENES,
  ...STRUCTURE_SCENES,
};

export const DIAGRAMS = { 'inclined-plane': inclinedPlaneDiagram, lock: lockDiagram };
