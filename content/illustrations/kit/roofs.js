import { interpolatePoint } from './clipping.js';
import { COLORS } from './color.js';
import * as svg from './svg.js';
import * as space from './view.js';
import { drawOpening } from './walls.js';

const EAVES = 0.4;

// The right half of each gable, as fractions of its half width and of the roof's height.
const GABLE_PROFILES = {
  plain: '1,0 0,1',
  stepped: '1,0 1,0.3 0.76,0.3 0.76,0.53 0.53,0.53 0.53,0.76 0.3,0.76 0.3,0.98 0.11,0.98 0.11,1.14',
  curved: '1,0 1,0.2 0.8,0.27 0.66,0.42 0.6,0.62 0.44,0.67 0.38,0.9 0.3,1.03 0.16,1.11 0,1.14',
};

/** `corners` are the left and right ends of the eaves, then the right and left ends of the ridge. */
function drawSlope(view, corners, color) {
  if (!space.isFaceVisible(view, corners)) return [];
  const [left, right, topRight, topLeft] = corners;
  const courses = svg.mapRange(9, (index) => {
    const ends = [
      interpolatePoint(left, topLeft, index / 9),
      interpolatePoint(right, topRight, index / 9),
    ];
    return space.drawBeam(view, ends, '#2a1620', index ? 0.07 : 0.22, index ? 0.17 : 0.55);
  });
  return [space.drawFace(view, corners, color), courses];
}

function drawGable(view, width, { height, gable = 'plain', wallColor }) {
  const half = svg.parsePoints(GABLE_PROFILES[gable]);
  const profile = [...half, ...half.map(([across, up]) => [-across, up]).reverse()];
  const points = profile.map(([across, up]) => [((1 + across) * width) / 2, 0, up * height]);
  if (!space.isFrontVisible(view)) return space.drawFace(view, points.reverse(), wallColor);
  const lightness = space.getLightness(view, points);
  const niches = [-2, -1, 0, 1, 2].map((index) => ({
    x: width * (0.5 + index * 0.135),
    z: height * 0.07,
    width: width * 0.06,
    height: height * (0.74 - Math.abs(index) * 0.22),
    shape: 'gothic',
    color: COLORS.plaster,
    frame: COLORS.darkTile,
  }));
  const attic = { x: width / 2, z: height * 0.2, width: 1, height: height * 0.3, shape: 'round' };
  const isBrickGothic = gable === 'stepped' && [COLORS.brick, COLORS.darkBrick].includes(wallColor);
  return [
    space.drawFace(view, points, wallColor),
    space.drawBeam(view, points, gable === 'curved' ? COLORS.plaster : COLORS.darkTile, 0.22),
    (isBrickGothic ? niches : [attic]).map((opening) => drawOpening(view, opening, lightness)),
  ];
}

function drawDormers(view, { width, depth }, { dormerCount = 0, height, hip = 0, color }) {
  return svg.mapRange(dormerCount, (index) => {
    const x = hip / 2 + ((index + 0.5) * (width - hip)) / dormerCount;
    const dormer = space.moveView(view, { x, y: depth * 0.1, z: height * 0.24 });
    return [
      drawOpening(dormer, { x: 0, width: 0.9, height: 1 }),
      space.drawFace(dormer, svg.parsePoints('-0.95,0,1.1 0.95,0,1.1 0,0,1.9'), color),
      space.drawBeam(dormer, '-0.95,0,1.1 0,0,1.9 0.95,0,1.1', COLORS.darkTile, 0.16),
    ];
  });
}

/** Draws a roof with its ridge along x. `hip` shortens each end of the ridge; 0 gives gables. */
export function drawRoof(view, { width, depth }, roof) {
  const { height, hip = 0, color } = roof;
  const overhang = hip ? EAVES : 0;
  const footprint = {
    x: -overhang,
    y: -EAVES,
    width: width + overhang * 2,
    depth: depth + EAVES * 2,
  };
  const [frontLeft, frontRight, backRight, backLeft] = space.createLevelRect(footprint);
  const ridgeLeft = [hip, depth / 2, height];
  const ridgeRight = [width - hip, depth / 2, height];
  const slopes = [
    drawSlope(view, [backRight, backLeft, ridgeLeft, ridgeRight], color),
    drawSlope(view, [frontLeft, frontRight, ridgeRight, ridgeLeft], color),
  ];
  const dormers = drawDormers(view, { width, depth }, roof);
  if (hip) {
    const leftHip = drawSlope(view, [backLeft, frontLeft, ridgeLeft, ridgeLeft], color);
    const rightHip = drawSlope(view, [frontRight, backRight, ridgeRight, ridgeRight], color);
    return [slopes, leftHip, rightHip, dormers];
  }
  const ends = [
    space.moveView(view, { y: depth, yaw: -90 }),
    space.moveView(view, { x: width, yaw: 90 }),
  ];
  const drawGables = (isVisible) =>
    ends
      .filter((end) => space.isFrontVisible(end) === isVisible)
      .map((end) => drawGable(end, depth, roof));
  return [drawGables(false), slopes, dormers, drawGables(true)];
}

// 'radius,height' pairs, as fractions of the spire's radius and height.
const SPIRE_PROFILES = {
  cone: '1.12,0 0.72,0.2 0,1',
  dome: '1.1,0 1,0.3 0.8,0.62 0.45,0.88 0,1',
  baroque:
    '1.15,0 0.95,0.06 0.92,0.15 0.7,0.25 0.42,0.31 0.42,0.5 0.6,0.51 0.52,0.6 0.2,0.7 0.07,0.8 0,1',
  tiered:
    '1.1,0 0.95,0.09 0.66,0.16 0.66,0.29 0.84,0.3 0.66,0.38 0.4,0.44 0.4,0.56 0.54,0.57 0.36,0.64 0.15,0.7 0,1',
};

/** Draws a roof of revolution centred on (x, y). `shape` is a key of SPIRE_PROFILES. */
export function drawSpire(view, spire) {
  const { radius, height, sides = 8, shape = 'cone', color = COLORS.tile } = spire;
  const center = space.moveView(view, spire);
  const rings = svg.parsePoints(SPIRE_PROFILES[shape]);
  const halfSide = Math.tan(Math.PI / sides);
  const tiers = rings.slice(1).map(([upperRatio, top], index) => {
    const [lowerRatio, bottom] = rings[index];
    const [lower, upper] = [lowerRatio * radius, upperRatio * radius];
    const face = [
      [-lower * halfSide, -lower, bottom * height],
      [lower * halfSide, -lower, bottom * height],
      [upper * halfSide, -upper, top * height],
      [-upper * halfSide, -upper, top * height],
    ];
    const lantern = {
      x: 0,
      z: bottom * height,
      width: lower * halfSide,
      height: (top - bottom) * height * 0.8,
    };
    return svg.mapRange(sides, (side) => {
      const facet = space.moveView(center, { yaw: (360 * side) / sides });
      const hasLantern = lower === upper && space.isFaceVisible(facet, face);
      return [
        space.drawFace(facet, face, color),
        hasLantern &&
          drawOpening(space.moveView(facet, { y: -lower }), {
            ...lantern,
            shape: 'round',
            color: COLORS.steel,
            frame: color,
          }),
      ];
    });
  });
  return [
    tiers,
    space.drawBeam(center, `0,0,${height - 0.2} 0,0,${height + 1.4}`, COLORS.steel, 0.12),
    space.drawPanel(center, space.createArc(0, height + 0.4, 0.26), COLORS.yellow),
  ];
}
