import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const ligowoGuardGate = kit.defineScene(
  { palette: 'golden', horizon: 390, sun: [680, 300] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 610, scale: 60, yaw: 87 });
    return [
      kit.drawSky(scene, '280,190,110 960,160,90'),
      kit.drawHills(scene, { height: 50 }),
      kit.drawMeadow(scene, {}),
      kit.drawGuardGate(view),
      kit.drawForest(scene, { y: 402, right: 580, size: 70, haze: 0.4 }),
      kit.drawAvenue(view, {
        start: 20,
        end: 200,
        y: -12,
        z: 1.3,
        spacing: 18,
        height: 11,
        kinds: ['poplar'],
      }),
      kit.drawSailboat(scene, { x: 630, y: 476, size: 150, color: COLORS.yellow }),
      kit.drawCows(scene, '130,520,56 270,456,-34'),
      kit.drawFlock(scene, { x: 380, y: 290 }),
      kit.drawLilies(scene, { x: 800, y: 840 }),
      kit.drawReeds(scene, { left: -10, right: 170, size: 240 }),
    ];
  },
);
