import { PALETTES } from './palettes.js';
import { createDocument, createElement, SCENE_HEIGHT, SCENE_WIDTH } from './svg.js';

const RANDOM_MODULUS = 2147483647;
const RANDOM_MULTIPLIER = 48271;

/** Returns a Park-Miller generator of numbers in [min, max), so equal seeds give equal pictures. */
export function createRandom(seed) {
  let state = (Math.abs(Math.round(seed * 7919)) * RANDOM_MULTIPLIER + 1) % RANDOM_MODULUS;
  return (min = 0, max = 1) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return min + (state / RANDOM_MODULUS) * (max - min);
  };
}

export const pickRandom = (random, items) => items[Math.floor(random(0, items.length))];

/**
 * Returns a function that renders the layers of `drawLayers(scene)`, back to front, as an SVG string.
 * `horizon` is the eye level in pixels; `sun` is [x, y] and sets the side that is lit.
 */
export function defineScene(options, drawLayers) {
  const { palette = 'day', horizon = 520, sun = [200, 180] } = options;
  const { width = SCENE_WIDTH, height = SCENE_HEIGHT } = options;
  return () => {
    const scene = {
      palette: PALETTES[palette],
      horizon,
      sun,
      sunSide: sun[0] < SCENE_WIDTH / 2 ? -1 : 1,
      random: createRandom(horizon + sun[0] * 3 + sun[1] * 7),
      definitions: [],
    };
    const layers = drawLayers(scene);
    return createDocument(width, height, [createElement('defs', {}, scene.definitions), layers]);
  };
}

function addDefinition(scene, tag, attributes, children) {
  const id = `d${scene.definitions.length}`;
  scene.definitions.push(createElement(tag, { id, ...attributes }, children));
  return `url(#${id})`;
}

const createStops = (colors, opacities = []) =>
  colors.map((color, index) =>
    createElement('stop', {
      offset: index / (colors.length - 1),
      'stop-color': color,
      'stop-opacity': opacities[index],
    }),
  );

/** Returns a fill that runs through `colors` from the top of a shape to its bottom. */
export const createGradient = (scene, colors, opacities) =>
  addDefinition(scene, 'linearGradient', { x2: 0, y2: 1 }, createStops(colors, opacities));

/** Returns a fill that fades from `color` at the centre of a shape to transparent at its edge. */
export function createGlow(scene, color) {
  const stops = createStops([color, color, color, color], [0.95, 0.42, 0.13, 0]);
  return addDefinition(scene, 'radialGradient', {}, stops);
}

export function drawClipped(scene, outline, children) {
  const clipPath = addDefinition(scene, 'clipPath', {}, createElement('path', { d: outline }));
  return createElement('g', { 'clip-path': clipPath }, children);
}
