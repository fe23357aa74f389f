import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const port = kit.defineScene({ palette: 'day', horizon: 480, sun: [950, -40] }, (scene) => {
  const view = kit.createView(scene, { x: 560, y: 610, scale: 25, yaw: 20 });
  const drawPort = (origin) => [
    kit.drawQuay(origin, { x: -34, width: 90 }),
    kit.drawShip(kit.moveView(origin, { x: -1, y: -2.4, yaw: 180 })),
  ];
  return [
    kit.drawSky(scene),
    kit.drawWater(scene, { reflection: drawPort(kit.mirrorView(view)) }),
    kit.drawMeadow(scene, { outline: 'M0 480H1200V560L0 600Z' }),
    kit.drawForest(scene, { y: 520, size: 130, haze: 0.3 }),
    kit.drawTownHouses(kit.createView(scene, { x: 330, y: 545, scale: 15, yaw: 20 }), {
      count: 6,
      seed: 1,
    }),
    kit.drawTrees(scene, 'lime', '200,562,250 70,566,200 1010,540,210'),
    drawPort(view),
    [-18, 14, 26].map((x) => kit.drawLamp(scene, kit.projectSprite(view, [x, 1, 1.5], 5))),
    [-15, -13.8, 11.5, 17, 18].map((x) =>
      kit.drawPerson(scene, kit.projectSprite(view, [x, 1, 1.5], 1.8)),
    ),
    kit.drawFlock(scene, { x: 240, y: 190, color: COLORS.white }),
    kit.drawSwans(scene, '840,770,-56 930,790,-44'),
  ];
});
