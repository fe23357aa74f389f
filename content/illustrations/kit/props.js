import { applyLight, COLORS } from './color.js';
import { createGlow } from './scene.js';
import * as svg from './svg.js';

const LAMP_LIGHT = '#ffd47a';

const drawGroundShadow = (scene, radius) =>
  svg.drawEllipse(0, 0, radius, radius * 0.08, scene.palette.foliageShade, 0.25);

export function drawLamp(scene, sprite) {
  const steel = applyLight(scene, COLORS.steel);
  const { isNight } = scene.palette;
  return svg.drawSprite(sprite, [
    isNight && svg.drawCircle(0, -88, 36, createGlow(scene, LAMP_LIGHT)),
    isNight && svg.drawEllipse(0, 0, 50, 9, createGlow(scene, LAMP_LIGHT), 0.6),
    svg.drawPath('M-3 0L-2-14L-1-16V-82H1V-16L2-14L3 0Z', steel),
    svg.drawPath('M-3-82L-5.5-93H5.5L3-82Z', isNight ? '#fff1c4' : COLORS.plaster),
    svg.drawStroke('M-3-82L-5.5-93H5.5L3-82ZM0-82V-101', steel, 0.8),
    svg.drawPath('M-7-93L0-99L7-93Z', steel),
  ]);
}

export const drawBench = (scene, sprite) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 120),
    svg.drawStroke('M-76 0V-96M76 0V-96', applyLight(scene, COLORS.steel), 8),
    svg.drawStroke('M-92-92H92M-92-70H92M-98-42H98', applyLight(scene, COLORS.plank), 14),
  ]);

export const drawSignpost = (scene, sprite) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 18),
    svg.drawRect(-2.2, -100, 4.4, 100, applyLight(scene, COLORS.timber)),
    svg.drawPath('M-8-96H26L33-90L26-84H-8Z', applyLight(scene, COLORS.yellow)),
    svg.drawPath('M8-81H-26L-33-75L-26-69H8Z', applyLight(scene, COLORS.blue)),
    svg.drawPath('M-8-66H22L29-60L22-54H-8Z', applyLight(scene, COLORS.red)),
    svg.drawStroke('M-2-90H20M2-75H-20M-2-60H16', applyLight(scene, COLORS.white), 1.8),
  ]);

/** Draws a map board on two posts. */
export const drawBoard = (scene, sprite) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 60),
    svg.drawStroke('M-44-1V-88M44-1V-88', applyLight(scene, COLORS.timber), 5),
    svg.drawRect(-44, -86, 88, 56, applyLight(scene, COLORS.timber)),
    svg.drawRect(-40, -82, 80, 48, applyLight(scene, '#eef0d8')),
    svg.drawPath(
      'M-40-82H-22Q-14-66-40-58ZM40-34H14Q16-52 40-60ZM6-82H30Q22-66 6-82Z',
      applyLight(scene, '#b3d69a'),
    ),
    svg.drawStroke('M-14-80Q-16-64-2-60T8-36', applyLight(scene, '#4a9ae0'), 2.4),
    svg.drawEllipse(-15, -73, 7, 4, applyLight(scene, '#4a9ae0')),
    svg
      .parsePoints('-8,-63 1,-58 8,-51 9,-42')
      .map(([x, y]) => svg.drawCircle(x, y, 2.2, COLORS.red)),
    svg.drawPath('M-56-86L-46-100H46L56-86Z', applyLight(scene, COLORS.darkTile)),
  ]);

export const drawTent = (scene, { color, ...sprite }) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 150),
    svg.drawPath('M-40-100L70-92Q96-40 126-8L28 2Z', applyLight(scene, color, -0.5)),
    svg.drawPath('M-40-100Q-16-44 28 2L-108-2Q-66-44-40-100Z', applyLight(scene, color, 0.5)),
    svg.drawPath('M-40-82Q-32-34-10 1L-70-1Q-48-34-40-82Z', scene.palette.glass[0]),
    svg.drawStroke('M-138 4L-40-100V-108M70-99V-92L156-4', applyLight(scene, COLORS.plaster), 1.2),
  ]);

export const drawCampfire = (scene, sprite) =>
  svg.drawSprite(sprite, [
    svg.drawEllipse(0, 0, 300, 70, createGlow(scene, '#ffab4a'), 0.8),
    svg.drawCircle(0, -40, 170, createGlow(scene, '#ffab4a'), 0.7),
    svg.drawStroke('M-42 0L38-14M42 0L-38-14', '#4d2c22', 12),
    svg.drawPath(
      'M0-8Q-44-14-26-60Q-20-48-14-46Q-18-80 6-104Q4-74 22-62Q26-68 26-76Q48-14 0-8Z',
      '#ff7a2e',
    ),
    svg.drawPath('M0-8Q-24-14-10-40Q0-50 2-66Q30-18 0-8Z', '#ffdf70'),
    svg.mapRange(7, () =>
      svg.drawCircle(scene.random(-30, 30), scene.random(-190, -100), 2, LAMP_LIGHT),
    ),
  ]);

/** Draws a laid table with two chairs under a parasol. */
export const drawCafeTable = (scene, { color = COLORS.red, ...sprite }) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 56),
    svg.drawStroke('M0 0V-100M-8 0H8', applyLight(scene, COLORS.steel), 1.6),
    svg.drawStroke(
      'M-42-40L-39-19H-25V0M-39-19L-41 0M42-40L39-19H25V0M39-19L41 0',
      applyLight(scene, COLORS.timber),
      2.4,
    ),
    svg.drawPath('M-20-32H20L22-20H-22Z', applyLight(scene, COLORS.white)),
    svg.drawStroke('M-15-33h8M7-33h8M-4-33v-4M4-33v-7', applyLight(scene, '#2a6f62'), 1.8),
    svg.drawPath('M0-98L54-76V-71H-54V-76Z', applyLight(scene, color)),
    svg.drawPath(
      'M0-98L-33-76V-71H-11V-76ZM0-98L33-76V-71H11V-76Z',
      applyLight(scene, COLORS.plaster),
    ),
    svg.drawRect(-54, -76, 108, 5, scene.palette.foliageShade, 0.18),
  ]);

/** Draws a string of bulbs that sags between two pixels. */
export function drawGarland(scene, [startX, startY], [endX, endY]) {
  const points = svg.mapRange(15, (index) => {
    const ratio = index / 14;
    const sag = Math.sin(ratio * Math.PI) * 46;
    return [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio + sag];
  });
  const glow = createGlow(scene, LAMP_LIGHT);
  return [
    svg.drawPolyline(points, COLORS.steel, 1.6),
    points.map(([x, y]) => [
      svg.drawCircle(x, y + 6, 22, glow),
      svg.drawCircle(x, y + 6, 4.5, '#fff1c4'),
    ]),
  ];
}

export function drawFountain(scene, sprite) {
  const jets = [-1, 1].map(
    (side) => `M0-66Q${side * 20}-130 ${side * 52}-18M0-66Q${side * 12}-110 ${side * 30}-18`,
  );
  return svg.drawSprite(sprite, [
    drawGroundShadow(scene, 110),
    svg.drawPath('M-88-16V-4Q0 14 88-4V-16Z', applyLight(scene, COLORS.concrete, -0.4)),
    svg.drawEllipse(0, -16, 88, 10, applyLight(scene, COLORS.concrete, 0.8)),
    svg.drawEllipse(0, -16, 78, 7, scene.palette.water[1]),
    svg.drawPath(
      'M-8-15L-4-42Q-22-44-26-54H-3V-66H3V-54H26Q22-44 4-42L8-15Z',
      applyLight(scene, COLORS.concrete),
    ),
    svg.drawStroke(`${jets.join('')}M0-66V-104`, COLORS.white, 2, 0.75),
  ]);
}

/** Draws a field cannon that points right. */
export const drawCannon = (scene, sprite) =>
  svg.drawSprite(sprite, [
    drawGroundShadow(scene, 110),
    svg.drawRing(16, -42, 36, applyLight(scene, COLORS.timber, -0.8), 6),
    svg.drawPath('M10-66L-116-10L-112 0L10-40Z', applyLight(scene, COLORS.timber)),
    svg.drawPath('M-42-76L104-101L107-85L-36-50Q-56-60-42-76Z', applyLight(scene, '#34484a')),
    svg.drawStroke('M-36-72L100-96', applyLight(scene, COLORS.copper), 3),
    svg.drawStroke(
      'M-38-40H38M0-78V-2M-27-67L27-13M27-67L-27-13',
      applyLight(scene, COLORS.plank),
      4.5,
    ),
    svg.drawRing(0, -40, 37, applyLight(scene, COLORS.plank), 7),
    svg.drawRing(0, -40, 40, applyLight(scene, COLORS.steel), 2.5),
    svg.drawCircle(0, -40, 8, applyLight(scene, COLORS.steel)),
  ]);
