import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const milomlynGuardGate = kit.defineScene(
  { palette: 'autumn', horizon: 380, sun: [960, 190] },
  (scene) => {
    const view = kit.createView(scene, { x: 580, y: 610, scale: 58, yaw: 100 });
    const town = kit.createView(scene, { x: 600, y: 430, scale: 14, yaw: 24 });
    return [
      kit.drawSky(scene, '300,190,110 700,130,50'),
      kit.drawMeadow(scene, {}),
      kit.drawGuardGate(view),
      kit.drawForest(scene, { y: 398, size: 100, haze: 0.4 }),
      kit.drawCottage(town, { x: 20, y: -6, color: COLORS.brick }),
      kit.drawCottage(town, {}),
      kit.drawTrees(scene, 'poplar', '210,450,270 110,480,340'),
      kit.drawKayak(scene, { x: 640, y: 700, size: 105 }),
      kit.drawCyclist(scene, { x: 980, y: 580, size: 120, isFlipped: true }),
      kit.drawSwans(scene, '860,810,-60 970,830,-48'),
    ];
  },
);
