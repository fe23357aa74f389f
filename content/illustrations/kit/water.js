import { applyLight, COLORS, mixColors } from './color.js';
import { createGradient, drawClipped } from './scene.js';
import * as svg from './svg.js';

/** Mirrors flat `layers` about the shoreline at `y`. Use mirrorView for solids in perspective. */
export const mirrorLayers = (y, layers) =>
  svg.createElement('g', { transform: `translate(0 ${2 * y}) scale(1 -1)` }, layers);

function getWaterColor({ water }, nearness) {
  if (nearness < 0.5) return mixColors(water[0], water[1], nearness * 2);
  return mixColors(water[1], water[2], nearness * 2 - 1);
}

function drawRipples(scene, top) {
  const { palette, random, sun } = scene;
  const drawRipple = (x, y, color, opacity) => {
    const nearness = (y - top) / (900 - top);
    const length = random(14, 46) * (0.6 + nearness * 1.5);
    return svg.drawEllipse(x, y, length, 0.7 + nearness * 1.7, color, opacity);
  };
  return [
    svg.mapRange(260, () => {
      const y = top + (900 - top) * random() ** 1.4;
      const color = getWaterColor(palette, (y - top) / (900 - top));
      return drawRipple(random(0, 1200), y, color, 0.7);
    }),
    svg.mapRange(50, () => drawRipple(random(0, 1200), random(top, 900), palette.sun, 0.3)),
    sun[1] > top - 260 &&
      svg.mapRange(44, () => {
        const y = top + (900 - top) * random(0, 0.8) ** 1.5;
        return drawRipple(sun[0] + random(-45, 45), y, palette.sun, 0.6);
      }),
  ];
}

/** Fills the path `outline`, or everything below `y`, with water that shows `reflection`. */
export function drawWater(
  scene,
  { y = scene.horizon, outline = `M0 ${y}H1200V900H0Z`, reflection },
) {
  const { water } = scene.palette;
  return drawClipped(scene, outline, [
    svg.drawRect(0, y, 1200, 900 - y, water[0]),
    reflection,
    svg.drawRect(0, y, 1200, 900 - y, createGradient(scene, water, [0.36, 0.66, 0.94])),
    drawRipples(scene, y),
  ]);
}

/** Draws water within `outline`, sunk below a low earth bank. */
export function drawPool(scene, water) {
  const bankColor = mixColors(scene.palette.grass[1], scene.palette.foliageShade, 0.4);
  return [
    svg.drawSprite({ x: 0, y: -9 }, svg.drawPath(water.outline, bankColor)),
    svg.drawSprite({ x: 0, y: -3 }, svg.drawPath(water.outline, applyLight(scene, COLORS.sand))),
    drawWater(scene, water),
  ];
}

/** Draws `shore`, whose base is at `y`, and the lake below it with both reflections. */
export const drawLake = (scene, y, shore, reflection) => [
  shore,
  drawWater(scene, { y, reflection: [mirrorLayers(y, shore), reflection] }),
  svg.drawRect(0, y - 1, 1200, 2, scene.palette.sun, 0.4),
];

export function drawLilies(scene, { x, y, count = 12, spread = 150 }) {
  const { random, palette } = scene;
  const blossom =
    'M0 0Q-50-4-56-40Q-34-38-24-24Q-30-52-20-66Q-8-56-4-44Q4-70 18-70Q28-48 22-26Q36-42 56-40Q48-2 0 0Z';
  return svg.mapRange(count, (index) => {
    const position = { x: x + random(-spread, spread), y: y + random(-0.28, 0.28) * spread };
    return svg.drawSprite({ ...position, size: random(18, 34), isFlipped: index % 2 === 0 }, [
      svg.drawEllipse(0, 9, 100, 28, palette.foliageShade, 0.3),
      svg.drawPath('M0 0L92 11A100 28 0 1 1 98-5Z', mixColors(...palette.grass, random())),
      index % 4 === 3 && svg.drawPath(blossom, applyLight(scene, '#fff4f4')),
    ]);
  });
}
