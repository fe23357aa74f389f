import { applyLight, COLORS } from './color.js';
import { createGradient, createRandom } from './scene.js';
import * as svg from './svg.js';
import * as space from './view.js';

const ARCH_PROFILES = {
  square: '1,0 -1,0',
  gothic: '1,-1.6 0.9,-1.05 0.58,-0.48 0,0 -0.58,-0.48 -0.9,-1.05 -1,-1.6',
  round: '1,-1 0.92,-0.62 0.71,-0.29 0.38,-0.08 0,0 -0.38,-0.08 -0.71,-0.29 -0.92,-0.62 -1,-1',
};

/** Returns the outline of an opening centred on `x`. `shape` is a key of ARCH_PROFILES. */
export function createOpening({ x, z = 0, width, height, shape = 'square' }) {
  const radius = width / 2;
  const arch = svg.parsePoints(ARCH_PROFILES[shape]);
  const top = arch.map(([across, up]) => [x + across * radius, 0, z + height + up * radius]);
  return [[x - radius, 0, z], [x + radius, 0, z], ...top];
}

/** Draws a glazed window or, with `color`, a door or a blind niche. */
export function drawOpening(view, opening, lightness = 0) {
  const { x, z = 0, width, height, color, frame = COLORS.plaster } = opening;
  const { scene } = view;
  const margin = Math.min(width * 0.16, 0.3);
  const surround = {
    ...opening,
    z: z - margin,
    width: width + margin * 2,
    height: height + margin * 2,
  };
  const frameColor = applyLight(scene, frame, lightness);
  const { glass } = scene.palette;
  const fill = color ? applyLight(scene, color, lightness) : createGradient(scene, glass);
  const bar = Math.min(width * 0.07, 0.12);
  const drawOutline = (points, paint) => svg.drawPath(space.projectOutline(view, points), paint);
  return [
    drawOutline(createOpening(surround), frameColor),
    drawOutline(createOpening(opening), fill),
    !color && [
      drawOutline(space.createUprightRect(x - bar / 2, z, bar, height), frameColor),
      drawOutline(space.createUprightRect(x - width / 2, z + height * 0.6, width, bar), frameColor),
    ],
  ];
}

function drawWindowRows(view, wall, windows, lightness) {
  const { rows = 1, spacing = 3, width = 1.1, bottom = 0, top = wall.height } = windows;
  const rowHeight = (top - bottom) / rows;
  const { height = rowHeight * 0.5 } = windows;
  const columnCount = Math.max(1, Math.floor(wall.width / spacing));
  return svg.mapRange(rows * columnCount, (index) => {
    const x = (((index % columnCount) + 0.5) * wall.width) / columnCount;
    const z = bottom + Math.floor(index / columnCount) * rowHeight + (rowHeight - height) / 2;
    return drawOpening(view, { ...windows, x, z, width, height }, lightness);
  });
}

const MASONRY = {
  [COLORS.brick]: { width: 0.8, height: 0.22, density: 0.9 },
  [COLORS.darkBrick]: { width: 0.8, height: 0.22, density: 0.9 },
  [COLORS.stone]: { width: 0.7, height: 0.42, density: 2 },
};

function drawMasonry(view, { width, height, color }) {
  const block = MASONRY[color];
  if (!block || width < block.width) return [];
  const random = createRandom(width * 31 + height);
  return svg.mapRange(Math.min(260, Math.floor(width * height * block.density)), (index) => {
    const z = Math.floor(random(0, height / block.height - 1)) * block.height;
    const x = random(0, width - block.width);
    const points = space.createUprightRect(x, z, block.width, block.height * 0.85);
    return space.drawPanel(view, points, index % 2 ? '#ffd9b0' : '#3a1c22', 0.16);
  });
}

function drawTimberFrame(view, { width, height }) {
  const bayCount = Math.max(1, Math.floor(width / 3)) * 3;
  const bay = width / bayCount;
  const drawTimber = (points) => space.drawBeam(view, points, COLORS.timber, 0.17);
  return [
    [0, height * 0.25, height].map((z) => drawTimber(`0,0,${z} ${width},0,${z}`)),
    svg.mapRange(bayCount + 1, (index) =>
      drawTimber(`${index * bay},0,0 ${index * bay},0,${height}`),
    ),
    svg.mapRange(bayCount / 3, (index) => {
      const x = index * 3 * bay;
      return [
        drawTimber(`${x},0,0 ${x + bay},0,${height}`),
        drawTimber(`${x + 3 * bay},0,0 ${x + 2 * bay},0,${height}`),
      ];
    }),
  ];
}

function drawBattlements(view, { width, height, color }) {
  const count = Math.max(1, Math.round(width / 1.6));
  const pitch = width / count;
  return svg.mapRange(count, (index) => {
    const merlon = space.createUprightRect((index + 0.2) * pitch, height, pitch * 0.6, 0.9);
    return space.drawFace(view, merlon, color);
  });
}

export function drawClock(view, { x, z, radius }) {
  const hands = `${x - radius * 0.4},0,${z + radius * 0.3} ${x},0,${z} ${x + radius * 0.4},0,${z + radius * 0.6}`;
  return [
    space.drawPanel(view, space.createArc(x, z, radius * 1.18), COLORS.yellow),
    space.drawPanel(view, space.createArc(x, z, radius), COLORS.steel),
    space.drawBeam(view, hands, COLORS.yellow, radius * 0.14),
  ];
}

/** Draws a wall in the plane y = 0, from x = 0 to `width`, if it faces the eye. */
export function drawWall(view, wall) {
  const { width, height, color, windows = [], bands = [], openings = [] } = wall;
  const face = space.createUprightRect(0, 0, width, height);
  if (!space.isFaceVisible(view, face)) return [];
  const lightness = space.getLightness(view, face);
  const shade = view.scene.palette.foliageShade;
  const shading = createGradient(view.scene, [shade, shade, shade], [0.08, 0, 0.2]);
  const bandColor = applyLight(view.scene, COLORS.plaster, lightness);
  return [
    space.drawFace(view, face, color),
    drawMasonry(view, wall),
    wall.hasTimberFrame && drawTimberFrame(view, wall),
    bands.map((z) => {
      const band = space.createUprightRect(0, z, width, 0.3);
      return svg.drawPath(space.projectOutline(view, band), bandColor, 0.8);
    }),
    svg.drawPath(space.projectOutline(view, face), shading),
    [windows].flat().map((rows) => drawWindowRows(view, wall, rows, lightness)),
    openings.map((opening) => drawOpening(view, { x: width / 2, ...opening }, lightness)),
    wall.hasBattlements && drawBattlements(view, wall),
  ];
}

export const LANCET_WINDOWS = { shape: 'gothic', frame: COLORS.sand };

export const GOTHIC_PORTAL = {
  width: 3,
  height: 5,
  shape: 'gothic',
  color: COLORS.timber,
  frame: COLORS.sand,
};

export const ROUND_PORTAL = { width: 2.2, height: 3.6, shape: 'round', color: COLORS.timber };

export const BLIND_NICHES = { shape: 'gothic', color: COLORS.plaster, frame: COLORS.darkTile };
