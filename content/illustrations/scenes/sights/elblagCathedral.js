import * as kit from '../../kit/index.js';

const { BLIND_NICHES, COLORS, LANCET_WINDOWS } = kit;

export const elblagCathedral = kit.defineScene(
  { palette: 'golden', horizon: 650, sun: [220, 400] },
  (scene) => {
    const view = kit.createView(scene, { x: 570, y: 690, scale: 6.9, yaw: -30 });
    const lancets = { ...LANCET_WINDOWS, spacing: 6, width: 2.4 };
    const skyline = [
      kit.drawBlock(view, {
        x: -14,
        y: 6,
        width: 28,
        depth: 52,
        height: 24,
        windows: { ...lancets, spacing: 8, height: 13 },
        roof: { height: 13, isGableInFront: true },
      }),
      kit.drawBlock(view, {
        x: -14,
        width: 28,
        depth: 10,
        height: 33,
        windows: { ...BLIND_NICHES, rows: 2, bottom: 12, spacing: 3.4, width: 1.6, height: 7.5 },
        roof: { height: 7 },
      }),
      kit.drawTower(view, {
        y: 3,
        radius: 6.4,
        height: 54,
        bands: [22, 33, 43, 53],
        windows: { ...lancets, rows: 4, bottom: 12, spacing: 4, width: 1.9, height: 7 },
        spire: { height: 34, sides: 8, shape: 'tiered', color: COLORS.copper },
      }),
      kit.drawTownHouses(kit.createView(scene, { x: -20, y: 706, scale: 8.6 }), { count: 8 }),
      kit.drawTownHouses(kit.createView(scene, { x: 700, y: 706, scale: 8.6 }), {
        count: 9,
        seed: 3,
      }),
      kit.drawTrees(scene, 'lime', '480,712,100 670,712,90'),
      kit.drawQuay(kit.createView(scene, { x: 0, y: 722, scale: 9 }), { x: 0, width: 134 }),
    ];
    const shipView = kit.createView(scene, { x: 330, y: 780, scale: 15, yaw: 8 });
    return [
      kit.drawSky(scene, '260,230,100 950,330,130 880,150,60'),
      kit.drawLake(scene, 722, skyline, kit.drawShip(kit.mirrorView(shipView))),
      kit.drawShip(shipView),
      kit.drawFlock(scene, { x: 680, y: 240 }),
    ];
  },
);
