import { applyLight, COLORS } from './color.js';
import { pickRandom } from './scene.js';
import * as svg from './svg.js';

const SHIRT_COLORS = [COLORS.red, COLORS.yellow, COLORS.white, '#2f7fe0', '#f0803c', '#e86a92'];
const TROUSER_COLORS = ['#27385c', '#3d4a58', '#5d4a3c'];
const HAIR_COLORS = ['#3a2820', '#7a4a26', '#d9a850'];
const SKIN_COLOR = '#f0b890';

function drawHead(scene, x, y) {
  const hair = applyLight(scene, pickRandom(scene.random, HAIR_COLORS));
  const hat = 'M-12-2Q0-5 13-2L7-5Q6-12 0-12Q-7-12-7-5Z';
  return svg.drawSprite({ x, y }, [
    svg.drawStroke('M0 4V10', applyLight(scene, SKIN_COLOR, -0.3), 4.5),
    svg.drawEllipse(0.5, 0, 6.2, 7, applyLight(scene, SKIN_COLOR)),
    svg.drawPath('M6.5-3Q0-3-1 1L-4 6Q-9 2-7-4Q-1-12 6.5-3Z', hair),
    scene.random() < 0.3 && svg.drawPath(hat, applyLight(scene, COLORS.sand)),
  ]);
}

const POSES = {
  stand: { legs: 'M-3-48L-4-3H-1M3-48L4-3H8', arm: 'M0-76L-3-60L1-48' },
  walk: { legs: 'M-1-48L-5-26L-15-5L-11-2M1-48L9-27L11-3H16', arm: 'M0-76L-7-61L-6-48' },
  point: { legs: 'M-3-48L-6-3H-3M3-48L6-3H10', arm: 'M1-76L15-76L28-86' },
};

export function drawPerson(scene, { pose = 'stand', hasBackpack = false, ...sprite }) {
  const { random, palette, sunSide } = scene;
  const shirt = sprite.color ?? pickRandom(random, SHIRT_COLORS);
  const { legs, arm } = POSES[pose];
  const shadowX = (sprite.isFlipped ? 1 : -1) * sunSide * 14;
  return svg.drawSprite(sprite, [
    svg.drawEllipse(shadowX, 0, 27, 3.5, palette.foliageShade, 0.25),
    svg.drawStroke(legs, applyLight(scene, pickRandom(random, TROUSER_COLORS)), 7),
    hasBackpack && svg.drawStroke('M-11-73V-59', applyLight(scene, '#2a6f62'), 14),
    drawHead(scene, 1, -91),
    svg.drawPath('M-9-45L-9-74Q-8-82 0-82Q9-82 9-73L9-45Z', applyLight(scene, shirt, 0.1)),
    svg.drawStroke(arm, applyLight(scene, SKIN_COLOR), 4.4),
    svg.drawStroke(arm.slice(0, arm.lastIndexOf('L')), applyLight(scene, shirt, -0.45), 6),
  ]);
}

/** Draws walkers at `positions`: 'x,y,size' triples. A negative size faces left. */
export const drawPeople = (scene, positions, pose = 'walk') =>
  svg.parsePoints(positions).map(([x, y, size], index) =>
    drawPerson(scene, {
      x,
      y,
      size: Math.abs(size),
      isFlipped: size < 0,
      pose,
      hasBackpack: index % 3 === 0,
    }),
  );

export function drawCyclist(scene, { color = COLORS.red, ...sprite }) {
  const steel = applyLight(scene, COLORS.steel);
  const frame = 'M-32-20L-12-50L22-52L-4-19ZM-4-19L-14-56M32-20L20-62H28';
  return svg.drawSprite(sprite, [
    svg.drawEllipse(0, 1, 58, 3.5, scene.palette.foliageShade, 0.28),
    [-32, 32].map((x) => [
      svg.drawRing(x, -20, 19, steel, 3),
      svg.drawStroke(`M${x - 18}-20h36M${x}-38v36M${x - 13}-33l26 26m0-26l-26 26`, steel, 0.4),
    ]),
    svg.drawStroke('M-13-59L-2-42L-9-25h5', applyLight(scene, SKIN_COLOR, -0.6), 5.5),
    svg.drawStroke(frame, applyLight(scene, COLORS.white), 2.8),
    svg.drawStroke('M-40-38h10v8h-10Z', applyLight(scene, COLORS.blue), 9),
    svg.drawStroke('M6-46L1-17h6', applyLight(scene, SKIN_COLOR), 5.5),
    svg.drawStroke('M-13-60L5-47', applyLight(scene, TROUSER_COLORS[0]), 9.5),
    svg.drawEllipse(10, -97, 6.2, 7, applyLight(scene, SKIN_COLOR)),
    svg.drawPath('M1-96Q2-108 12-106Q18-104 19-98Z', applyLight(scene, COLORS.white)),
    svg.drawStroke('M-12-65Q-8-78 2-84', applyLight(scene, color), 15),
    svg.drawStroke('M12-71L26-63', applyLight(scene, SKIN_COLOR), 4.2),
    svg.drawStroke('M3-83L12-71', applyLight(scene, color, -0.5), 6),
  ]);
}

export function drawKayak(scene, { color = COLORS.red, ...sprite }) {
  const drawPaddler = (x) => [
    drawHead(scene, x + 1, -56),
    svg.drawStroke(
      `M${x - 1}-16L${x}-39`,
      applyLight(scene, pickRandom(scene.random, SHIRT_COLORS)),
      17,
    ),
    svg.drawStroke(`M${x}-41L${x + 9}-29L${x + 21}-33`, applyLight(scene, SKIN_COLOR), 4.6),
  ];
  const drawPaddle = (x) => [
    svg.drawStroke(`M${x + 42}-72L${x - 2} 8`, applyLight(scene, COLORS.steel), 2),
    svg.drawStroke(`M${x + 46}-79l-7 13M${x + 2} 1l-6 11`, applyLight(scene, COLORS.yellow), 7),
    svg.drawEllipse(x - 6, 14, 18, 2.4, scene.palette.sun, 0.6),
  ];
  return svg.drawSprite(sprite, [
    svg.drawPath('M-120 2Q0 46 124 2Z', applyLight(scene, color, -0.8), 0.35),
    svg.drawStroke('M-190 8Q-100 0-40 9M60 8Q110 8 140 1M-160 20h70', scene.palette.sun, 1.6, 0.6),
    svg.drawPath('M-132-16Q0-26 138-19Q60 0-132-16Z', applyLight(scene, color, 0.9)),
    [-46, 36].map(drawPaddler),
    svg.drawPath(
      'M-132-16Q0-6 138-19Q116 5 60 5H-70Q-116 3-132-16Z',
      applyLight(scene, color, -0.15),
    ),
    [-46, 36].map(drawPaddle),
  ]);
}
