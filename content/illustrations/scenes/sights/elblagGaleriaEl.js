import * as kit from '../../kit/index.js';

const { COLORS, LANCET_WINDOWS } = kit;

export const elblagGaleriaEl = kit.defineScene(
  { palette: 'dusk', horizon: 610, sun: [1060, 520] },
  (scene) => {
    const view = kit.createView(scene, { x: 470, y: 690, scale: 16, yaw: 40 });
    const lancets = { ...LANCET_WINDOWS, spacing: 5.4, width: 2, height: 9 };
    return [
      kit.drawSky(scene, '180,280,90 960,220,110'),
      kit.drawForest(scene, { y: 645, size: 100 }),
      kit.drawMeadow(scene, { y: 640 }),
      kit.drawBlock(view, {
        x: 27,
        y: 3,
        width: 14,
        depth: 11,
        height: 13,
        windows: lancets,
        roof: { height: 8, hip: 3 },
      }),
      kit.drawBlock(view, {
        width: 27,
        depth: 17,
        height: 15,
        windows: lancets,
        roof: { height: 13, gable: 'stepped' },
      }),
      kit.drawButtresses(view, { x: 27, spacing: -5.4, count: 6, height: 11 }),
      kit.drawGround(scene, 'M0 740Q500 690 1200 720V770Q600 750 0 830Z', COLORS.concrete),
      kit.drawRing(870, 700, 76, '#f2622e', 16),
      kit.drawPath('M830 790L900 570L916 790Z', '#dfe3f0'),
      kit.drawPath('M900 570L940 784L916 790Z', '#7f86b0'),
      kit.drawBlock(kit.createView(scene, { x: 240, y: 830, scale: 60, yaw: 40 }), {
        width: 1,
        depth: 1,
        height: 1,
        color: COLORS.concrete,
      }),
      kit.drawBlock(
        kit.moveView(kit.createView(scene, { x: 244, y: 764, scale: 60, yaw: 40 }), { pitch: 40 }),
        { width: 1.3, depth: 1, height: 1.3, color: COLORS.yellow },
      ),
      kit.drawPeople(scene, '520,756,86 556,758,80 720,750,78', 'stand'),
      kit.drawLamp(scene, { x: 390, y: 790, size: 170 }),
      kit.drawTrees(scene, 'lime', '50,720,380'),
      kit.drawTrees(scene, 'bush', '1130,900,120'),
    ];
  },
);
