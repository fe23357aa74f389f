import { drawShip } from './boats.js';
import { drawRailing } from './buildings.js';
import { applyLight, COLORS } from './color.js';
import { drawClipped } from './scene.js';
import * as svg from './svg.js';
import * as space from './view.js';
import { drawWall } from './walls.js';
import { drawWater } from './water.js';

const CHAMBER_HALF_WIDTH = 2.4;
const LEAF_LENGTH = 2.5;
const FREEBOARD = 0.6;
const LOWER_BANKS = `-34,6.5 -18,6.5 -14.5,${CHAMBER_HALF_WIDTH}`;
const UPPER_BANKS = `13,${CHAMBER_HALF_WIDTH} 16,${CHAMBER_HALF_WIDTH} 24,6 900,6`;
// Skips the pale end of the water's gradient, in which a narrow channel looks like a road.
const WATER_GRADIENT_OFFSET = 320;

const getBankEdge = (banks, side, z) => banks.map(([x, halfWidth]) => [x, side * halfWidth, z]);

function drawWeathering(view, width, height) {
  const jointCount = Math.min(Math.floor(width / 1.5), 20);
  const drawStain = (...rect) =>
    space.drawPanel(view, space.createUprightRect(...rect), '#1c3a30', 0.22);
  return [
    [0.14, 0.26].map((ratio) => drawStain(0, 0, width, height * ratio)),
    [0.5, 0.75].map((ratio) => drawStain(0, height * ratio, width, 0.04)),
    svg.mapRange(jointCount, (index) => drawStain((index + 0.5) * 1.5, 0, 0.05, height)),
  ];
}

function drawBankWalls(view, { banks, height, color }) {
  const segments = banks.slice(1).map((end, index) => [banks[index], end]);
  return segments.reverse().map(([start, end]) =>
    [1, -1].map((side) => {
      const [from, to] = getBankEdge(side > 0 ? [start, end] : [end, start], side, 0);
      const [lengthX, lengthY] = [to[0] - from[0], to[1] - from[1]];
      const yaw = (Math.atan2(lengthY, lengthX) * 180) / Math.PI;
      const wall = space.moveView(view, { x: from[0], y: from[1], yaw });
      const width = Math.hypot(lengthX, lengthY);

      return [
        drawWall(wall, { width, height, color }),
        space.isFrontVisible(wall) && drawWeathering(wall, width, height),
      ];
    }),
  );
}

/**
 * Draws a walled channel along x, with its water at z = 0 and the ground at `height`.
 * `banks` lists 'x,halfWidth' stations. The near bank hides the lower part of `contents`.
 */
function drawChannel(view, { height, color = COLORS.concrete, reflection, contents, ...channel }) {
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
      drawWater(scene, {
        y: scene.horizon - WATER_GRADIENT_OFFSET,
        reflection: [wallReflection, reflection],
      }),
      drawBankWalls(view, { banks, height, color }),
    ]),
    copings,
    drawClipped(scene, space.projectOutline(view, aboveNearBank), contents),
  ];
}

/** Returns a view along each leaf of the mitre gates at `x`, the far leaf first. */
function createLeafViews(view, { x, isOpen = false }) {
  const angle = isOpen ? 62 : 16;
  const nearSide = space.isFrontVisible(view) ? -1 : 1;
  return [-nearSide, nearSide].map((side) =>
    space.moveView(view, { x, y: side * CHAMBER_HALF_WIDTH, yaw: side * (angle - 90) }),
  );
}

function drawGates(view, gates) {
  const { height, color } = gates;
  const panel = space.createUprightRect(0, 0, LEAF_LENGTH, height);
  const brace = `0,0,0.3 ${LEAF_LENGTH},0,0.3 0,0,${height - 0.2} ${LEAF_LENGTH},0,${height - 0.2}`;
  return createLeafViews(view, gates).map((leaf) => [
    [panel, [...panel].reverse()].map((face) => space.drawFace(leaf, face, color)),
    svg.mapRange(8, (index) => {
      const plankX = (index * LEAF_LENGTH) / 7;
      return space.drawBeam(leaf, `${plankX},0,0 ${plankX},0,${height}`, '#1c1418', 0.04, 0.5);
    }),
    space.drawBeam(leaf, brace, COLORS.steel, 0.13),
    space.drawBeam(leaf, `0,0,${height} ${LEAF_LENGTH},0,${height}`, color, 0.26),
    drawRailing(space.moveView(leaf, { z: height }), {
      length: LEAF_LENGTH,
      color: COLORS.white,
      spacing: 1.2,
    }),
  ]);
}

/** The beams reach over the banks, so they are drawn outside the channel's clip path. */
function drawBalanceBeams(view, gates) {
  const { height, color } = gates;
  return createLeafViews(view, gates).map((leaf) => [
    space.drawBeam(leaf, `0,0,${height} -2.6,0,${height + 0.6}`, color, 0.26),
    space.drawBeam(leaf, `-1.95,0,${height + 0.45} -2.6,0,${height + 0.6}`, COLORS.white, 0.27),
  ]);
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
 * `isFull` raises the chamber to the upper level and closes the lower gates. `shipX` adds a ship.
 */
export function drawLock(
  view,
  { height, wallColor, gateColor = COLORS.timber, shipX, isFull = false },
) {
  const upperView = space.moveView(view, { z: height - FREEBOARD });
  const upper = { height: FREEBOARD, color: wallColor };
  const lower = { height, color: wallColor };
  const lowerGates = { x: -13, height: height + 0.1, color: gateColor, isOpen: !isFull };
  const closedGates = { ...lowerGates, x: isFull ? -13 : 13, isOpen: false };
  const closedGateLayers = [
    drawGates(view, closedGates),
    drawLeak(view, closedGates.x, (height - FREEBOARD) * 0.7),
  ];
  const shipView = space.moveView(isFull ? upperView : view, { x: shipX, yaw: 180 });
  const ship = shipX !== undefined && drawShip(shipView);
  const upperGates = drawGates(upperView, {
    ...lowerGates,
    x: 13,
    height: FREEBOARD + 0.1,
    isOpen: true,
  });
  const channels = isFull
    ? [
        drawChannel(upperView, {
          ...upper,
          banks: `-13,${CHAMBER_HALF_WIDTH} ${UPPER_BANKS}`,
          contents: [upperGates, ship],
        }),
        drawChannel(view, {
          ...lower,
          banks: `${LOWER_BANKS} -12,${CHAMBER_HALF_WIDTH}`,
          contents: closedGateLayers,
        }),
      ]
    : [
        drawChannel(upperView, { ...upper, banks: UPPER_BANKS }),
        drawChannel(view, {
          ...lower,
          banks: `${LOWER_BANKS} 14,${CHAMBER_HALF_WIDTH}`,
          contents: [closedGateLayers, drawGates(view, lowerGates), ship],
        }),
      ];
  return [channels, drawBalanceBeams(view, lowerGates)];
}

/** Draws an open guard gate, centred on the origin. `contents` float beyond the gate. */
export function drawGuardGate(view, { contents, reflection } = {}) {
  const banks = `-30,6.5 -10,6.5 -6,${CHAMBER_HALF_WIDTH} 8,${CHAMBER_HALF_WIDTH} 14,6.5 300,6.5`;
  const gates = { x: -4, height: 1.7, color: COLORS.plank, isOpen: true };
  return [
    drawChannel(view, {
      banks,
      height: 1.3,
      reflection,
      contents: [contents, drawGates(view, gates)],
    }),
    drawBalanceBeams(view, gates),
  ];
}
