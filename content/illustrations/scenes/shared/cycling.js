import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const cycling = kit.defineScene(
  { palette: 'day', horizon: 470, sun: [230, 200] },
  (scene) => [
    kit.drawSky(scene, '640,190,130 1050,300,70'),
    kit.drawHills(scene, { y: 480 }),
    kit.drawFields(scene, 680),
    kit.drawForest(scene, { y: 486, size: 44, haze: 0.5 }),
    kit.drawMeadow(scene, { outline: 'M0 640Q600 560 1200 570V900H0Z' }),
    kit.drawTrees(scene, 'poplar', '1120,590,280 1020,592,320 900,598,360'),
    kit.drawTrees(scene, 'oak', '110,650,300'),
    kit.drawGround(scene, 'M0 700Q600 630 1200 606V650Q600 720 0 830Z'),
    kit.drawCyclist(scene, { x: 740, y: 668, size: 200, color: COLORS.yellow, rotation: -5 }),
    kit.drawCyclist(scene, { x: 460, y: 712, size: 250, rotation: -6 }),
    kit.drawFlock(scene, { x: 400, y: 300 }),
    kit.drawFlowers(scene, {
      count: 130,
      colors: [COLORS.red, COLORS.red, '#5a7ff0', COLORS.white],
    }),
  ],
);
