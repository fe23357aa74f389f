import * as kit from '../../kit/index.js';

export const walking = kit.defineScene(
  { palette: 'autumn', horizon: 480, sun: [720, 260] },
  (scene) => [
    kit.drawSky(scene, '420,190,90'),
    kit.drawLake(scene, 500, [
      kit.drawHills(scene, { y: 500 }),
      kit.drawForest(scene, { y: 502, size: 70, haze: 0.4 }),
    ]),
    kit.drawMeadow(scene, { outline: 'M0 560Q500 640 1200 580V900H0Z' }),
    kit.drawGround(scene, 'M1200 610Q700 640 400 700Q150 760 60 900H560Q600 740 1200 640Z'),
    kit.drawTrees(scene, 'birch', '260,640,430 1010,610,380'),
    kit.drawSignpost(scene, { x: 830, y: 640, size: 230 }),
    kit.drawPeople(scene, '630,690,230 510,722,260 420,760,170'),
    kit.drawTrees(scene, 'oak', '40,720,620 1200,760,600'),
    kit.drawRocks(scene, '820,820,50 890,830,28'),
    kit.drawTrees(scene, 'bush', '1100,920,110'),
  ],
);
