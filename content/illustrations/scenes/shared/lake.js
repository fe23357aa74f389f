import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const lake = kit.defineScene(
  { palette: 'golden', horizon: 470, sun: [600, 370] },
  (scene) => {
    const shore = [
      kit.drawHills(scene, { y: 490, height: 80 }),
      kit.drawForest(scene, { y: 492, right: 400, size: 120, haze: 0.25 }),
      kit.drawForest(scene, { y: 492, left: 860, size: 90, haze: 0.35 }),
    ];
    const view = kit.createView(scene, { x: 380, y: 790, scale: 80, yaw: -22 });
    return [
      kit.drawSky(scene, '240,220,120 900,250,100 660,110,50'),
      kit.drawLake(scene, 490, shore),
      kit.drawSailboat(scene, { x: 770, y: 570, size: 220, color: COLORS.red }),
      kit.drawJetty(view, { y: -6, width: 1.8, depth: 14 }),
      kit.drawPerson(scene, kit.projectSprite(view, [0.9, 7, 0.75], 1.75)),
      kit.drawFlock(scene, { x: 420, y: 290 }),
      kit.drawReeds(scene, { left: 980, right: 1210, size: 230 }),
    ];
  },
);
