import * as kit from '../../kit/index.js';

export const canal = kit.defineScene({ palette: 'day', horizon: 440, sun: [700, -40] }, (scene) => {
  const view = kit.createView(scene, { x: 590, y: 650, scale: 36, yaw: 82 });
  const shipView = kit.moveView(view, { x: 6, yaw: 160 });
  const drawBanks = (origin) =>
    [12, -12].map((y) =>
      kit.drawAvenue(origin, { start: 8, end: 260, y, spacing: 12, height: 14 }),
    );
  const outline = kit.projectOutline(view, '-30,8,0 900,8,0 900,-8,0 -30,-8,0');
  return [
    kit.drawSky(scene, '760,250,70'),
    kit.drawMeadow(scene, {}),
    kit.drawPool(scene, { outline, reflection: kit.drawShip(kit.mirrorView(shipView)) }),
    kit.drawForest(scene, { y: 462, size: 70, haze: 0.55 }),
    drawBanks(view),
    kit.drawWake(shipView),
    kit.drawShip(shipView),
    kit.drawReeds(scene, { left: -10, right: 190, y: 740, size: 130 }),
    kit.drawReeds(scene, { left: 960, right: 1210, y: 900, size: 220 }),
    kit.drawLilies(scene, { x: 220, y: 840 }),
  ];
});
