import * as kit from '../../kit/index.js';

const { BLIND_NICHES, COLORS } = kit;

function drawStatue(scene, sprite) {
  const [dark, bronze, polished] = ['#3b3128', '#6f5a3a', '#c9a45c'];
  return kit.drawSprite(sprite, [
    kit.drawEllipse(8, 0, 36, 3.5, scene.palette.foliageShade, 0.3),
    kit.drawPath('M-22 0V-3Q0-6 26-3V0Q0 3-22 0Z', dark),
    kit.drawStroke('M-5-34L-7-6H-12M5-34L7-6H12', dark, 6.4),
    kit.drawStroke('M22-4V-88', dark, 2),
    kit.drawPath('M20-84L15-90V-104Q22-111 29-104V-90L24-84Z', bronze),
    kit.drawStroke('M17-91V-103', polished, 0.9),
    kit.drawStroke('M-9-66L-20-55L-11-46M9-66L15-57L22-63', bronze, 5.4),
    kit.drawPath('M-11-66Q0-74 11-66L9-48L13-28Q0-24-13-28L-9-48Z', bronze),
    kit.drawPath('M-5-64H5L6-48L10-29Q0-26-10-29L-6-48Z', '#8c7247'),
    kit.drawStroke('M-9-48H9M-3-44L-5-31M4-44L5-31', dark, 0.9),
    kit.drawStroke('M-10-67L-21-56M-10-44L-12-30M-8-24L-9-9', polished, 0.9),
    kit.drawCircle(22, -63, 3, polished),
    kit.drawEllipse(0, -78, 7.4, 8.2, '#8c7247'),
    kit.drawPath('M-8-81Q-15-90-6-93Q0-98 6-93Q15-90 8-81Q0-85-8-81Z', bronze),
    kit.drawStroke('M-3-79v0.6M3-79v0.6M-2.6-74Q0-72 2.6-74', dark, 0.9),
    kit.drawCircle(0, -76.5, 1.2, '#f0d28a'),
  ]);
}

export const elblagBakerStatue = kit.defineScene(
  { palette: 'morning', horizon: 560, sun: [170, 200] },
  (scene) => {
    const gate = kit.createView(scene, { x: 760, y: 650, scale: 36, yaw: -10 });
    return [
      kit.drawSky(scene, '420,170,80'),
      kit.drawPaving(scene, 590),
      kit.drawTownHouses(kit.createView(scene, { x: -20, y: 598, scale: 13 }), { count: 14 }),
      kit.drawMist(scene, { y: 490, height: 400, opacity: 0.62 }),
      kit.drawArcade(gate, {
        width: 13,
        height: 19,
        depth: 5,
        color: COLORS.brick,
        bands: [10],
        windows: { ...BLIND_NICHES, bottom: 10, height: 5.6, width: 1.3 },
        arches: [{ x: 6.5, width: 5, height: 7.6, shape: 'gothic' }],
      }),
      kit.drawTrees(scene, 'lime', '110,680,340'),
      drawStatue(scene, { x: 560, y: 740, size: 500 }),
      kit.drawPeople(scene, '300,690,130 350,696,90', 'point'),
      kit.drawFlock(scene, { x: 280, y: 280, count: 4 }),
    ];
  },
);
