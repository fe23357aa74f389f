import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const campsite = kit.defineScene(
  { palette: 'dusk', horizon: 470, sun: [800, 400] },
  (scene) => [
    kit.drawSky(scene, '420,240,90 960,190,80'),
    kit.drawLake(scene, 490, [
      kit.drawHills(scene, { y: 490, height: 70 }),
      kit.drawForest(scene, { y: 492, right: 560, size: 80, kinds: ['spruce'] }),
    ]),
    kit.drawMeadow(scene, { outline: 'M0 560Q500 560 800 600T1200 590V900H0Z' }),
    kit.drawTrees(scene, 'spruce', '230,600,380 80,680,580 1130,660,480'),
    kit.drawTent(scene, { x: 900, y: 630, size: 100, color: COLORS.copper, isFlipped: true }),
    kit.drawTent(scene, { x: 470, y: 660, size: 210, color: '#ff9a3c' }),
    kit.drawCampfire(scene, { x: 720, y: 740, size: 100 }),
    kit.drawPeople(scene, '830,740,-170 890,752,-112', 'stand'),
    kit.drawRocks(scene, '660,756,14 700,764,16 746,764,14 780,754,12 250,820,44'),
    kit.drawTrees(scene, 'bush', '60,920,130 1150,920,110'),
  ],
);
