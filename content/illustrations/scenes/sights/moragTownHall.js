import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL, LANCET_WINDOWS } = kit;

export const moragTownHall = kit.defineScene(
  { palette: 'golden', horizon: 610, sun: [1020, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 490, y: 680, scale: 19, yaw: 32 });
    return [
      kit.drawSky(scene, '190,260,100 900,170,90'),
      kit.drawPaving(scene, 630),
      kit.drawTownHouses(kit.createView(scene, { x: -20, y: 638, scale: 9 }), {
        count: 20,
        seed: 4,
      }),
      kit.drawMist(scene, { y: 570, height: 220, opacity: 0.5 }),
      kit.drawShadow(view, { width: 22, depth: 12 }),
      kit.drawBlock(view, {
        width: 22,
        depth: 12,
        height: 9,
        bands: [4.5],
        windows: { ...LANCET_WINDOWS, rows: 2, height: 2.7 },
        openings: [{ ...GOTHIC_PORTAL, width: 2.4, height: 4 }],
        roof: { height: 8, gable: 'stepped', dormerCount: 3 },
      }),
      kit.drawTower(view, {
        x: 11,
        y: 6,
        z: 16,
        radius: 1.6,
        height: 4.4,
        color: COLORS.plaster,
        spire: { height: 7, sides: 8, shape: 'baroque', color: COLORS.copper },
      }),
      kit.drawClock(kit.moveView(view, { y: 4.4 }), { x: 11, z: 18.6, radius: 1 }),
      kit.drawTrees(scene, 'lime', '100,720,340'),
      kit.drawCannon(scene, { x: 420, y: 760, size: 125, isFlipped: true }),
      kit.drawCannon(scene, { x: 820, y: 745, size: 115 }),
      kit.drawPeople(scene, '1040,720,-76 1076,724,-52'),
    ];
  },
);
