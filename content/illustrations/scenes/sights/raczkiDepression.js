import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const raczkiDepression = kit.defineScene(
  { palette: 'day', horizon: 480, sun: [950, 170] },
  (scene) => [
    kit.drawSky(scene, '240,250,160 720,150,60 1050,350,70'),
    kit.drawMeadow(scene, {}),
    kit.drawFields(scene, 590),
    kit.drawForest(scene, { y: 486, size: 30, haze: 0.55 }),
    kit.drawWater(scene, { outline: 'M760 484H770L1200 760V900H1130Z' }),
    kit.drawTrees(scene, 'oak', '830,506,70 900,536,120 1010,590,200 1170,680,330'),
    kit.drawCows(scene, '150,640,60 320,610,-42'),
    kit.drawGround(scene, 'M380 730Q400 680 600 680T820 730Q800 780 600 780T380 730Z'),
    kit.drawEllipse(560, 728, 80, 9, scene.palette.foliageShade, 0.25),
    kit.mapRange(9, (index) =>
      kit.drawRect(578, 680 - index * 50, 44, 50, index % 2 ? COLORS.white : COLORS.red),
    ),
    kit.drawRect(578, 280, 12, 450, scene.palette.shade, 0.35),
    kit.drawRect(470, 236, 260, 110, COLORS.white),
    kit.drawRect(478, 244, 244, 94, COLORS.blue),
    [272, 296, 320].map((y) =>
      kit.drawStroke(`M500 ${y}q12.5-14 25 0${'t25 0'.repeat(7)}`, COLORS.white, 5),
    ),
    kit.drawPerson(scene, {
      x: 700,
      y: 740,
      size: 290,
      pose: 'point',
      isFlipped: true,
      hasBackpack: true,
      color: COLORS.yellow,
    }),
    kit.drawWader(scene, { kind: 'stork', x: 300, y: 790, size: 150 }),
    kit.drawFlowers(scene, { right: 1000, count: 80, colors: [COLORS.yellow, COLORS.white] }),
  ],
);
