import { drawBlock } from './buildings.js';
import { COLORS } from './color.js';
import { drawWheel } from './machinery.js';
import * as space from './view.js';

/** Draws a 26 m railcar from the origin along x. */
export function drawRailcar(view) {
  const body = { y: -1.4, width: 26, depth: 2.8 };
  return [
    [2, 4, 21, 23].map((x) =>
      drawWheel(space.moveView(view, { x, y: -1, z: 0.5 }), { radius: 0.45 }),
    ),
    drawBlock(view, { ...body, z: 0.6, height: 1.2, color: COLORS.red, bands: [0.8] }),
    drawBlock(view, {
      ...body,
      z: 1.8,
      height: 1.7,
      color: COLORS.white,
      windows: { spacing: 2.4, width: 1.6, height: 0.9, frame: COLORS.white },
      roof: { height: 0.5, hip: 0.8, color: COLORS.concrete },
    }),
    [-0.9, 0.9].map((y) =>
      space.drawPanel(
        space.moveView(view, { y, yaw: 90 }),
        space.createArc(0, 1.05, 0.18),
        COLORS.yellow,
      ),
    ),
  ];
}
