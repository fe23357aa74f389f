import { buczyniecPlane } from './buczyniecPlane.js';

export const STRUCTURE_SCENES = {
  'buczyniec-plane': buczyniecPlane,
};
