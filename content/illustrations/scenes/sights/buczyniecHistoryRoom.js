import * as kit from '../../kit/index.js';

export const buczyniecHistoryRoom = kit.defineScene(
  { palette: 'golden', horizon: 540, sun: [1040, 300] },
  (scene) => {
    const view = kit.createView(scene, { x: 330, y: 670, scale: 35, yaw: 20 });
    return [
      kit.drawSky(scene, '240,190,100 820,150,70'),
      kit.drawForest(scene, { y: 585, size: 190 }),
      kit.drawMeadow(scene, { y: 580 }),
      kit.drawGround(scene, 'M560 660H780Q860 760 800 900H400Q600 780 560 660Z'),
      kit.drawShadow(view, { width: 19, depth: 9, height: 3 }),
      kit.drawArcadedHouse(view),
      kit.drawTrees(scene, 'lime', '90,700,460'),
      kit.drawSheave(kit.createView(scene, { x: 270, y: 790, scale: 38, yaw: 16 })),
      kit.drawBoard(scene, { x: 990, y: 710, size: 130 }),
      kit.drawPeople(scene, '680,760,100 634,776,70 800,690,-66'),
      kit.drawFlowers(scene, { left: 840 }),
    ];
  },
);
