import * as kit from '../../kit/index.js';

export const inclinedPlane = kit.defineScene(
  { palette: 'morning', horizon: 440, sun: [940, 210] },
  (scene) => {
    const slope = kit.moveView(kit.createView(scene, { x: 600, y: 600, scale: 37, yaw: 160 }), {
      pitch: 10,
    });
    return [
      kit.drawSky(scene, '300,170,100 720,270,60'),
      kit.drawHills(scene, { y: 520, height: 140 }),
      kit.drawForest(scene, { y: 440, endY: 640, size: 150, haze: 0.3 }),
      kit.drawMeadow(scene, { outline: 'M0 420Q500 500 1200 640V900H0Z' }),
      [0, 7.5].map((y) => kit.drawTrack(slope, { start: -24, end: 36, y })),
      kit.drawCarriage(slope),
      kit.drawSheave(kit.createView(scene, { x: 130, y: 440, scale: 22, yaw: -20 })),
      kit.drawPeople(scene, '330,740,104 376,752,70', 'point'),
      kit.drawPool(scene, { y: 700, outline: 'M1200 716Q1060 740 960 800Q860 850 840 900H1200Z' }),
      kit.drawTrees(scene, 'bush', '40,860,140 190,920,100'),
      kit.drawFlowers(scene, { left: 260, right: 800 }),
    ];
  },
);
