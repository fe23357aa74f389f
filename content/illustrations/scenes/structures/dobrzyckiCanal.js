import * as kit from '../../kit/index.js';

const { COLORS, LANCET_WINDOWS } = kit;

export const dobrzyckiCanal = kit.defineScene(
  { palette: 'day', horizon: 480, sun: [430, 200] },
  (scene) => {
    const view = kit.createView(scene, { x: 370, y: 600, scale: 26 });
    const village = kit.createView(scene, { x: 800, y: 505, scale: 11, yaw: -24 });
    const drawBridge = (origin) => [
      kit.drawArcade(origin, {
        width: 18,
        height: 5.4,
        depth: 5,
        color: COLORS.stone,
        bands: [5.1],
        arches: [{ x: 9, width: 8, height: 4.4 }],
      }),
      kit.drawRailing(kit.moveView(origin, { z: 5.4 }), { length: 18 }),
    ];
    return [
      kit.drawSky(scene, '740,170,90 1040,160,60'),
      kit.drawLake(
        scene,
        520,
        kit.drawForest(scene, { y: 522, size: 70, haze: 0.35 }),
        drawBridge(kit.mirrorView(view)),
      ),
      kit.drawBlock(village, {
        x: 4,
        width: 18,
        depth: 9,
        height: 9,
        windows: LANCET_WINDOWS,
        roof: { height: 7, gable: 'stepped' },
      }),
      kit.drawTower(village, {
        y: 3,
        radius: 3.4,
        height: 17,
        windows: { ...LANCET_WINDOWS, bottom: 10 },
        spire: { height: 7 },
      }),
      drawBridge(view),
      kit.drawMeadow(scene, {
        outline:
          'M0 480L372 462Q390 560 450 604Q340 700 90 900H0ZM1200 480L836 464Q820 560 760 604Q880 700 1120 900H1200Z',
      }),
      kit.drawPeople(scene, '560,460,48 590,460,34'),
      kit.drawTrees(scene, 'oak', '190,620,400'),
      kit.drawTrees(scene, 'bush', '400,620,60 820,630,56 1080,640,90'),
      kit.drawKayak(scene, { x: 600, y: 790, size: 105, color: COLORS.yellow }),
      kit.drawReeds(scene, { left: 40, right: 240 }),
      kit.drawReeds(scene, { left: 900, right: 1080, y: 840, size: 160 }),
    ];
  },
);
