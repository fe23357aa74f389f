import { drawBlock, drawRailing } from './buildings.js';
import { COLORS } from './color.js';
import { drawPerson } from './people.js';
import { drawRoof } from './roofs.js';
import { drawClipped } from './scene.js';
import * as svg from './svg.js';
import * as space from './view.js';
import { createOpening, drawWall } from './walls.js';

/**
 * Draws a masonry wall, from the origin along x, with real openings that are `depth` metres deep.
 * Each of `arches` has the `x`, `width`, `height` and `shape` of createOpening.
 */
export function drawArcade(view, { arches, depth, ...wall }) {
  const { scene } = view;
  const outlines = arches.map((arch) => createOpening({ shape: 'round', ...arch }));
  const vaults = outlines.map((outline) => {
    const faces = outline.slice(1).map((start, index) => {
      const end = outline[(index + 2) % outline.length];
      const face = [start, end, [end[0], depth, end[2]], [start[0], depth, start[2]]];
      return space.isFaceVisible(view, face)
        ? [space.drawFace(view, face, wall.color), space.drawPanel(view, face, '#161a30', 0.45)]
        : [];
    });
    return drawClipped(scene, space.projectOutline(view, outline), faces);
  });
  // The openings wind against the surround, so the nonzero fill rule cuts them out.
  const surround = space.createUprightRect(-2, -0.01, wall.width + 4, wall.height + 3);
  const mask = [surround.reverse(), ...outlines].map((points) =>
    space.projectOutline(view, points),
  );
  const rims = outlines.map((outline) =>
    space.drawBeam(view, [...outline.slice(1), outline[0]], COLORS.sand, 0.8),
  );
  return [vaults, drawClipped(scene, mask.join(''), [drawWall(view, wall), rims])];
}

/** Draws a timber observation tower, 4 m square, with its deck at `height`. */
export function drawLookout(view, { height }) {
  const levelCount = Math.round(height / 3.2);
  const levelHeight = height / levelCount;
  const sides = [180, 90, 270, 0].map((yaw) =>
    space.moveView(space.moveView(view, { yaw }), { y: -2 }),
  );
  const drawFrame = (side) => {
    const color = space.isFrontVisible(side) ? COLORS.plank : COLORS.timber;
    return [
      svg.mapRange(levelCount, (level) => {
        const [bottom, top] = [level * levelHeight, (level + 1) * levelHeight];
        return space.drawBeam(
          side,
          `-2,0,${bottom} 2,0,${top} -2,0,${top} 2,0,${bottom}`,
          color,
          0.16,
        );
      }),
      [-2, 2].map((x) => space.drawBeam(side, `${x},0,0 ${x},0,${height + 2.7}`, color, 0.3)),
    ];
  };
  const stairs = svg.mapRange(levelCount + 1, (level) => [
    level % 2 ? 1.5 : -1.5,
    0,
    level * levelHeight,
  ]);
  const drawFrames = (isNear) =>
    sides.filter((side) => space.isFrontVisible(side) === isNear).map(drawFrame);
  return [
    drawFrames(false),
    space.drawBeam(view, stairs, '#4d382f', 0.36),
    [-0.9, 0.7].map((x) =>
      drawPerson(view.scene, {
        ...space.projectSprite(view, [x, -1, height], 1.8),
        pose: x > 0 ? 'point' : 'stand',
      }),
    ),
    drawFrames(true),
    drawBlock(view, {
      x: -2.5,
      y: -2.5,
      z: height - 0.2,
      width: 5,
      depth: 5,
      height: 1.1,
      color: COLORS.plank,
    }),
    drawRoof(
      space.moveView(view, { x: -2.5, y: -2.5, z: height + 2.7 }),
      { width: 5, depth: 5 },
      { height: 2, hip: 2.5, color: COLORS.darkTile },
    ),
  ];
}

/** Draws a half-timbered house whose front gable rests on posts, as in the Vistula delta. */
export function drawArcadedHouse(view) {
  const body = { color: COLORS.plaster, hasTimberFrame: true };
  const windows = { spacing: 3, width: 0.9, frame: COLORS.timber };
  return [
    drawBlock(view, { ...body, width: 19, depth: 9, height: 4, windows, roof: { height: 5.5 } }),
    space.drawPanel(view, space.createUprightRect(6, 0, 7, 3.6), '#161a30', 0.4),
    [6.2, 8.4, 10.6, 12.8].map((x) => [
      space.drawBeam(view, `${x},-3.4,0 ${x},-3.4,3.4`, COLORS.timber, 0.3),
      space.drawBeam(
        view,
        `${Math.max(6, x - 0.8)},-3.4,3.4 ${x},-3.4,2.5 ${Math.min(13, x + 0.8)},-3.4,3.4`,
        COLORS.timber,
        0.18,
      ),
    ]),
    drawBlock(view, {
      ...body,
      x: 6,
      y: -3.5,
      z: 3.4,
      width: 7,
      depth: 5,
      height: 2.8,
      windows,
      roof: { height: 3.8, isGableInFront: true },
    }),
  ];
}

/** Draws a stone quay along x, with its face in the plane y = 0 and a railing on top. */
export const drawQuay = (view, { x, width, height = 1.5 }) => [
  drawBlock(view, { x, width, depth: 12, height, color: COLORS.concrete }),
  space.drawPanel(view, space.createUprightRect(x, 0, width, height * 0.3), '#1c3a30', 0.5),
  drawRailing(space.moveView(view, { x, y: 0.3, z: height }), { length: width, spacing: 2 }),
];
