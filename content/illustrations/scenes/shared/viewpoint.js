import * as kit from '../../kit/index.js';

export const viewpoint = kit.defineScene(
  { palette: 'golden', horizon: 470, sun: [930, 380] },
  (scene) => [
    kit.drawSky(scene, '220,240,110 940,190,90'),
    kit.drawLake(scene, 500, kit.drawHills(scene, { y: 500 })),
    kit.drawForest(scene, { y: 560, right: 420, size: 44, haze: 0.45 }),
    kit.drawForest(scene, { y: 545, left: 1020, size: 36, haze: 0.5 }),
    kit.drawSailboat(scene, { x: 850, y: 590, size: 56 }),
    kit.drawForest(scene, { y: 690, endY: 790, size: 110, haze: 0.15 }),
    kit.drawMeadow(scene, { outline: 'M0 750Q500 590 1200 820V900H0Z' }),
    kit.drawGround(scene, 'M560 692H620Q560 780 720 900H500Q460 780 560 692Z'),
    kit.drawLookout(kit.createView(scene, { x: 590, y: 690, scale: 31, yaw: 30 }), { height: 11 }),
    kit.drawTrees(scene, 'spruce', '90,860,470 230,800,260'),
    kit.drawFlock(scene, { x: 730, y: 270 }),
    kit.drawFlowers(scene, { left: 760 }),
  ],
);
