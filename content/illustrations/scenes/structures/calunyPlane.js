import * as kit from '../../kit/index.js';

export const calunyPlane = kit.defineScene(
  { palette: 'dusk', horizon: 440, sun: [200, 390] },
  (scene) => {
    const slope = kit.moveView(kit.createView(scene, { x: 520, y: 650, scale: 33, yaw: 16 }), {
      pitch: 5,
    });
    const house = kit.createView(scene, { x: 690, y: 490, scale: 19, yaw: -30 });
    return [
      kit.drawSky(scene, '380,230,110 960,170,80'),
      kit.drawLake(scene, 456, kit.drawForest(scene, { y: 458, size: 36, haze: 0.5 })),
      kit.drawTrees(scene, 'poplar', '1010,500,290 1090,496,330 1170,494,280 640,510,200'),
      kit.drawMeadow(scene, { outline: 'M0 620Q380 560 660 500Q900 480 1200 484V900H0Z' }),
      kit.drawMachineHouse(house, { hasWheel: false }),
      kit.drawBeam(house, '26,-2,1 16,-2,1 13,-2,0', '#55627a', 1.4),
      kit.drawSheave(kit.createView(scene, { x: 1040, y: 540, scale: 22, yaw: 16 })),
      [0, -7.5].map((y) => kit.drawTrack(slope, { start: -22, end: 34, y })),
      kit.drawCarriage(slope),
      kit.drawPool(scene, { y: 680, outline: 'M0 700Q160 720 280 790Q400 860 560 900H0Z' }),
      kit.drawFlock(scene, { x: 330, y: 340, count: 7 }),
      kit.drawLamp(scene, { x: 900, y: 760, size: 190 }),
      kit.drawPeople(scene, '820,764,-100', 'stand'),
      kit.drawReeds(scene, { left: -10, right: 200 }),
      kit.drawTrees(scene, 'bush', '1130,910,120'),
    ];
  },
);
