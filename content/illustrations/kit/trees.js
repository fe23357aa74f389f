import { applyLight, COLORS, mixColors } from './color.js';
import { pickRandom } from './scene.js';
import * as svg from './svg.js';
import { projectSprite } from './view.js';

function getFoliageTones({ palette }, color, haze) {
  const tones = [
    mixColors(color, palette.foliageShade, 0.55),
    mixColors(color, palette.foliageShade, 0.12),
    mixColors(color, palette.foliageLight, 0.3),
    mixColors(color, palette.foliageLight, 0.6),
  ];
  return tones.map((tone) => mixColors(tone, palette.haze, haze));
}

/** Draws an ellipse with a scalloped edge. */
function drawLeafMass(random, [x, y, radiusX, radiusY], color) {
  const count = 13;
  const points = svg.mapRange(count, (index) => {
    const angle = ((index + random(-0.25, 0.25)) / count) * 2 * Math.PI;
    const extent = random(0.84, 1.04);
    return [
      Math.round(x + Math.cos(angle) * radiusX * extent),
      Math.round(y + Math.sin(angle) * radiusY * extent),
    ];
  });
  const arcs = points.map((start, index) => {
    const end = points[(index + 1) % count];
    const radius = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) * 0.58);
    return `A${radius} ${radius} 0 0 1 ${end[0]} ${end[1]}`;
  });
  return svg.drawPath(`M${points[0].join(' ')}${arcs.join('')}Z`, color);
}

/** Scatters single leaves over a mass; those nearer to the sun take the lighter tones. */
function drawLeaves({ random, sunSide }, [x, y, radiusX, radiusY], tones) {
  return svg.mapRange(64, () => {
    const [angle, distance] = [random(0, 2 * Math.PI), Math.sqrt(random()) * 1.08];
    const [across, down] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    const exposure = Math.round(1.5 + (across * sunSide - down) * 1.1);
    const tone = tones[Math.max(0, Math.min(3, exposure))];
    const leaf = { x: x + across * radiusX, y: y + down * radiusY, rotation: random(-60, 60) };
    return svg.drawSprite(
      { ...leaf, size: 50 + radiusX * 1.6 },
      svg.drawPath('M-2.4 0Q0-2.2 2.4 0Q0 2.2-2.4 0Z', tone),
    );
  });
}

/** `masses` lists 'x,y,radiusX,radiusY'. Each is lit from the scene's sun side. */
function drawCrown(scene, masses, tones, isDetailed) {
  const { random, sunSide } = scene;
  const ellipses = svg.parsePoints(masses);
  const drawTone = ([x, y, radiusX, radiusY], tone, offset, ratio) => {
    const center = [x + sunSide * radiusX * offset, y - radiusY * offset];
    return drawLeafMass(random, [...center, radiusX * ratio, radiusY * ratio], tone);
  };
  return [
    ellipses.map((ellipse) => drawTone(ellipse, tones[0], 0, 1)),
    ellipses.map((ellipse) => [
      drawTone(ellipse, tones[1], 0.16, 0.84),
      ellipse[0] * sunSide > -12 && drawTone(ellipse, tones[2], 0.36, 0.52),
      isDetailed && drawLeaves(scene, ellipse, tones),
    ]),
  ];
}

const SPECIES_DEFAULTS = { bark: '#4d382f', shadowRadius: 30, minDetailSize: 230 };

const SPECIES = {
  oak: {
    trunk: 'M-5 0Q-2-14-3-26L-17-44L-14-45L-1-33L2-52H5L3-32L17-44L19-42L3-24Q2-10 6 0Z',
    masses: '0,-80,22,19 -21,-66,19,16 21,-64,20,17 0,-57,21,16 -28,-46,17,13 27,-44,17,13',
  },
  lime: {
    trunk: 'M-3.5 0L-2-40H2L3.5 0Z',
    masses: '0,-82,15,17 -11,-62,16,17 12,-60,16,18 -15,-38,16,15 14,-36,17,15 0,-44,14,14',
  },
  poplar: {
    trunk: 'M-1.6 0L-1-30H1L1.6 0Z',
    masses: '0,-82,6,17 -1,-62,10,19 1,-44,12,19 0,-26,11,15',
  },
  birch: {
    trunk: 'M-2 0Q0-30-1-70H1Q3-30 2 0Z',
    bark: COLORS.plaster,
    barkMarks: 'M-1.4-4h1.6M0.6-10h1.2M-0.9-16h1.4M0.8-23h1M-0.6-29h1.3M0.4-37h1M-0.6-46h1',
    masses: '1,-86,10,13 -10,-70,10,13 11,-66,10,14 -13,-49,9,12 13,-44,8,11',
  },
  pine: {
    trunk: 'M-1.8 0L-1-68L-10-77L-9-78L-1-72L0-92H1L1.2-66L10-72V-70L1.3-62L2 0Z',
    bark: '#b9683c',
    masses: '0,-93,11,6 -10,-82,11,5 9,-84,10,5 12,-72,9,4 -8,-66,6,3',
    isEvergreen: true,
  },
  spruce: { trunk: 'M-2 0V-12H2V0Z', isEvergreen: true },
  bush: {
    shadowRadius: 100,
    minDetailSize: 85,
    trunk: '',
    masses: '0,-56,50,42 -52,-30,42,29 52,-28,44,27 4,-24,46,24',
  },
};

function drawSpruce(scene, tones) {
  return svg.mapRange(6, (tier) => {
    const [bottom, width] = [-6 - tier * 14, 24 - tier * 3.6];
    const top = bottom - 27 + tier * 0.6;
    const drawHalf = (side, tone) => {
      const edge = side * width;
      const hem = `l${-edge * 0.3}-1l${-edge * 0.1} 3l${-edge * 0.3}-2L0 ${bottom + 3}`;
      return svg.drawPath(`M0 ${top}Q${edge * 0.4} ${bottom - 9} ${edge} ${bottom}${hem}Z`, tone);
    };
    return [drawHalf(-scene.sunSide, tones[0]), drawHalf(scene.sunSide, tones[1])];
  });
}

/** `kind` is a key of SPECIES. `haze` (0 to 1) fades a distant tree. */
function drawTree(scene, { kind = 'oak', haze = 0, hasShadow = true, ...sprite }) {
  const { palette, random, sunSide } = scene;
  const species = { ...SPECIES_DEFAULTS, ...SPECIES[kind] };
  const color = species.isEvergreen ? palette.conifer : pickRandom(random, palette.foliage);
  const tones = getFoliageTones(scene, color, haze);
  const bark = mixColors(applyLight(scene, species.bark), palette.haze, haze);
  const isDetailed = sprite.size >= species.minDetailSize;
  return svg.drawSprite(sprite, [
    hasShadow &&
      svg.drawEllipse(-sunSide * 14, 0, species.shadowRadius, 4, palette.foliageShade, 0.22),
    svg.drawPath(species.trunk, bark),
    species.barkMarks && svg.drawStroke(species.barkMarks, tones[0], 0.6),
    species.masses ? drawCrown(scene, species.masses, tones, isDetailed) : drawSpruce(scene, tones),
  ]);
}

/** Draws trees of one `kind` at `positions`: 'x,y,size' triples, separated by spaces. */
export const drawTrees = (scene, kind, positions, haze = 0) =>
  svg.parsePoints(positions).map(([x, y, size]) => drawTree(scene, { kind, x, y, size, haze }));

const MIXED_FOREST = ['oak', 'lime', 'oak', 'spruce', 'lime'];

/** Draws a dense row of trees whose base runs from (left, y) to (right, endY). */
export function drawForest(scene, options) {
  const { y, endY = y, left = -20, right = 1220, size = 90, haze = 0.3 } = options;
  const { kinds = MIXED_FOREST } = options;
  const { random } = scene;
  const count = Math.ceil((right - left) / (size * 0.3));
  const drawRow = (drawAt) =>
    svg.mapRange(count + 1, (index) => {
      const x = left + ((right - left) * index) / count + random(-0.1, 0.1) * size;
      return drawAt({ x, y: y + ((endY - y) * index) / count, haze, hasShadow: false });
    });
  return [
    drawRow((tree) =>
      drawTree(scene, { ...tree, kind: pickRandom(random, kinds), size: size * random(0.6, 1.15) }),
    ),
    drawRow((tree) => drawTree(scene, { ...tree, kind: 'bush', size: size * random(0.22, 0.38) })),
  ];
}

/** Draws trees along x in perspective, from the far `end` back to the near `start`. */
export function drawAvenue(view, options) {
  const { start, end, y, z = 0, spacing = 9, height = 13, kinds = MIXED_FOREST } = options;
  const { random } = view.scene;
  const count = Math.floor((end - start) / spacing) + 1;
  return svg.mapRange(count, (index) => {
    const point = [end - index * spacing, y + random(-1, 1), z];
    const sprite = projectSprite(view, point, height * random(0.85, 1.15));
    const haze = 0.5 * (1 - (index + 1) / count);
    return drawTree(view.scene, { ...sprite, kind: pickRandom(random, kinds), haze });
  });
}
