import * as kit from '../../kit/index.js';

export const cruise = kit.defineScene(
  { palette: 'golden', horizon: 450, sun: [960, 300] },
  (scene) => {
    const view = kit.createView(scene, { x: 580, y: 610, scale: 36, yaw: -24 });
    const shore = [
      kit.drawHills(scene, { y: 480, height: 130 }),
      kit.drawForest(scene, { y: 484, size: 70, haze: 0.45 }),
      kit.drawForest(scene, { y: 486, right: 330, size: 190, haze: 0.12 }),
    ];
    return [
      kit.drawSky(scene, '380,220,120 1060,170,70'),
      kit.drawLake(scene, 484, shore, kit.drawShip(kit.mirrorView(view))),
      kit.drawWake(view),
      kit.drawShip(view),
      kit.drawFlock(scene, { x: 660, y: 270 }),
      kit.drawLilies(scene, { x: 330, y: 830 }),
      kit.drawReeds(scene, { left: 1020, right: 1210, size: 240 }),
    ];
  },
);
