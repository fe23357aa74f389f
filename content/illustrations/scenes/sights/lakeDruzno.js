import * as kit from '../../kit/index.js';

export const lakeDruzno = kit.defineScene(
  { palette: 'golden', horizon: 430, sun: [800, 340] },
  (scene) => {
    const shipView = kit.createView(scene, { x: 330, y: 490, scale: 12, yaw: -14 });
    const shore = [
      kit.drawHills(scene, { y: 446, height: 70 }),
      kit.drawReeds(scene, { left: 0, right: 1200, y: 448, size: 34 }),
    ];
    const cranes = [
      kit.drawWader(scene, { kind: 'crane', x: 560, y: 690, size: 310 }),
      kit.drawWader(scene, { kind: 'crane', x: 800, y: 690, size: 250, isFlipped: true }),
    ];
    return [
      kit.drawSky(scene, '260,220,120 1000,170,80'),
      kit.drawLake(scene, 448, shore, [
        kit.mirrorLayers(690, cranes),
        kit.drawShip(kit.mirrorView(shipView)),
      ]),
      kit.drawShip(shipView),
      kit.drawLilies(scene, { x: 240, y: 660, count: 34, spread: 230 }),
      kit.drawLilies(scene, { x: 620, y: 810, count: 40, spread: 300 }),
      kit.drawLilies(scene, { x: 1000, y: 620, count: 16 }),
      cranes,
      kit.drawFlock(scene, { x: 470, y: 250, count: 10 }),
      kit.drawReeds(scene, { left: 1040, right: 1210, size: 340 }),
    ];
  },
);
