import { createGlow, createGradient, drawClipped, pickRandom } from './scene.js';
import * as svg from './svg.js';

const CLOUD_OUTLINES = [
  'M-150 0C-146-14-122-20-106-15C-106-42-72-54-52-40C-50-92 24-104 40-54C62-68 94-54 94-28C116-34 134-22 136-11C152-12 168-8 174 0Z',
  'M-190 0C-176-12-150-14-134-11C-128-34-98-40-82-28C-74-64-22-70-6-40C14-54 46-46 52-24C74-32 100-26 108-12C140-16 176-10 196 0Z',
  'M-170 0C-168-18-146-28-126-22C-132-56-96-74-72-58C-76-104-14-128 8-86C34-104 72-86 66-54C96-66 124-46 118-22C144-28 168-16 172 0Z',
];

function drawCloud(scene, [x, y, size]) {
  const { cloud } = scene.palette;
  const outline = pickRandom(scene.random, CLOUD_OUTLINES);
  const underside = 'M-200 0C-120-26-70-4-40-20C-10-36 20-10 50-18C90-26 130-6 200-8V0Z';
  return svg.drawSprite({ x, y, size, isFlipped: x > 600 }, [
    svg.drawPath(outline, createGradient(scene, [cloud[0], ...cloud]), 0.95),
    drawClipped(scene, outline, svg.drawPath(underside, cloud[1], 0.6)),
    svg.drawEllipse(70, 13, 130, 3.5, cloud[0], 0.45),
  ]);
}

function drawStars({ random, horizon }) {
  return svg.mapRange(60, () =>
    svg.drawCircle(random(0, 1200), random(0, horizon * 0.42), random(0.8, 2), '#fff', random()),
  );
}

/** Draws the sky with its sun. `clouds` lists 'x,y,size' triples, separated by spaces. */
export function drawSky(scene, clouds = '170,300,80 960,230,115 620,120,55') {
  const { palette, horizon, sun, random } = scene;
  return [
    svg.drawRect(0, 0, svg.SCENE_WIDTH, svg.SCENE_HEIGHT, palette.sky.at(-1)),
    svg.drawRect(0, 0, svg.SCENE_WIDTH, horizon, createGradient(scene, palette.sky)),
    palette.isNight && drawStars(scene),
    svg.drawCircle(...sun, 400, createGlow(scene, palette.sun), 0.7),
    sun[1] > 0 && [
      svg.drawCircle(...sun, 74, palette.sun, 0.28),
      svg.drawCircle(...sun, 48, palette.sun),
    ],
    svg.mapRange(7, () => {
      const y = horizon * random(0.45, 0.88);
      return svg.drawEllipse(random(0, 1200), y, random(110, 260), 5, palette.cloud[0], 0.3);
    }),
    svg.parsePoints(clouds).map((cloud) => drawCloud(scene, cloud)),
  ];
}

export function drawMist(scene, { y, height = 120, opacity = 0.6 }) {
  const color = scene.palette.sky.at(-1);
  const fill = createGradient(scene, [color, color, color], [0, opacity, 0]);
  return svg.drawRect(0, y - height / 2, svg.SCENE_WIDTH, height, fill);
}

export function drawSunbeams(scene) {
  const [x, y] = scene.sun;
  const { sun } = scene.palette;
  const fill = createGradient(scene, [sun, sun], [0.38, 0]);
  return svg.mapRange(5, (index) => {
    const endX = x - scene.sunSide * (60 + index * 210);
    return svg.drawPath(`M${x} ${y}L${endX} 900h${scene.random(60, 130)}Z`, fill);
  });
}

export function drawFlock(scene, { x, y, count = 5, color = scene.palette.foliageShade }) {
  const { random } = scene;
  return svg.mapRange(count, (index) => {
    const position = { x: x + index * 30 + random(-12, 12), y: y + random(-34, 34) };
    const wings = 'M-100-26Q-44-62 0-6Q44-70 104-44Q48-42 2 18Q-44-36-100-26Z';
    const sprite = { ...position, size: random(10, 18), rotation: random(-18, 18) };
    return svg.drawSprite(sprite, svg.drawPath(wings, color, 0.85));
  });
}
