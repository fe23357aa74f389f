import * as kit from '../kit/index.js';

export const DIAGRAM_COLORS = {
  ink: '#16233c',
  secondaryInk: '#3f5170',
  accent: '#d9480f',
  water: ['#58b2ec', '#1f73c4'],
  soil: ['#ead9b4', '#d8bf90'],
  grass: '#56a848',
};

const { ink, secondaryInk, accent } = DIAGRAM_COLORS;

// 40 and 36 px are 13 and 12 points on a 390-point screen.
const POLISH_FONT = { 'font-size': 40, 'font-weight': 700, fill: ink };
const ENGLISH_FONT = { 'font-size': 36, 'font-weight': 500, fill: secondaryInk };

const drawText = (text, attributes) =>
  kit.createElement('text', { 'font-family': 'Inter', ...attributes }, text);

/** Draws `pl` over `en`, with the first baseline at (x, y). `leader` is the path to the part. */
export function drawLabel({ pl, en, x, y, anchor = 'middle', leader }) {
  const position = { x, 'text-anchor': anchor };
  const points = leader && kit.parsePoints(leader);
  return [
    points && [
      kit.drawPolyline(points, ink, 3),
      kit.drawCircle(...points.at(-1), 10, kit.COLORS.white),
      kit.drawCircle(...points.at(-1), 7, ink),
    ],
    drawText(pl, { ...position, ...POLISH_FONT, y }),
    drawText(en, { ...position, ...ENGLISH_FONT, y: y + 44 }),
  ];
}

export const drawStepNumber = (number, x, y) => [
  kit.drawCircle(x, y, 32, kit.COLORS.blue),
  drawText(String(number), {
    ...POLISH_FONT,
    fill: kit.COLORS.white,
    x,
    y: y + 14,
    'text-anchor': 'middle',
  }),
];

/** Draws an arrow that is `size` long and points right before `rotation`. */
export const drawArrow = (sprite, color = accent) =>
  kit.drawSprite(sprite, kit.drawPath('M-50-8H14V-25L50 0L14 25V8H-50Z', color));

/** Returns a view without perspective: depth is flattened and the eye is level with the origin. */
export function createElevation(scene, { x, y, scale }) {
  const view = kit.createView({ ...scene, horizon: y }, { x: kit.SCENE_WIDTH / 2, y, scale });
  const flatten = (point) => [
    point[0] + (x - kit.SCENE_WIDTH / 2) / scale,
    point[1] * 0.01,
    point[2],
  ];
  return { ...view, transform: flatten };
}
