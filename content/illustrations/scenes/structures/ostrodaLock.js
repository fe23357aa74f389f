import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const ostrodaLock = kit.defineScene(
  { palette: 'dusk', horizon: 300, sun: [330, 240] },
  (scene) => {
    const view = kit.createView(scene, { x: 540, y: 570, scale: 35, yaw: 106 });
    const office = kit.createView(scene, { x: 740, y: 450, scale: 20, yaw: -14 });
    return [
      kit.drawSky(scene, '560,150,80 1060,110,60'),
      kit.drawMeadow(scene, {}),
      kit.drawLock(view, { height: 2.2, gateColor: COLORS.plank, shipX: 0, isFull: true }),
      kit.drawForest(scene, { y: 324, size: 60 }),
      kit.drawTownHouses(kit.createView(scene, { x: 470, y: 352, scale: 7 }), { count: 7 }),
      kit.drawBlock(office, {
        width: 15,
        depth: 9,
        height: 8,
        bands: [4],
        windows: { rows: 2, shape: 'round' },
        openings: [ROUND_PORTAL],
        roof: { height: 4.5, hip: 3, dormerCount: 3 },
      }),
      kit.drawTrees(scene, 'lime', '1140,500,340 50,560,300'),
      kit
        .parsePoints('4,6 -10,6.5 -10,-6.5')
        .map(([x, y]) => kit.drawLamp(scene, kit.projectSprite(view, [x, y, 2.2], 4.2))),
      kit.drawPeople(scene, '230,660,96 190,668,88', 'stand'),
      kit.drawSwans(scene, '840,790,-60'),
    ];
  },
);
