import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL, LANCET_WINDOWS } = kit;

export const church = kit.defineScene(
  { palette: 'day', horizon: 600, sun: [1000, -60] },
  (scene) => {
    const view = kit.createView(scene, { x: 480, y: 668, scale: 15, yaw: 36 });
    const belfry = { ...LANCET_WINDOWS, rows: 2, bottom: 10, spacing: 3, height: 3.6 };
    return [
      kit.drawSky(scene, '190,330,100 900,260,140 640,110,50'),
      kit.drawHills(scene, { y: 630 }),
      kit.drawForest(scene, { y: 642, size: 110, haze: 0.35 }),
      kit.drawMeadow(scene, { y: 638 }),
      kit.drawGround(scene, 'M440 664H480Q420 740 700 900H380Q300 740 440 664Z'),
      kit.drawTrees(scene, 'lime', '950,664,260'),
      kit.drawShadow(view, { width: 28, depth: 12 }),
      kit.drawBlock(view, {
        x: 4,
        width: 28,
        depth: 12,
        height: 10,
        windows: { ...LANCET_WINDOWS, spacing: 5.5, width: 1.9, height: 6 },
        roof: { height: 8, gable: 'stepped' },
      }),
      kit.drawButtresses(view, { x: 32, spacing: -5.6, count: 6, height: 7 }),
      kit.drawTower(view, {
        y: 6,
        yaw: -90,
        radius: 4,
        height: 22,
        bands: [9.5, 21],
        windows: belfry,
        openings: [GOTHIC_PORTAL],
        spire: { height: 11, color: COLORS.slate },
      }),
      kit.drawTrees(scene, 'oak', '150,720,330'),
      kit.drawPeople(scene, '440,740,-70 472,746,-62'),
      kit.drawFlock(scene, { x: 560, y: 250 }),
      kit.drawTrees(scene, 'bush', '1100,800,90 1190,830,120'),
      kit.drawFlowers(scene, { left: 720, count: 70 }),
      kit.drawFlowers(scene, { right: 330, count: 30 }),
    ];
  },
);
