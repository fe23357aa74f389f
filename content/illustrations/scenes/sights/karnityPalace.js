import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL, LANCET_WINDOWS } = kit;

export const karnityPalace = kit.defineScene(
  { palette: 'autumn', horizon: 570, sun: [170, 230] },
  (scene) => {
    const view = kit.createView(scene, { x: 380, y: 630, scale: 16, yaw: -20 });
    const walls = { hasBattlements: true, windows: { ...LANCET_WINDOWS, rows: 2, height: 2.9 } };
    const towerWindows = { ...LANCET_WINDOWS, rows: 4, height: 2.6, width: 1 };
    const drawPalace = (origin) => [
      kit.drawBlock(origin, { ...walls, width: 26, depth: 12, height: 10, bands: [5, 9.6] }),
      kit.drawTower(origin, {
        ...walls,
        y: 1,
        radius: 3.2,
        sides: 8,
        height: 23,
        bands: [10, 22],
        windows: towerWindows,
      }),
      kit.drawBlock(origin, {
        x: 8.5,
        y: -1.5,
        width: 8,
        depth: 3,
        height: 11,
        windows: walls.windows,
        openings: [{ ...GOTHIC_PORTAL, height: 4.2 }],
        roof: { height: 4.5, gable: 'stepped', isGableInFront: true, color: COLORS.slate },
      }),
      kit.drawTower(origin, {
        ...walls,
        x: 26,
        y: 2,
        radius: 3.5,
        height: 17,
        bands: [10, 16.4],
        windows: { ...towerWindows, rows: 3 },
      }),
    ];
    const park = kit.drawForest(scene, { y: 615, size: 210, haze: 0.25 });
    return [
      kit.drawSky(scene, '620,190,80 1000,240,110'),
      park,
      kit.drawMeadow(scene, { y: 610 }),
      drawPalace(view),
      kit.drawFlag(kit.moveView(view, { y: 1, z: 23.5 })),
      kit.drawPool(scene, {
        y: 670,
        outline: 'M0 700Q600 660 1200 690V900H0Z',
        reflection: [kit.mirrorLayers(650, park), drawPalace(kit.mirrorView(view, -1.5))],
      }),
      kit.drawTrees(scene, 'oak', '1100,680,370'),
      kit.drawTrees(scene, 'spruce', '110,684,360'),
      kit.drawPeople(scene, '660,664,42 682,666,38'),
      kit.drawSwans(scene, '330,790,52 240,810,40'),
    ];
  },
);
