import * as kit from '../../kit/index.js';

const { GOTHIC_PORTAL, ROUND_PORTAL } = kit;

export const paslekCastle = kit.defineScene(
  { palette: 'day', horizon: 620, sun: [180, -30] },
  (scene) => {
    const view = kit.createView(scene, { x: 370, y: 590, scale: 14, yaw: -16 });
    const walls = { color: '#f3dfba', windows: { rows: 3, spacing: 3.4 } };
    const tower = {
      ...walls,
      radius: 3.8,
      sides: 12,
      height: 16,
      windows: { rows: 3, width: 0.8, height: 1.8 },
      spire: { height: 8 },
    };
    return [
      kit.drawSky(scene, '190,290,110 1000,230,130'),
      kit.drawForest(scene, { y: 660, size: 170 }),
      kit.drawMeadow(scene, { outline: 'M0 680Q200 580 400 578H820Q1000 590 1200 680V900H0Z' }),
      kit.drawBlock(view, {
        ...walls,
        y: 2,
        width: 34,
        depth: 22,
        height: 13,
        openings: [ROUND_PORTAL],
        roof: { height: 9, hip: 7, dormerCount: 5 },
      }),
      [0, 34].map((x) => kit.drawTower(view, { ...tower, x })),
      kit.drawBlock(kit.createView(scene, { x: -10, y: 700, scale: 17, yaw: 4 }), {
        width: 76,
        depth: 1,
        height: 4,
        hasBattlements: true,
        openings: [{ ...GOTHIC_PORTAL, height: 3.4, width: 2.4 }],
      }),
      kit.drawGround(scene, 'M590 698H640Q660 780 860 900H540Q600 790 590 698Z'),
      kit.drawTrees(scene, 'oak', '100,770,360 1120,780,330'),
      kit.drawTrees(scene, 'bush', '330,716,50 850,712,44'),
      kit.drawPeople(scene, '650,790,-76 686,798,-68'),
      kit.drawFlock(scene, { x: 540, y: 190 }),
      kit.drawFlowers(scene, { right: 500 }),
    ];
  },
);
