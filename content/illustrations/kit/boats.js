import { drawBlock, drawRailing } from './buildings.js';
import { applyLight, COLORS } from './color.js';
import { drawPerson } from './people.js';
import * as svg from './svg.js';
import * as space from './view.js';

// 'x,halfBeam,sheer' stations from stern to bow, in metres.
const HULL_STATIONS = svg.parsePoints(
  '-10,1.1,1.35 -8.5,1.6,1.3 5,1.6,1.3 7.5,1.25,1.45 9.3,0.65,1.65 10.6,0,1.9',
);

/** Draws the strake between two fractions of the hull's height. */
function drawStrake(view, bottom, top, color) {
  const getPoint = ([x, halfBeam, sheer], side, ratio) => [
    x - Math.max(0, x - 5) * 0.2 * (1 - ratio),
    side * halfBeam * (0.8 + 0.2 * ratio),
    sheer * ratio,
  ];
  const outline = [
    ...HULL_STATIONS.map((station) => [station, -1]),
    ...HULL_STATIONS.map((station) => [station, 1]).reverse(),
  ];
  return outline.map((start, index) => {
    const end = outline[(index + 1) % outline.length];
    const face = [
      getPoint(...start, bottom),
      getPoint(...end, bottom),
      getPoint(...end, top),
      getPoint(...start, top),
    ];
    return space.drawFace(view, face, color);
  });
}

function drawHull(view, color) {
  const port = HULL_STATIONS.map(([x, halfBeam, sheer]) => [x, halfBeam, sheer]);
  const starboard = HULL_STATIONS.map(([x, halfBeam, sheer]) => [x, -halfBeam, sheer]);
  return [
    space.drawPanel(view, [...starboard, ...port.reverse()], COLORS.sand),
    drawStrake(view, 0, 0.22, '#a8322e'),
    drawStrake(view, 0.22, 0.76, color),
    drawStrake(view, 0.76, 1, COLORS.white),
  ];
}

/** Draws the Polish flag on a pole that stands at the view's origin. */
export const drawFlag = (view) => [
  space.drawBeam(view, '0,0,0 0,0,2.4', COLORS.steel, 0.06),
  space.drawPanel(
    view,
    '0,0,2.4 -0.7,0,2.45 -1.4,0,2.25 -1.4,0,1.85 -0.7,0,2.05 0,0,2',
    COLORS.white,
  ),
  space.drawPanel(
    view,
    '0,0,2 -0.7,0,2.05 -1.4,0,1.85 -1.4,0,1.45 -0.7,0,1.65 0,0,1.6',
    COLORS.red,
  ),
];

function drawCabin(view, { x, width, height, z = 1.3 }, roofColor) {
  const windows = {
    spacing: 1.25,
    width: 0.95,
    height: 0.8,
    bottom: height - 1.5,
    frame: COLORS.white,
  };
  return [
    drawBlock(view, { x, y: -1.3, z, width, depth: 2.6, height, color: COLORS.white, windows }),
    drawBlock(view, {
      x: x - 0.2,
      y: -1.45,
      z: z + height,
      width: width + 0.5,
      depth: 2.9,
      height: 0.16,
      color: roofColor,
    }),
  ];
}

function drawSunDeck(view, hasPassengers) {
  const rails = [1.35, -1.35].map((y) =>
    drawRailing(space.moveView(view, { x: -8, y, z: 3.05 }), {
      length: 10,
      color: COLORS.white,
      height: 0.85,
      spacing: 1,
    }),
  );
  const passengers = [-7.2, -6.2, -4.4, -3.5, -1.6, 0.2, 1].map((x, index) =>
    drawPerson(view.scene, {
      ...space.projectSprite(view, [x, index % 2 ? 0.5 : -0.5, 3.05], 1.6),
      pose: index === 4 ? 'point' : 'stand',
    }),
  );
  const [farRail, nearRail] = space.isFrontVisible(view) ? rails : rails.reverse();
  return [farRail, hasPassengers && !view.isMirrored && passengers, nearRail];
}

/** Draws a canal passenger ship, 20 m long and centred on the origin, with its bow toward +x. */
export function drawShip(view, { color = COLORS.blue, hasPassengers = true } = {}) {
  const sternToBow = [
    drawFlag(space.moveView(view, { x: -9.7, z: 1.35 })),
    [
      drawCabin(view, { x: -8, width: 10.4, height: 1.6 }, COLORS.concrete),
      drawSunDeck(view, hasPassengers),
    ],
    [
      drawCabin(view, { x: 2.4, width: 2.6, height: 2.6 }, color),
      space.drawBeam(view, '3.6,0,4.1 3.4,0,5.6', COLORS.white, 0.1),
    ],
    drawCabin(view, { x: 5, width: 1.5, height: 1.45 }, COLORS.white),
  ];
  const isBowNearer = space.isFrontVisible(space.moveView(view, { yaw: 90 }));
  const lifebuoy = space.moveView(view, { y: space.isFrontVisible(view) ? -1.4 : 1.4 });
  return [
    drawHull(view, color),
    isBowNearer ? sternToBow : sternToBow.reverse(),
    space.drawBeam(lifebuoy, space.createArc(3.7, 2, 0.3), '#f2622e', 0.16),
  ];
}

export function drawWake(view) {
  return [-1, 1].map((side) =>
    svg.mapRange(4, (index) => {
      const x = 9.6 - index * 6;
      const points = `${x},${side * (0.3 + index * 0.5)},0 ${x - 4},${side * (1.8 + index * 0.35)},0 ${x - 10},${side * (2.6 + index * 0.6)},0`;
      return space.drawBeam(view, points, COLORS.white, 0.1, 0.6 - index * 0.1);
    }),
  );
}

export function drawSailboat(scene, { color = COLORS.white, isMoored = false, ...sprite }) {
  const white = applyLight(scene, COLORS.white, 0.4);
  const sails = [
    svg.drawPath('M0-98Q-24-60-33-17L0-15Z', white),
    svg.drawPath('M0-98Q-9-56-6-15H0Z', applyLight(scene, COLORS.white, -0.3)),
    svg.drawPath('M3-88Q30-48 33-12Q18-18 5-14Q11-50 3-88Z', applyLight(scene, color, -0.1)),
  ];
  const rigging = [
    svg.drawStroke('M-34-8L1-99L35-10M-7-55H9', applyLight(scene, COLORS.slate), 0.3, 0.8),
    svg.drawStroke('M0-19H-26', applyLight(scene, color), 3.4),
  ];
  return svg.drawSprite(sprite, [
    svg.drawPath('M-32 0H28L22 7H-28Z', white, 0.3),
    !isMoored && svg.drawPath('M-30 12H28L2 62Z', white, 0.14),
    svg.drawStroke('M1-8V-100', applyLight(scene, COLORS.slate), 1.1),
    isMoored ? rigging : sails,
    svg.drawPath('M-16-8L-14-13H10L19-8Z', applyLight(scene, COLORS.white, -0.3)),
    svg.drawStroke('M-9-10.6h5m4 0h6', scene.palette.glass[0], 1.4),
    svg.drawPath('M-35-8L37-10Q32-2 27 1H-32Z', white),
    svg.drawPath('M-33-2.4H31L27 1H-32Z', applyLight(scene, COLORS.blue, -0.3)),
  ]);
}
