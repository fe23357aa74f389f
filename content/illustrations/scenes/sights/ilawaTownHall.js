import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const ilawaTownHall = kit.defineScene(
  { palette: 'day', horizon: 610, sun: [240, -30] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 675, scale: 17 });
    const walls = {
      color: '#f6e3b8',
      height: 11.5,
      depth: 12,
      bands: [3.9, 11],
      windows: { rows: 3, spacing: 2.6 },
    };
    return [
      kit.drawSky(scene, '220,270,130 980,220,110'),
      kit.drawForest(scene, { y: 655, size: 180 }),
      kit.drawPaving(scene, 650),
      kit.drawTower(view, {
        y: 6,
        z: 16,
        radius: 2.2,
        height: 7,
        color: COLORS.plaster,
        spire: { height: 8, sides: 8, shape: 'baroque', color: COLORS.copper },
      }),
      kit.drawClock(kit.moveView(view, { y: 3.8 }), { x: 0, z: 21, radius: 1.3 }),
      kit.drawBlock(view, {
        ...walls,
        x: -19,
        width: 38,
        roof: { height: 6.5, hip: 4, dormerCount: 8 },
      }),
      [-20, 13].map((x) =>
        kit.drawBlock(view, { ...walls, x, y: -2, width: 7, roof: { height: 5, hip: 3.2 } }),
      ),
      kit.drawBlock(view, {
        ...walls,
        x: -5.5,
        y: -1.5,
        width: 11,
        depth: 4,
        color: COLORS.white,
        windows: { bottom: 4, shape: 'round', spacing: 3.4, width: 1.7, height: 4.6 },
        openings: [-3.4, 0, 3.4].map((x) => ({ ...ROUND_PORTAL, x: x + 5.5, height: 3.2 })),
        roof: { height: 4.6, gable: 'curved', isGableInFront: true },
      }),
      kit.drawFountain(scene, { x: 600, y: 810, size: 130 }),
      kit.drawTrees(scene, 'lime', '80,760,340 1120,760,340'),
      [330, 870].map((x) => kit.drawLamp(scene, { x, y: 780, size: 170 })),
      kit.drawPeople(scene, '430,730,60 770,740,-66 796,744,-46'),
    ];
  },
);
