import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const townGate = kit.defineScene(
  { palette: 'autumn', horizon: 640, sun: [170, 260] },
  (scene) => {
    const view = kit.createView(scene, { x: 490, y: 700, scale: 20, yaw: -12 });
    const wall = {
      y: 3,
      width: 30,
      depth: 1.5,
      height: 7,
      color: COLORS.darkBrick,
      hasBattlements: true,
    };
    return [
      kit.drawSky(scene, '330,170,60 960,250,120'),
      kit.drawForest(scene, { y: 640, size: 240, haze: 0.2 }),
      kit.drawPaving(scene, 640),
      kit.drawTownHouses(kit.createView(scene, { x: 500, y: 660, scale: 6 }), { count: 5 }),
      [-30, 11].map((x) => [
        kit.drawBlock(view, { ...wall, x }),
        kit.drawBlock(view, { x, y: 2.7, width: 30, depth: 0.3, height: 2.2, color: COLORS.stone }),
      ]),
      kit.drawWall(kit.moveView(view, { x: 11, yaw: 90 }), {
        width: 3,
        height: 8,
        color: COLORS.brick,
      }),
      kit.drawArcade(view, {
        width: 11,
        height: 8,
        depth: 5,
        color: COLORS.brick,
        arches: [{ x: 5.5, width: 4.8, height: 6.8, shape: 'gothic' }],
      }),
      kit.drawBlock(view, {
        z: 8,
        width: 11,
        depth: 8,
        height: 11,
        bands: [0, 10.5],
        windows: { ...kit.BLIND_NICHES, rows: 2, spacing: 2.1, height: 3.6 },
        roof: { height: 6.5, gable: 'stepped', isGableInFront: true },
      }),
      [400, 800].map((x) => kit.drawLamp(scene, { x, y: 750, size: 170 })),
      kit.drawTrees(scene, 'bush', '120,712,60 260,708,44 1000,730,56 1130,736,70'),
      kit.drawPeople(scene, '590,716,50 660,790,-100 704,796,-70'),
    ];
  },
);
