import { drawShip } from './boats.js';
import { drawBlock } from './buildings.js';
import { COLORS } from './color.js';
import * as svg from './svg.js';
import * as space from './view.js';

/** Draws a spoked wheel in the plane y = 0, centred on the view's origin. */
export function drawWheel(view, { radius, color = COLORS.steel, spokeCount = 8 }) {
  const spokes = svg.mapRange(spokeCount, (index) => {
    const spoke = space.moveView(view, { pitch: (360 * index) / spokeCount + 10 });
    return space.drawBeam(spoke, `0,0,0 ${radius},0,0`, color, 0.04 + radius * 0.04);
  });
  return [
    spokes,
    space.drawBeam(view, space.createArc(0, 0, radius), color, 0.08 + radius * 0.09),
    space.drawPanel(view, space.createArc(0, 0, radius * 0.17), color),
  ];
}

/** Draws the 8 m water wheel, with its axle at the view's origin and along y. */
function drawWaterWheel(view) {
  const buckets = svg.mapRange(28, (index) => {
    const bucket = space.moveView(view, { pitch: (360 * index) / 28 });
    return space.drawPanel(
      bucket,
      '3.3,0,0 4.1,0,0.35 4.1,2,0.35 3.3,2,0',
      index % 2 ? '#55627a' : '#465268',
    );
  });
  return [
    drawWheel(space.moveView(view, { y: 2 }), { radius: 3.9, spokeCount: 12, color: '#1d2533' }),
    buckets,
    space.drawBeam(view, space.createArc(0, 0, 3.2), COLORS.steel, 0.2),
    drawWheel(view, { radius: 3.9, spokeCount: 12 }),
    space.drawPanel(view, space.createArc(0, 0, 0.4), COLORS.red),
  ];
}

export function drawMachineHouse(view, { hasWheel = true } = {}) {
  const windows = { shape: 'round', width: 1.3, spacing: 3.2, frame: COLORS.sand };
  const wheel = [
    drawWaterWheel(space.moveView(view, { x: 3, y: -2.4, z: 3.2 })),
    drawBlock(view, {
      x: -2,
      y: -3.2,
      z: -1,
      width: 10,
      depth: 0.6,
      height: 2,
      color: COLORS.stone,
    }),
  ];
  return [
    drawBlock(view, {
      z: -1,
      width: 13,
      depth: 8,
      height: 8,
      bands: [1.6, 7.2],
      windows: { ...windows, bottom: 1.5 },
      roof: { height: 3.4, color: COLORS.darkTile },
    }),
    drawBlock(view, { x: 9.5, y: 3, z: 9.4, width: 0.9, depth: 0.9, height: 2.4 }),
    hasWheel && wheel,
  ];
}

function drawTruss(view) {
  const diagonals = svg.mapRange(9, (index) => [index * 1.8 - 7.2, 0, index % 2 ? 2.3 : 0.9]);
  return [
    space.drawBeam(view, diagonals, COLORS.steel, 0.13),
    space.drawBeam(view, '-7.6,0,0.9 7.6,0,0.9', COLORS.steel, 0.3),
    space.drawBeam(view, '-7.2,0,0.9 -7.2,0,2.3 7.2,0,2.3 7.2,0,0.9', COLORS.steel, 0.15),
    space.drawBeam(view, '-7.4,0,2.45 7.4,0,2.45', COLORS.plank, 0.16),
    [-5.6, -4.2, 4.2, 5.6].map((x) => [
      drawWheel(space.moveView(view, { x, z: 0.55 }), { radius: 0.5, spokeCount: 6 }),
      space.drawPanel(view, space.createArc(x, 0.55, 0.14), COLORS.yellow),
    ]),
  ];
}

/** Draws a carriage on rails at z = 0. It carries a ship unless `isEmpty`. */
export function drawCarriage(view, { isEmpty = false, ...ship } = {}) {
  const farSide = space.isFrontVisible(view) ? 1 : -1;
  const shadow = space.createLevelRect({ x: -9.5, y: -2.8, width: 19, depth: 5 });
  return [
    !isEmpty && space.drawPanel(view, shadow, view.scene.palette.foliageShade, 0.35),
    drawTruss(space.moveView(view, { y: farSide * 1.8 })),
    [-7, -4.9, -2, 2, 4.9, 7].map((x) =>
      space.drawBeam(view, `${x},-1.8,0.9 ${x},1.8,0.9`, COLORS.steel, 0.26),
    ),
    !isEmpty && drawShip(space.moveView(view, { z: 1.1 }), ship),
    drawTruss(space.moveView(view, { y: -farSide * 1.8 })),
  ];
}

/** Draws one track of an inclined plane with its haulage rope, along x and centred on `y`. */
export function drawTrack(view, { start, end, y = 0 }) {
  const drawStrip = (center, depth, color, opacity) => {
    const strip = { x: start, y: y + center - depth / 2, width: end - start, depth };
    return space.drawPanel(view, space.createLevelRect(strip), color, opacity);
  };
  const drawRail = (center) => {
    const rail = space.moveView(view, { y: y + center });
    return [
      drawStrip(center, 0.9, COLORS.sand),
      drawStrip(center, 0.18, COLORS.steel),
      space.drawPanel(rail, space.createUprightRect(start, 0, end - start, 0.1), COLORS.steel),
    ];
  };
  const rollers = svg.mapRange(Math.floor((end - start) / 5), (index) => {
    const x = start + 2 + index * 5;
    return space.drawBeam(view, `${x},${y - 0.2},0.08 ${x},${y + 0.2},0.08`, COLORS.steel, 0.2);
  });
  return [
    drawStrip(0, 5, view.scene.palette.foliageLight, 0.2),
    [-1.8, 1.8].map(drawRail),
    rollers,
    drawStrip(0, 0.07, COLORS.steel),
  ];
}

/** Draws a rope sheave on a masonry pier that stands at the view's origin. */
export const drawSheave = (view) => [
  drawWheel(space.moveView(view, { y: 0.5, z: 3 }), { radius: 2, color: '#2d62a8' }),
  drawBlock(view, { x: -1.2, y: -0.6, width: 2.4, depth: 0.9, height: 1.7, color: COLORS.stone }),
  space.drawBeam(view, '-0.8,0,1.7 0,0,3 0.8,0,1.7', COLORS.steel, 0.2),
];
