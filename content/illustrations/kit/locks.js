import { drawShip } from './boats.js';
import { drawRailing } from './buildings.js';
import { applyLight, COLORS } from './color.js';
import { drawClipped } from './scene.js';
import * as svg from './svg.js';
import * as space from './view.js';
import { drawWall } from './walls.js';
import { drawWater } from './water.js';

const CHAMBER_HALF_WIDTH = 2.4;

const getBankEdge = (banks, side, z) => banks.map(([x, halfWidth]) => [x, side * halfWidth, z]);

function drawBankWalls(view, { banks, height, color }) {
  const segments = banks.slice(1).map((end, index) => [banks[index], end]);
  return segments.reverse().map(([start, end]) =>
    [1, -1].map((side) => {
      const [from, to] = getBankEdge(side > 0 ? [start, end] : [end, start], side, 0);
      const [lengthX, lengthY] = [to[0] - from[0], to[1] - from[1]];
      const yaw = (Math.atan2(lengthY, lengthX) * 180) / Math.PI;
      const wall = space.moveView(view, { x: from[0], y: from[1], yaw });
      const width = Math.hypot(lengthX, lengthY);
      const waterline = space.createUprightRect(0, 0, width, height * 0.22);
      return [
        drawWall(wall, { width, height, color }),
        space.isFrontVisible(wall) && space.drawPanel(wall, waterline, '#1c3a30', 0.45),
      ];
    }),
  );
}

/**
 * Draws a walled channel along x, with its water at z = 0 and the ground at `height`.
 * `banks` lists 'x,halfWidth' stations. The near bank hides the lower part of `contents`.
 */
export function drawChannel(
  view,
  { height, color = COLORS.concrete, reflection, contents, ...channel },
) {
  const { scene } = view;
  const banks = svg.parsePoints(channel.banks);
  const opening = [...getBankEdge(banks, 1, height), ...getBankEdge(banks, -1, height).reverse()];
  const copings = [1, -1].map((side) => {
    const edge = getBankEdge(banks, side, height);
    const outer = edge.map(([x, y, z]) => [x, y + side * 0.9, z]).reverse();
    const fill = applyLight(scene, COLORS.concrete, 1);
    return svg.drawPath(space.projectOutline(view, [...edge, ...outer]), fill);
  });
  const nearSide = space.isFrontVisible(view) ? -1 : 1;
  const aboveNearBank = [
    ...getBankEdge(banks, nearSide, height),
    ...getBankEdge(banks, -nearSide * 3, height + 30).reverse(),
    ...getBankEdge(banks.slice(0, 1), -nearSide * 3, height),
  ];
  const wallReflection = drawBankWalls(space.mirrorView(view, view.transform([0, 0, 0])[2]), {
    banks,
    height,
    color,
  });
  return [
    drawClipped(scene, space.projectOutline(view, opening), [
      drawWater(scene, { reflection: [wallReflection, reflection] }),
      drawBankWalls(view, { banks, height, color }),
    ]),
    copings,
    drawClipped(scene, space.projectOutline(view, aboveNearBank), contents),
  ];
}

/** Draws a pair of mitre gates across the chamber at `x`, seen from -x. */
export function drawGates(view, { x, height, color = COLORS.timber, isOpen = false }) {
  const length = CHAMBER_HALF_WIDTH + 0.1;
  const angle = isOpen ? 68 : 16;
  const nearSide = space.isFrontVisible(view) ? -1 : 1;
  return [-nearSide, nearSide].map((side) => {
    const leaf = space.moveView(view, {
      x,
      y: side * CHAMBER_HALF_WIDTH,
      yaw: side * (angle - 90),
    });
    const panel = space.createUprightRect(0, 0, length, height);
    return [
      [panel, [...panel].reverse()].map((face) => space.drawFace(leaf, face, color)),
      svg.mapRange(8, (index) => {
        const plankX = (index * length) / 7;
        return space.drawBeam(leaf, `${plankX},0,0 ${plankX},0,${height}`, '#1c1418', 0.04, 0.5);
      }),
      space.drawBeam(
        leaf,
        `0,0,0.3 ${length},0,0.3 0,0,${height - 0.2} ${length},0,${height - 0.2}`,
        COLORS.steel,
        0.13,
      ),
      drawRailing(space.moveView(leaf, { z: height }), {
        length,
        color: COLORS.white,
        spacing: 1.2,
      }),
      space.drawBeam(leaf, `${length},0,${height} -3,0,${height + 0.7}`, color, 0.3),
      space.drawBeam(leaf, `-2.2,0,${height + 0.6} -3,0,${height + 0.7}`, COLORS.white, 0.32),
    ];
  });
}

function drawLeak(view, x, height) {
  return svg.mapRange(9, (index) => {
    const y = (index - 4) * 0.09;
    const jet = `${x + 0.6},${y},${height} ${x},${y * 2},${height * 0.7} ${x - 0.5},${y * 4},0 ${x - 1.6},${y * 6},0`;
    return space.drawBeam(view, jet, COLORS.white, 0.09, 0.6);
  });
}

/**
 * Draws a lock seen from downstream, centred on the origin, with the lower water at z = 0.
 * A ship at `shipX` lies in the chamber (0) or below it; a full chamber has closed lower gates.
 */
export function drawLock(view, { height, wallColor, gateColor, shipX, isFull = false }) {
  const upperLevel = height - 0.6;
  const upperView = space.moveView(view, { z: upperLevel });
  const gateX = isFull ? -13 : 13;
  const chamber = `-13,${CHAMBER_HALF_WIDTH} 13,${CHAMBER_HALF_WIDTH}`;
  const upperReach = `13,${CHAMBER_HALF_WIDTH} 16,${CHAMBER_HALF_WIDTH} 24,6 900,6`;
  const lowerReach = `-40,7 -21,7 -16,${CHAMBER_HALF_WIDTH} ${isFull ? `-12,${CHAMBER_HALF_WIDTH}` : `${chamber} 14,${CHAMBER_HALF_WIDTH}`}`;
  const gates = { height: height + 0.1, color: gateColor };
  const shipView = space.moveView(isFull ? upperView : view, { x: shipX, yaw: 180 });
  const ship = shipX !== undefined && drawShip(shipView);
  const closedGates = [
    drawGates(view, { ...gates, x: gateX }),
    drawLeak(view, gateX, upperLevel * 0.7),
  ];
  const upper = { height: 0.6, color: wallColor };
  const lower = { banks: lowerReach, height, color: wallColor };
  if (isFull) {
    const contents = [
      drawGates(upperView, { x: 13, height: 0.7, color: gateColor, isOpen: true }),
      ship,
    ];
    return [
      drawChannel(upperView, { ...upper, banks: `${chamber} ${upperReach}`, contents }),
      drawChannel(view, { ...lower, contents: closedGates }),
    ];
  }
  const openGates = drawGates(view, { ...gates, x: -13, isOpen: true });
  return [
    drawChannel(upperView, { ...upper, banks: upperReach }),
    drawChannel(view, { ...lower, contents: [closedGates, ship, openGates] }),
  ];
}
