import * as kit from '../../kit/index.js';

export const lock = kit.defineScene({ palette: 'day', horizon: 190, sun: [1000, -50] }, (scene) => {
  const view = kit.createView(scene, { x: 640, y: 520, scale: 36, yaw: 72 });
  return [
    kit.drawSky(scene, '380,100,70 900,90,60'),
    kit.drawMeadow(scene, {}),
    kit.drawLock(view, { height: 2.4, shipX: 0, isFull: true }),
    kit.drawForest(scene, { y: 236, size: 100, haze: 0.35 }),
    kit.drawCottage(kit.createView(scene, { x: 290, y: 360, scale: 20, yaw: 22 }), {}),
    kit.drawTrees(scene, 'oak', '110,440,330 1110,520,340'),
    kit.drawPeople(scene, '760,600,-84 800,612,-58', 'stand'),
    kit.drawSwans(scene, '290,810,60'),
    kit.drawTrees(scene, 'bush', '1130,880,140'),
    kit.drawFlowers(scene, { left: 780, right: 1000, count: 24 }),
  ];
});
