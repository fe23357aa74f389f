import * as kit from '../../kit/index.js';

export const buczyniecPlane = kit.defineScene(
  { palette: 'day', horizon: 400, sun: [250, 190] },
  (scene) => {
    const slope = kit.moveView(kit.createView(scene, { x: 570, y: 590, scale: 31, yaw: 24 }), {
      pitch: 9,
    });
    const summit = kit.createView(scene, { x: 905, y: 415, scale: 14, yaw: 20 });
    return [
      kit.drawSky(scene, '130,300,70 610,170,105 1080,130,70'),
      kit.drawHills(scene, { y: 470, height: 120 }),
      kit.drawFlock(scene, { x: 380, y: 230 }),
      kit.drawForest(scene, { y: 560, endY: 420, size: 120, haze: 0.45 }),
      kit.drawForest(scene, { y: 610, endY: 410, right: 1240, size: 170, haze: 0.14 }),
      kit.drawMeadow(scene, { outline: 'M0 600Q500 500 880 412Q1040 392 1200 402V900H0Z' }),
      kit.drawMachineHouse(summit),
      kit.drawTrack(slope, { start: -24, end: 40 }),
      kit.drawTrack(slope, { start: -24, end: 34, y: -7.5 }),
      kit.drawCarriage(slope),
      kit.drawWater(scene, { y: 690, outline: 'M0 716Q120 730 250 790Q380 850 400 900H0Z' }),
      kit.drawReeds(scene, { left: -10, right: 90, size: 170 }),
      kit.drawSwans(scene, '200,850,44'),
      kit.drawPeople(scene, '850,730,-100 892,738,-66', 'point'),
      kit.drawTrees(scene, 'bush', '1150,880,150 1010,920,90'),
      kit.drawFlowers(scene, { left: 440, right: 960 }),
    ];
  },
);
