import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const lock = kit.defineScene({ palette: 'day', horizon: 330, sun: [1000, -50] }, (scene) => {
  const view = kit.createView(scene, { x: 640, y: 600, scale: 31, yaw: 62 });
  return [
    kit.drawSky(scene, '260,150,90 860,130,70'),
    kit.drawMeadow(scene, {}),
    kit.drawForest(scene, { y: 362, size: 100, haze: 0.35 }),
    kit.drawAvenue(view, { start: 40, end: 100, y: 14, z: 2.6, height: 11 }),
    kit.drawCottage(view, { x: 8, y: 9, z: 2.6 }),
    kit.drawLock(view, { height: 2.6, gateColor: COLORS.slate, shipX: 0, isFull: true }),
    kit.drawTrees(scene, 'oak', '110,560,330'),
    kit.drawPerson(scene, kit.projectSprite(view, [-11, -5.5, 2.6], 1.8)),
    kit.drawFlowers(scene, { left: 820 }),
  ];
});
