import * as kit from '../../kit/index.js';

const { BLIND_NICHES, COLORS, LANCET_WINDOWS } = kit;

export const elblagMarketGate = kit.defineScene(
  { palette: 'day', horizon: 660, sun: [150, -30] },
  (scene) => {
    const view = kit.createView(scene, { x: 470, y: 710, scale: 21, yaw: -16 });
    const niches = [2, 4.3, 7.7, 10].map((x) => ({
      ...BLIND_NICHES,
      x,
      z: 1,
      width: 1.3,
      height: 5.6,
    }));
    const windows = { ...LANCET_WINDOWS, bottom: 8, top: 13, spacing: 9, height: 2.4 };
    return [
      kit.drawSky(scene, '220,300,130 970,220,110'),
      kit.drawPaving(scene, 664),
      kit.drawTownHouses(kit.createView(scene, { x: 480, y: 672, scale: 5 }), { count: 6 }),
      kit.drawTownHouses(kit.createView(scene, { x: -20, y: 696, scale: 15, yaw: 14 }), {
        count: 5,
        seed: 1,
      }),
      kit.drawTownHouses(kit.createView(scene, { x: 750, y: 690, scale: 13, yaw: -14 }), {
        count: 5,
        seed: 3,
      }),
      kit.drawShadow(view, { width: 12, depth: 8 }),
      kit.drawWall(kit.moveView(view, { x: 12, yaw: 90 }), {
        width: 8,
        height: 10,
        color: COLORS.brick,
      }),
      kit.drawArcade(view, {
        width: 12,
        height: 10,
        depth: 6,
        color: COLORS.brick,
        arches: [{ x: 6, width: 5, height: 7.6, shape: 'gothic' }],
      }),
      kit.drawBlock(view, {
        z: 10,
        width: 12,
        depth: 8,
        height: 14,
        bands: [0, 7.4, 13.4],
        windows,
        openings: niches,
        roof: { height: 3.4, hip: 4.5, color: COLORS.darkTile },
      }),
      kit.drawClock(view, { x: 6, z: 20.4, radius: 1.9 }),
      kit.drawTrees(scene, 'lime', '390,716,190'),
      [250, 930].map((x) => kit.drawLamp(scene, { x, y: 790, size: 230 })),
      kit.drawPeople(scene, '590,716,44 720,770,-84 756,774,-58 470,800,104'),
      kit.drawFlock(scene, { x: 270, y: 170 }),
    ];
  },
);
