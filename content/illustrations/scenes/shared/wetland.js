import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const wetland = kit.defineScene(
  { palette: 'day', horizon: 470, sun: [260, -40] },
  (scene) => {
    const shore = [
      kit.drawForest(scene, { y: 500, size: 230, haze: 0.2 }),
      kit.drawReeds(scene, { left: 0, right: 1200, y: 504, size: 70 }),
    ];
    const heron = kit.drawWader(scene, { x: 620, y: 700, size: 330, isFlipped: true });
    return [
      kit.drawSky(scene, '880,170,110 300,190,70'),
      kit.drawLake(scene, 504, shore, kit.mirrorLayers(700, heron)),
      kit.drawReeds(scene, { left: 860, right: 1210, y: 620, size: 170 }),
      kit.drawEllipse(620, 701, 60, 4, COLORS.white, 0.5),
      heron,
      kit.drawFlock(scene, { x: 500, y: 200, count: 6 }),
      kit.drawLilies(scene, { x: 370, y: 690, count: 20 }),
      kit.drawLilies(scene, { x: 860, y: 760, count: 16 }),
      kit.drawReeds(scene, { left: -10, right: 170, size: 340 }),
      kit.drawReeds(scene, { left: 1060, right: 1210, size: 280 }),
    ];
  },
);
