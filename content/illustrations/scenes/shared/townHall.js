import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const townHall = kit.defineScene(
  { palette: 'morning', horizon: 620, sun: [190, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 410, y: 672, scale: 17, yaw: -26 });
    const square = kit.createView(scene, { x: -20, y: 655, scale: 11 });
    return [
      kit.drawSky(scene, '260,180,80 960,260,120'),
      kit.drawPaving(scene, 645),
      kit.drawTownHouses(square, { count: 16 }),
      kit.drawMist(scene, { y: 570, height: 260, opacity: 0.4 }),
      kit.drawShadow(view, { width: 21, depth: 11 }),
      kit.drawBlock(view, {
        width: 21,
        depth: 11,
        height: 10,
        color: '#f5d488',
        bands: [4.8, 9.5],
        windows: [{ bottom: 5 }, { top: 4.2, shape: 'round', width: 1.8, height: 3.4 }],
        roof: { height: 6, hip: 4, dormerCount: 4 },
      }),
      kit.drawTower(view, {
        x: 10.5,
        y: 1,
        radius: 2.6,
        height: 19,
        color: COLORS.plaster,
        openings: [
          ROUND_PORTAL,
          { z: 6, width: 1.5, height: 3, shape: 'round' },
          { z: 11, width: 1.2, height: 2 },
        ],
        spire: { height: 9, sides: 8, shape: 'baroque', color: COLORS.copper },
      }),
      kit.drawClock(kit.moveView(view, { y: -1.6 }), { x: 10.5, z: 16, radius: 1.4 }),
      kit.drawTrees(scene, 'lime', '130,760,330 1090,740,280'),
      kit.drawPeople(scene, '400,730,62 434,734,56 740,770,-84 850,712,-50'),
      kit.drawCyclist(scene, { x: 330, y: 840, size: 125 }),
      kit.drawFlock(scene, { x: 720, y: 290 }),
    ];
  },
);
