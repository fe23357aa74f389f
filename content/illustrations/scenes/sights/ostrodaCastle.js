import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL } = kit;

export const ostrodaCastle = kit.defineScene(
  { palette: 'golden', horizon: 560, sun: [960, 250] },
  (scene) => {
    const view = kit.createView(scene, { x: 420, y: 672, scale: 21, yaw: 34 });
    const wing = {
      height: 10,
      windows: { rows: 2, bottom: 3, spacing: 4, shape: 'round', height: 1.8, frame: COLORS.sand },
    };
    return [
      kit.drawSky(scene, '220,220,120 680,200,80'),
      kit.drawForest(scene, { y: 606, size: 130 }),
      kit.drawMeadow(scene, { y: 600 }),
      kit.drawShadow(view, { width: 34, depth: 26, height: 4 }),
      kit.drawBlock(view, {
        ...wing,
        width: 10,
        depth: 28,
        roof: { height: 6.5, hip: 5, isGableInFront: true },
      }),
      kit.drawBlock(view, {
        ...wing,
        width: 34,
        depth: 10,
        roof: { height: 6.5, hip: 5, dormerCount: 5 },
      }),
      kit.drawBlock(view, { y: -0.2, width: 34, depth: 0.2, height: 2.2, color: COLORS.stone }),
      kit.drawBlock(view, {
        x: 12,
        y: -0.6,
        width: 6,
        depth: 0.6,
        height: 6.6,
        color: COLORS.stone,
        openings: [{ ...GOTHIC_PORTAL, width: 3.6, height: 5.2 }],
      }),
      kit.drawGround(scene, 'M630 656L720 650Q900 720 1000 900H560Q700 760 630 654Z'),
      kit.drawTrees(scene, 'lime', '1090,690,340 90,700,380'),
      kit.drawBench(scene, { x: 950, y: 730, size: 40 }),
      kit.drawPeople(scene, '740,740,-76 776,746,-54'),
      kit.drawFlowers(scene, { right: 520, count: 70 }),
    ];
  },
);
