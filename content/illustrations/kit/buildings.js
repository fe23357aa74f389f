import { COLORS } from './color.js';
import { drawRoof, drawSpire } from './roofs.js';
import { createRandom, pickRandom } from './scene.js';
import * as svg from './svg.js';
import * as space from './view.js';
import { drawWall } from './walls.js';

function drawBlockRoof(view, block) {
  const { width, depth, height, color } = block;
  const roof = { color: COLORS.tile, wallColor: color, ...block.roof };
  if (!roof.isGableInFront) return drawRoof(space.moveView(view, { z: height }), block, roof);
  const turned = space.moveView(view, { x: width, z: height, yaw: 90 });
  return drawRoof(turned, { width: depth, depth: width }, roof);
}

/** Draws a box from its front left corner (x, y, z). The README lists the options. */
export function drawBlock(view, options) {
  const block = { color: COLORS.brick, ...options };
  const { width, depth, height, color, roof } = block;
  const origin = space.moveView(view, block);
  const side = { ...block, openings: [], width: depth };
  return [
    drawWall(space.moveView(origin, { x: width, y: depth, yaw: 180 }), { ...side, width }),
    drawWall(space.moveView(origin, { y: depth, yaw: -90 }), side),
    drawWall(space.moveView(origin, { x: width, yaw: 90 }), side),
    drawWall(origin, block),
    roof
      ? drawBlockRoof(origin, block)
      : space.drawFace(origin, space.createLevelRect({ z: height, width, depth }), color),
  ];
}

/** Draws a regular prism centred on (x, y), with the wall options of drawBlock and a `spire`. */
export function drawTower(view, options) {
  const { radius, height, sides = 4, spire } = options;
  const center = space.moveView(view, options);
  const width = 2 * radius * Math.tan(Math.PI / sides);
  const walls = svg.mapRange(sides, (side) => {
    const facet = space.moveView(center, { yaw: (360 * side) / sides });
    const openings = side === 0 ? options.openings : [];
    const windows = sides > 8 && side % 2 ? [] : options.windows;
    const wall = { color: COLORS.brick, ...options, width, openings, windows };
    return drawWall(space.moveView(facet, { x: -width / 2, y: -radius }), wall);
  });
  return [walls, spire && drawSpire(center, { z: height, radius, sides, ...spire })];
}

/** Draws the shadow that a footprint of the given `height` casts on the ground. */
export function drawShadow(view, footprint) {
  const { scene } = view;
  const corners = space.createLevelRect(footprint);
  const length = footprint.height ?? 6;
  const cast = corners.map(([x, y, z]) => [x - scene.sunSide * length, y - length * 0.45, z]);
  return corners.map((corner, index) => {
    const next = (index + 1) % corners.length;
    return svg.drawPath(
      space.projectOutline(view, [corner, corners[next], cast[next], cast[index]]),
      scene.palette.foliageShade,
      0.13,
    );
  });
}

/** Draws `count` buttresses against a wall that faces the eye, the first at (x, y). */
export const drawButtresses = (view, { x = 0, y = 0, spacing, count, height }) =>
  svg.mapRange(count, (index) => {
    const buttress = { x: x + index * spacing - 0.45, y: y - 1.1, width: 0.9, depth: 1.1, height };
    return drawBlock(view, { ...buttress, roof: { height: 1, hip: 0.45 } });
  });

const FACADE_COLORS = ['#f2c46b', '#f7ecd6', COLORS.brick, '#8fb8b0', '#e8967a', '#b9c7dd'];

/** Draws `count` gabled town houses, each 7 m wide, from (x, y) to the right. */
export function drawTownHouses(view, { x = 0, y = 0, count, seed = 0 }) {
  const random = createRandom(seed + count);
  const houses = svg.mapRange(count, (index) => {
    const rows = pickRandom(random, [3, 3, 4]);
    const gable = pickRandom(random, ['plain', 'stepped', 'curved']);
    return {
      x: x + index * 7,
      y,
      width: 7,
      depth: 11,
      height: rows * 3 + random(0, 1),
      color: FACADE_COLORS[(index + seed) % FACADE_COLORS.length],
      windows: { rows, spacing: 2.2, width: 1.05 },
      openings: [{ width: 1.4, height: 2.6, shape: 'round', color: COLORS.timber }],
      roof: { height: 5.5, gable, isGableInFront: true },
    };
  });
  const getDistance = (house) => {
    const [houseX, houseY] = view.transform([house.x + house.width / 2, house.y, 0]);
    return Math.hypot(houseX - view.eye[0], houseY - view.eye[1]);
  };
  return houses
    .sort((a, b) => getDistance(b) - getDistance(a))
    .map((house) => drawBlock(view, house));
}

export function drawCottage(
  view,
  { color = COLORS.plaster, roofColor = COLORS.tile, ...position },
) {
  const origin = space.moveView(view, position);
  return [
    drawBlock(origin, {
      width: 11,
      depth: 7,
      height: 3.6,
      color,
      windows: { spacing: 3.2 },
      openings: [{ width: 1.3, height: 2.7, color: COLORS.timber }],
      roof: { height: 3.8, color: roofColor },
    }),
    drawBlock(origin, { x: 3, y: 2.6, z: 6.5, width: 0.9, depth: 0.8, height: 1.9 }),
  ];
}

/** Draws a railing along x, from the view's origin. */
export function drawRailing(
  view,
  { length, color = COLORS.steel, height = 1.05, spacing = 1.5, thickness = 0.07 },
) {
  const count = Math.round(length / spacing);
  return [
    svg.mapRange(count + 1, (index) => {
      const x = (index * length) / count;
      return space.drawBeam(view, `${x},0,0 ${x},0,${height}`, color, thickness);
    }),
    [0.5, 0.96].map((ratio) =>
      space.drawPanel(view, space.createUprightRect(0, height * ratio, length, thickness), color),
    ),
  ];
}

/** Draws a plank deck on piles; the water is at z = 0. */
export function drawJetty(view, { x = 0, y = 0, width, depth }) {
  const origin = space.moveView(view, { x, y });
  const isAlongX = width > depth;
  const plankCount = Math.floor(Math.max(width, depth) / 0.5);
  const getEnds = (index, z) => {
    const offset = (plankCount - index) * 0.5;
    return svg.parsePoints(
      isAlongX
        ? `${offset},0,${z} ${offset},${depth},${z}`
        : `0,${offset},${z} ${width},${offset},${z}`,
    );
  };
  const piles = svg
    .mapRange(Math.floor(plankCount / 5) + 1, (index) => getEnds(index * 5, 0))
    .flat();
  return [
    space.drawPanel(origin, space.createLevelRect({ width, depth }), '#0c2a44', 0.3),
    piles.map((pile) =>
      space.drawBeam(origin, [pile, [pile[0], pile[1], 0.6]], COLORS.timber, 0.24),
    ),
    drawBlock(origin, { z: 0.55, width, depth, height: 0.2, color: COLORS.plank }),
    svg.mapRange(plankCount, (index) =>
      space.drawBeam(origin, getEnds(index, 0.75), COLORS.timber, 0.025, 0.5),
    ),
  ];
}
