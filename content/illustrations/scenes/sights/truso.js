import * as kit from '../../kit/index.js';

const { COLORS } = kit;

const SAIL_OUTLINE = 'M-34-88H36Q48-58 38-28Q0-36-32-28Q-22-58-34-88Z';

function drawLongship(scene, sprite) {
  const timber = kit.applyLight(scene, COLORS.timber);
  const stripes = kit.mapRange(4, (index) =>
    kit.drawStroke(`M${index * 20 - 29}-90q12 30 2 64`, '#c4372f', 10),
  );
  return kit.drawSprite(sprite, [
    kit.drawStroke('M-62-22L1-98L64-22', timber, 0.4),
    kit.drawStroke('M1-6V-100', timber, 1.8),
    kit.drawClipped(scene, SAIL_OUTLINE, [kit.drawPath(SAIL_OUTLINE, COLORS.plaster), stripes]),
    kit.drawStroke('M-38-88H40', timber, 1.8),
    kit.drawPath(
      'M-72-42Q-66-14-40-14H40Q66-14 70-44Q72-52 82-47L84-43L75-42Q78 0 44 0H-44Q-78 0-76-42Q-74-52-67-47Z',
      timber,
    ),
    kit.drawStroke(
      'M-70-20Q-60-7-40-7H40Q60-7 70-20M-60-7Q-54-3-40-3H40Q54-3 60-7',
      COLORS.plank,
      0.5,
    ),
    kit.mapRange(9, (index) => [
      kit.drawCircle(index * 10 - 40, -14, 4.5, index % 2 ? COLORS.yellow : '#2f6f8f'),
      kit.drawCircle(index * 10 - 40, -14, 1.2, COLORS.steel),
    ]),
  ]);
}

export const truso = kit.defineScene(
  { palette: 'morning', horizon: 470, sun: [210, 300] },
  (scene) => {
    const settlement = kit.createView(scene, { x: 720, y: 520, scale: 15, yaw: -26 });
    const longhouse = {
      width: 13,
      depth: 6,
      height: 2.4,
      color: COLORS.timber,
      openings: [{ width: 1.2, height: 1.9, color: COLORS.steel, frame: COLORS.plank }],
      roof: { height: 4.4, hip: 2, color: COLORS.thatch },
    };
    const shore = [
      kit.drawForest(scene, { y: 510, size: 90, haze: 0.5 }),
      kit.drawMeadow(scene, { outline: 'M0 506H1200V536H700Q400 520 0 514Z' }),
      kit
        .parsePoints('-44,-2 6,14 0,0 16,6')
        .map(([x, y]) => kit.drawBlock(settlement, { ...longhouse, x, y })),
    ];
    const longship = drawLongship(scene, { x: 540, y: 690, size: 420 });
    return [
      kit.drawSky(scene, '900,230,120 420,140,60'),
      kit.drawWater(scene, {
        y: 510,
        reflection: [kit.mirrorLayers(530, shore), kit.mirrorLayers(690, longship)],
      }),
      shore,
      kit.drawJetty(kit.createView(scene, { x: 930, y: 570, scale: 24 }), { width: 2, depth: 34 }),
      longship,
      kit.drawFlock(scene, { x: 780, y: 320 }),
      kit.drawReeds(scene, { left: -10, right: 150, size: 240 }),
    ];
  },
);
