import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const jeleniePlane = kit.defineScene(
  { palette: 'golden', horizon: 540, sun: [170, 320] },
  (scene) => {
    const house = kit.createView(scene, { x: 520, y: 640, scale: 40, yaw: -16 });
    const slope = kit.moveView(kit.createView(scene, { x: 270, y: 585, scale: 18, yaw: 10 }), {
      pitch: 8,
    });
    const tailrace = kit.mapRange(12, (index) =>
      kit.drawStroke(
        `M${430 + index * 5} 668q-30 ${10 + index} -70 ${24 + index * 3}`,
        COLORS.white,
        3,
        0.5,
      ),
    );
    return [
      kit.drawSky(scene, '330,190,90 1060,130,70'),
      kit.drawHills(scene, { y: 570 }),
      kit.drawForest(scene, { y: 600, endY: 470, size: 100 }),
      kit.drawMeadow(scene, { outline: 'M0 596L1200 460V900H0Z' }),
      kit.drawTrack(slope, { start: -20, end: 30 }),
      kit.drawCarriage(slope),
      kit.drawTrees(scene, 'lime', '1120,660,470'),
      kit.drawPool(scene, {
        y: 520,
        outline: 'M430 664L800 700Q560 740 520 800T300 900H0V770Q300 740 430 664Z',
      }),
      kit.drawMachineHouse(house),
      tailrace,
      kit.drawDeer(scene, { x: 850, y: 830, size: 150, isFlipped: true }),
      kit.drawReeds(scene, { left: -10, right: 120 }),
      kit.drawFlowers(scene, { left: 480, right: 760, count: 26 }),
    ];
  },
);
