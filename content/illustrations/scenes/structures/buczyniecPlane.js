import * as kit from '../../kit/index.js';

export const buczyniecPlane = kit.defineScene(
  { palette: 'day', horizon: 390, sun: [330, 170] },
  (scene) => {
    const slope = kit.moveView(kit.createView(scene, { x: 520, y: 615, scale: 35, yaw: 20 }), {
      pitch: 8,
    });
    const summit = kit.createView(scene, { x: 780, y: 428, scale: 17, yaw: -34 });
    return [
      kit.drawSky(scene, '110,290,70 640,190,95 1090,130,70'),
      kit.drawHills(scene, { y: 470, height: 120 }),
      kit.drawFlock(scene, { x: 400, y: 270 }),
      kit.drawForest(scene, { y: 540, endY: 400, size: 110, haze: 0.5 }),
      kit.drawForest(scene, { y: 600, endY: 400, right: 1240, size: 160, haze: 0.14 }),
      kit.drawTrees(scene, 'lime', '1130,430,300'),
      kit.drawMeadow(scene, { outline: 'M0 590Q460 510 760 436Q1000 410 1200 416V900H0Z' }),
      kit.drawMachineHouse(summit),
      [0, -7.5].map((y) => kit.drawTrack(slope, { start: -24, end: 40, y })),
      kit.drawCarriage(slope),
      kit.drawPool(scene, { y: 690, outline: 'M0 712Q120 730 250 790Q380 850 400 900H0Z' }),
      kit.drawReeds(scene, { left: -10, right: 70, size: 150 }),
      kit.drawSwans(scene, '200,850,44'),
      kit.drawPeople(scene, '860,740,-104 906,748,-68', 'point'),
      kit.drawTrees(scene, 'bush', '1150,880,150 1010,920,90'),
      kit.drawFlowers(scene, { left: 440, right: 960 }),
    ];
  },
);
