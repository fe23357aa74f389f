import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const olesnicaPlane = kit.defineScene(
  { palette: 'day', horizon: 330, sun: [160, -40] },
  (scene) => {
    const slope = kit.moveView(kit.createView(scene, { x: 560, y: 520, scale: 29, yaw: 166 }), {
      pitch: 11,
    });
    const culvert = kit.createView(scene, { x: 290, y: 700, scale: 26, yaw: -8 });
    const drawBarrier = (y) => [
      kit.drawBeam(slope, `-11.8,${y},0 -11.8,${y},1.3`, COLORS.steel, 0.3),
      kit.mapRange(6, (index) =>
        kit.drawBeam(
          slope,
          `${-12 - index * 0.8},${y},1.1 ${-12.8 - index * 0.8},${y},1.1`,
          index % 2 ? COLORS.white : COLORS.red,
          0.24,
        ),
      ),
    ];
    return [
      kit.drawSky(scene, '520,170,80 960,220,130'),
      kit.drawHills(scene, { y: 400, height: 110 }),
      kit.drawFields(scene, 620),
      kit.drawForest(scene, { y: 344, size: 40, haze: 0.55 }),
      kit.drawForest(scene, { y: 330, endY: 510, right: 800, size: 130, haze: 0.2 }),
      kit.drawMeadow(scene, { outline: 'M0 320Q500 430 1200 580V900H0Z' }),
      kit.drawGround(
        scene,
        'M880 511L940 524Q1090 590 1040 700T1010 900H700Q900 760 930 660T880 511Z',
        '#8e97a6',
      ),
      [0, 7.5].map((y) => kit.drawTrack(slope, { start: -26, end: 34, y })),
      drawBarrier(-5),
      kit.drawCarriage(slope),
      drawBarrier(12),
      kit.drawCyclist(scene, { x: 910, y: 800, size: 110, rotation: -8 }),
      kit.drawBlock(culvert, {
        width: 7,
        depth: 1,
        height: 3.2,
        color: COLORS.stone,
        openings: [{ width: 3.4, height: 2.4, shape: 'round', color: '#14263a' }],
      }),
      kit.drawWater(scene, {
        y: 620,
        outline: 'M336 701H424Q470 750 400 790T420 900H190Q170 810 290 770Q350 740 336 701Z',
      }),
      kit.drawTrees(scene, 'bush', '250,712,60 510,716,50 40,880,130'),
      kit.drawRocks(scene, '450,780,20 236,800,24 420,870,26'),
      kit.drawFlowers(scene, { left: 480, right: 700, count: 20 }),
    ];
  },
);
