import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const forest = kit.defineScene(
  { palette: 'day', horizon: 520, sun: [680, 130] },
  (scene) => [
    kit.drawSky(scene, '500,260,50'),
    kit.drawForest(scene, { y: 550, size: 280, haze: 0.65 }),
    kit.drawMeadow(scene, { y: 545, shade: 0.1 }),
    kit.drawGround(scene, 'M620 548H650Q560 610 700 690T760 900H400Q600 790 540 700T620 548Z'),
    kit.drawTrees(scene, 'spruce', '400,590,400 850,585,380 980,610,500', 0.3),
    kit.drawTrees(scene, 'lime', '250,630,560', 0.15),
    kit.drawSunbeams(scene),
    kit.drawDeer(scene, { x: 590, y: 660, size: 190 }),
    kit.drawTrees(scene, 'oak', '20,790,820 1190,780,780'),
    kit.drawRocks(scene, '880,790,46 940,800,26'),
    kit.drawTrees(scene, 'bush', '150,910,130 1080,920,120'),
    kit.drawFlowers(scene, { left: 220, right: 420, count: 20, colors: [COLORS.white] }),
  ],
);
