import * as kit from '../kit/index.js';

const { COLORS, drawCircle, drawPath, drawRing, drawStroke } = kit;

const GOLD = ['#ffe796', '#f7bd35', '#cf8414'];
const CREAM = '#fff6dc';
const FIELD_OUTLINE = 'M-172 0A172 172 0 1 1 172 0A172 172 0 1 1-172 0Z';

const drawRadially = (count, layers) =>
  kit.mapRange(count, (index) =>
    kit.drawSprite({ x: 0, y: 0, rotation: (360 * index) / count }, layers),
  );

const drawWaves = (y, color) =>
  drawPath(`M-180 ${y}q22-20 45 0${'t45 0'.repeat(7)}V180H-180Z`, color);

/** `drawEmblem` draws around the origin, within a radius of 172. */
const defineBadge = (colors, drawEmblem) =>
  kit.defineScene({ width: 600, height: 600 }, (scene) => {
    const ribbons = [false, true].map((isFlipped) =>
      kit.drawSprite({ x: 0, y: 0, isFlipped }, [
        drawPath('M-120 120L-186 286L-118 276L-76 328L-10 162Z', colors[1]),
        drawPath('M-76 137L-140 279L-118 276L-105 292L-54 145Z', CREAM),
      ]),
    );
    return kit.drawSprite({ x: 300, y: 256 }, [
      ribbons,
      drawRadially(24, drawCircle(0, -212, 30, '#e09c1e')),
      drawCircle(0, 0, 216, kit.createGradient(scene, GOLD)),
      drawRadially(36, drawCircle(0, -199, 3.6, '#b9741c')),
      drawCircle(0, 0, 183, kit.createGradient(scene, [...GOLD].reverse())),
      kit.drawClipped(scene, FIELD_OUTLINE, [
        drawCircle(0, 0, 172, kit.createGradient(scene, colors)),
        drawRadially(12, drawPath('M0 0L-24-180H24Z', COLORS.white, 0.09)),
        drawEmblem(),
      ]),
      drawPath(
        'M-150-196Q-146-160-112-156Q-146-152-150-116Q-154-152-188-156Q-154-160-150-196Z',
        COLORS.white,
      ),
    ]);
  });

const wheel = defineBadge(['#f5853c', '#c2410c'], () => [
  drawRadially(16, drawPath('M-7-112L-2-142H14L9-112Z', GOLD[0])),
  drawRadially(8, drawStroke('M0 0V-110', CREAM, 11)),
  drawRing(0, 0, 110, CREAM, 18),
  drawRing(0, 0, 68, CREAM, 7),
  drawCircle(0, 0, 28, CREAM),
  drawCircle(0, 0, 12, '#c2410c'),
  drawWaves(100, '#7cc8f0'),
  drawWaves(126, COLORS.blue),
]);

const shovel = defineBadge(['#a06ae8', '#5f2fb0'], () => [
  [-50, 50].map((rotation) =>
    kit.drawSprite({ x: 0, y: 110, rotation: rotation * 0.8 }, [
      drawStroke('M0 0V-170', GOLD[1], 5),
      kit.mapRange(4, (index) =>
        drawPath(`M0 ${-92 - index * 22}q-22-4-22-28q22 4 22 28q0-24 22-28q0 24-22 28Z`, GOLD[0]),
      ),
    ]),
  ),
  drawStroke('M0 146V0', CREAM, 18),
  drawPath('M-9 26L-54-18V-104Q0-176 54-104V-18L9 26Z', CREAM),
  kit.drawEllipse(0, -64, 35, 52, '#e0922c'),
  drawStroke('M-16-86L14-96M-19-60L19-72M-14-34L16-44', CREAM, 7),
]);

const castle = defineBadge(['#3fb8b0', '#0f6f78'], () => [
  drawPath('M-92-14L-66-62H66L92-14Z', '#f0703c'),
  drawPath('M-92-14H92V110H-92Z', '#f0dcb0'),
  [-100, 100].map((x) => [
    drawPath(`M${x - 30} 110V-56h14v14h9v-14h14v14h9v-14h14V110Z`, CREAM),
    drawStroke(`M${x}-6v22M${x} 46v14`, '#0f6f78', 12),
  ]),
  drawPath('M-28 110V56Q-26 28 0 16Q26 28 28 56V110Z', '#70482f'),
  drawStroke('M-50 16v14M50 16v14', '#0f6f78', 11),
  drawStroke('M0-62V-140', CREAM, 6),
  drawPath('M3-142L62-122L3-102Z', GOLD[1]),
  drawWaves(108, '#7cc8f0'),
  drawWaves(132, COLORS.blue),
]);

const boat = defineBadge(['#4aa0f5', '#1557c0'], () => [
  drawCircle(-76, -92, 28, GOLD[0]),
  kit.drawSprite({ x: 0, y: 10, size: 38 }, kit.drawMark(COLORS.white, '#4cc066')),
]);

export const BADGE_SCENES = {
  'badge-wheel': wheel,
  'badge-shovel': shovel,
  'badge-castle': castle,
  'badge-boat': boat,
};
