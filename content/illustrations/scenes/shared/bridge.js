import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const bridge = kit.defineScene(
  { palette: 'autumn', horizon: 520, sun: [930, 220] },
  (scene) => {
    const view = kit.createView(scene, { x: 130, y: 610, scale: 27, yaw: 8 });
    const arches = [
      { x: 8, width: 6, height: 4.2 },
      { x: 18, width: 10, height: 5.8 },
      { x: 28, width: 6, height: 4.2 },
    ];
    const drawBridge = (origin) => [
      kit.drawArcade(origin, {
        width: 38,
        height: 7,
        depth: 4,
        color: COLORS.stone,
        bands: [6.7],
        arches,
      }),
      kit.drawRailing(kit.moveView(origin, { z: 7 }), { length: 38 }),
    ];
    const shore = kit.drawForest(scene, { y: 550, size: 190, haze: 0.4 });
    return [
      kit.drawSky(scene, '300,200,110 700,130,60'),
      kit.drawLake(scene, 550, shore, drawBridge(kit.mirrorView(view))),
      kit.drawKayak(scene, { x: 610, y: 590, size: 56 }),
      drawBridge(view),
      kit.drawCyclist(scene, kit.projectSprite(view, [15, 0.2, 7], 2)),
      kit.drawMeadow(scene, {
        outline:
          'M0 420Q140 410 190 520Q240 620 290 640Q160 690 0 700ZM1200 420Q1060 420 1010 530Q980 600 930 622Q1060 670 1200 680Z',
      }),
      kit.drawTrees(scene, 'oak', '50,600,400 1160,590,360'),
      kit.drawTrees(scene, 'bush', '190,650,66 1030,636,60'),
      kit.drawSwans(scene, '680,770,54 590,790,40'),
      kit.drawReeds(scene, { left: -10, right: 220 }),
    ];
  },
);
