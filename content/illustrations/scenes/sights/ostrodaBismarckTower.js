import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const ostrodaBismarckTower = kit.defineScene(
  { palette: 'autumn', horizon: 600, sun: [900, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 590, y: 700, scale: 22, yaw: 28 });
    const slits = {
      rows: 3,
      bottom: 4,
      spacing: 6,
      width: 0.7,
      height: 1.8,
      shape: 'round',
      frame: COLORS.concrete,
    };
    const stone = { color: COLORS.stone };
    return [
      kit.drawSky(scene, '300,190,90 930,190,80'),
      kit.drawLake(scene, 612, kit.drawForest(scene, { y: 614, size: 44, haze: 0.5 })),
      kit.drawSailboat(scene, { x: 860, y: 650, size: 70 }),
      kit.drawMeadow(scene, { outline: 'M0 640Q500 650 1200 720V900H0Z' }),
      kit.drawGround(scene, 'M580 704H680Q760 790 700 900H420Q620 790 580 704Z'),
      kit.drawShadow(view, { x: -4, y: -4, width: 8, depth: 8 }),
      kit.drawTower(view, { ...stone, radius: 3.2, height: 17, windows: slits }),
      kit.drawTower(view, {
        ...stone,
        radius: 3.9,
        height: 4.6,
        bands: [4.3],
        openings: [ROUND_PORTAL],
      }),
      kit.drawTower(view, {
        ...stone,
        z: 17,
        radius: 2,
        sides: 8,
        height: 5,
        hasBattlements: true,
      }),
      kit.drawTower(view, { ...stone, z: 16.5, radius: 3.6, height: 2, bands: [0] }),
      kit.parsePoints('-3.2,3.2 3.2,-3.2 -3.2,-3.2').map(([x, y]) =>
        kit.drawTower(view, {
          ...stone,
          x,
          y,
          z: 16,
          radius: 0.8,
          sides: 8,
          height: 3.8,
          spire: { height: 1.4, color: COLORS.slate },
        }),
      ),
      kit.drawTrees(scene, 'lime', '320,690,350'),
      kit.drawTrees(scene, 'oak', '90,760,520 1150,780,470'),
      kit.drawBench(scene, { x: 860, y: 790, size: 50 }),
      kit.drawPeople(scene, '620,800,96 580,812,66'),
    ];
  },
);
