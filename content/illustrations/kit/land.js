import { applyLight, COLORS, mixColors } from './color.js';
import { createGradient, drawClipped, pickRandom } from './scene.js';
import * as svg from './svg.js';

/** Draws two hazy ridges that rise `height` pixels above `y`. */
export function drawHills(scene, { y = scene.horizon, height = 90 } = {}) {
  const { palette, random } = scene;
  return [0.86, 0.68].map((haze, layer) => {
    const phase = random(0, 6);
    const ridge = svg.mapRange(121, (index) => {
      const wave = Math.sin(index / (15 - layer * 4) + phase) * 0.3 + Math.sin(index / 6) * 0.05;
      return [index * 10, y - height * (0.7 - layer * 0.3 + wave * 0.55)];
    });
    const color = mixColors(palette.conifer, palette.haze, haze);
    return [
      layer === 1 && ridge.map(([x, top]) => svg.drawCircle(x, top + 3, random(4, 10), color)),
      svg.drawPolygon([...ridge, [1200, y + 200], [0, y + 200]], color),
    ];
  });
}

function drawTuft(scene, x, y, size) {
  const blades = 'M-30 0L-52-64L-14-10L-4-100L8-10L44-76L26 0Z';
  const { foliageLight, foliageShade } = scene.palette;
  const color = pickRandom(scene.random, [foliageLight, foliageShade]);
  return svg.drawSprite({ x, y, size }, svg.drawPath(blades, color, 0.24));
}

/** Fills the path `outline` with grass. Without it, the grass runs from `y` to the bottom edge. */
export function drawMeadow(
  scene,
  { y = scene.horizon, outline = `M0 ${y}H1200V900H0Z`, shade = 0 },
) {
  const { palette, random, horizon } = scene;
  const colors = palette.grass.map((color) => mixColors(color, palette.foliageShade, shade));
  const getSize = (top) => 3 + Math.max(0, (top - horizon) / (900 - horizon)) * 15;
  return [
    svg.drawPath(outline, createGradient(scene, colors)),
    drawClipped(scene, outline, [
      svg.mapRange(16, (index) => {
        const top = random(horizon, 900);
        const color = index % 2 ? palette.foliageLight : palette.foliageShade;
        return svg.drawEllipse(random(0, 1200), top, random(120, 320), getSize(top), color, 0.1);
      }),
      svg.mapRange(190, () => {
        const top = random(horizon, 900);
        return drawTuft(scene, random(0, 1200), top, getSize(top));
      }),
    ]),
  ];
}

/** Fills the path `outline` with gravel, or with the ground of another `color`. */
export function drawGround(scene, outline, color = COLORS.sand) {
  const { random, horizon } = scene;
  const colors = [applyLight(scene, color, 0.7), applyLight(scene, color, -0.3)];
  const pebbleColor = applyLight(scene, color, -0.7);
  const pebbles = svg.mapRange(220, () => {
    const y = random(horizon, 900);
    const radius = 1 + ((y - horizon) / 80) * random(0.4, 1);
    return svg.drawEllipse(random(0, 1200), y, radius, radius * 0.35, pebbleColor, 0.3);
  });
  return [
    svg.drawPath(outline, createGradient(scene, colors)),
    drawClipped(scene, outline, pebbles),
  ];
}

/** Draws cobbles in perspective from `y` to the bottom edge. */
export function drawPaving(scene, y) {
  const { random, horizon } = scene;
  const colors = [applyLight(scene, '#dcc9b0', 0.6), applyLight(scene, '#b39f94', -0.45)];
  const rows = [];
  for (let top = y; top < 900; top += 2 + (top - horizon) * 0.05) rows.push(top);
  return [
    svg.drawRect(0, y, 1200, 900 - y, createGradient(scene, colors)),
    rows.map((top) => {
      const width = 10 + (top - horizon) * 0.17;
      const offset = random(0, width);
      return svg.mapRange(Math.ceil(1200 / width) + 1, (index) => {
        const color = pickRandom(random, [scene.palette.sunlight, scene.palette.shade]);
        const d = `M${(index * width - offset).toFixed(0)} ${top + 4}h${width * 0.66}`;
        return svg.drawStroke(d, color, width * 0.2, random(0, 0.26));
      });
    }),
  ];
}

/** Draws strips of crops that converge on the horizon, from the horizon down to `bottom`. */
export function drawFields(scene, bottom) {
  const { horizon, palette } = scene;
  const colors = [palette.grass[0], applyLight(scene, '#f2d54a'), palette.grass[1], COLORS.thatch];
  return svg.mapRange(14, (index) => {
    const strip = `M${index * 100 - 100} ${horizon}h101L${index * 330 - 1300} ${bottom}h-331Z`;
    return svg.drawPath(strip, mixColors(colors[index % colors.length], palette.grass[0], 0.3));
  });
}

export function drawFlowers(scene, { left = 0, right = 1200, y = 890, count = 50, colors }) {
  const { random, palette } = scene;
  const petalColors = colors ?? [COLORS.white, COLORS.yellow, COLORS.white, COLORS.red];
  const stemColor = mixColors(palette.grass[1], palette.foliageShade, 0.45);
  return svg.mapRange(count, () => {
    const color = applyLight(scene, pickRandom(random, petalColors));
    const position = { x: random(left, right), y: y + random(-36, 20) };
    return svg.drawSprite({ ...position, size: random(24, 58), rotation: random(-14, 14) }, [
      svg.drawPath('M-2 0Q4-50-2-90H2Q6-60 4-30Q14-52 30-56Q14-34 3 0Z', stemColor),
      svg.mapRange(5, (petal) =>
        svg.drawCircle(Math.sin(petal * 1.26) * 8, Math.cos(petal * 1.26) * 7 - 92, 6, color),
      ),
      svg.drawCircle(0, -92, 4, applyLight(scene, '#d9901f')),
    ]);
  });
}

export function drawReeds(scene, { left, right, y = 910, size = 190 }) {
  const { random, palette } = scene;
  const count = Math.ceil(((right - left) / size) * 26);
  return svg.mapRange(count, (index) => {
    const base = mixColors(palette.grass[0], palette.grass[1], random(0.2, 1));
    const color = mixColors(base, palette.foliageShade, (index / count) * 0.7);
    const position = { x: random(left, right), y: y + random(0, size * 0.06) };
    const sprite = { ...position, size: size * random(0.5, 1), rotation: random(-9, 9) };
    const cattail = [
      svg.drawStroke('M0 0V-112', color, 1),
      svg.drawStroke('M0-88V-102', applyLight(scene, COLORS.timber), 4),
    ];
    return svg.drawSprite({ ...sprite, isFlipped: random() < 0.5 }, [
      svg.drawPath('M-2 0Q-3-60 16-98Q2-56 2 0ZM-3 0Q-6-40-22-62Q-2-44 1 0Z', color),
      index % 5 === 0 && cattail,
    ]);
  });
}

/** Draws boulders at `positions`: 'x,y,size' triples, separated by spaces. */
export const drawRocks = (scene, positions) =>
  svg
    .parsePoints(positions)
    .map(([x, y, size]) =>
      svg.drawSprite({ x, y, size, isFlipped: scene.sunSide > 0 }, [
        svg.drawPath('M-90 0L-70-66L-14-100L56-80L96 0Z', applyLight(scene, COLORS.stone, -0.7)),
        svg.drawPath('M-90 0L-70-66L-14-100L24-62L8 0Z', applyLight(scene, COLORS.stone, 0.3)),
      ]),
    );
