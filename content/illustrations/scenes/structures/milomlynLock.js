import * as kit from '../../kit/index.js';

const { COLORS, LANCET_WINDOWS } = kit;

export const milomlynLock = kit.defineScene(
  { palette: 'golden', horizon: 300, sun: [1010, 170] },
  (scene) => {
    const view = kit.createView(scene, { x: 590, y: 590, scale: 35, yaw: 93 });
    const town = kit.createView(scene, { x: 720, y: 336, scale: 7, yaw: 30 });
    return [
      kit.drawSky(scene, '300,130,90 620,90,50'),
      kit.drawMeadow(scene, {}),
      kit.drawLock(view, { height: 3.2, gateColor: COLORS.slate, shipX: -7 }),
      kit.drawForest(scene, { y: 320, size: 70, haze: 0.45 }),
      kit.drawBlock(town, {
        x: 3,
        width: 22,
        depth: 10,
        height: 9,
        windows: LANCET_WINDOWS,
        roof: { height: 7 },
      }),
      kit.drawTower(town, {
        y: 5,
        radius: 3.4,
        height: 20,
        windows: { ...LANCET_WINDOWS, bottom: 12 },
        spire: { height: 12, color: COLORS.slate },
      }),
      kit.drawCottage(kit.createView(scene, { x: 880, y: 430, scale: 19, yaw: 24 }), {}),
      kit.drawTrees(scene, 'oak', '170,500,390'),
      kit.drawRocks(scene, '290,512,44'),
      kit.drawSignpost(scene, { x: 1030, y: 570, size: 130 }),
      kit.drawPeople(scene, '900,540,-76 930,546,-52', 'stand'),
    ];
  },
);
