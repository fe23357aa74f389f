import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const wetland = kit.defineScene(
  { palette: 'autumn', horizon: 440, sun: [330, 330] },
  (scene) => {
    const shore = [
      kit.drawForest(scene, { y: 462, size: 60, haze: 0.6 }),
      kit.drawReeds(scene, { left: 0, right: 1200, y: 464, size: 44 }),
    ];
    const heron = kit.drawWader(scene, { x: 620, y: 660, size: 330, isFlipped: true });
    return [
      kit.drawSky(scene, '880,200,120 520,120,50'),
      kit.drawLake(scene, 464, shore, kit.mirrorLayers(660, heron)),
      kit.drawMist(scene, { y: 460 }),
      kit.drawReeds(scene, { left: 820, right: 1210, y: 580, size: 150 }),
      kit.drawReeds(scene, { left: -10, right: 200, y: 540, size: 100 }),
      kit.drawEllipse(620, 661, 60, 4, COLORS.white, 0.5),
      heron,
      kit.drawFlock(scene, { x: 740, y: 310, count: 7 }),
      kit.drawLilies(scene, { x: 380, y: 720, count: 16 }),
      kit.drawLilies(scene, { x: 880, y: 780 }),
      kit.drawReeds(scene, { left: -10, right: 170, size: 320 }),
      kit.drawReeds(scene, { left: 1060, right: 1210, size: 280 }),
    ];
  },
);
