import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const kayak = kit.defineScene(
  { palette: 'morning', horizon: 400, sun: [640, 230] },
  (scene) => {
    const shore = [
      kit.drawForest(scene, { y: 440, size: 80, haze: 0.6 }),
      kit.drawForest(scene, { y: 444, right: 380, size: 230, haze: 0.16 }),
      kit.drawForest(scene, { y: 444, left: 880, size: 260, haze: 0.1 }),
    ];
    return [
      kit.drawSky(scene, '400,150,60 860,110,70'),
      kit.drawLake(scene, 442, shore),
      kit.drawMist(scene, { y: 440, height: 90, opacity: 0.45 }),
      kit.drawKayak(scene, { x: 900, y: 490, size: 76, color: COLORS.yellow }),
      kit.drawKayak(scene, { x: 560, y: 640, size: 215 }),
      kit.drawLilies(scene, { x: 800, y: 810, count: 20, spread: 220 }),
      kit.drawReeds(scene, { left: -10, right: 190, size: 280 }),
    ];
  },
);
