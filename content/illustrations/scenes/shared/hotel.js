import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const hotel = kit.defineScene(
  { palette: 'dusk', horizon: 560, sun: [1040, 470] },
  (scene) => {
    const view = kit.createView(scene, { x: 400, y: 630, scale: 21, yaw: 26 });
    const walls = {
      color: COLORS.plaster,
      height: 10,
      bands: [3.3],
      windows: { rows: 3, spacing: 2.7, width: 1.3 },
    };
    const drawHotel = (origin) => [
      kit.drawBlock(origin, {
        ...walls,
        width: 25,
        depth: 11,
        roof: { height: 5, hip: 3.5, color: COLORS.darkTile, dormerCount: 6 },
      }),
      kit.drawBlock(origin, {
        ...walls,
        x: 8.3,
        y: -1.5,
        width: 8.4,
        depth: 3,
        height: 11,
        openings: [{ width: 2.6, height: 3, shape: 'round' }],
        roof: { height: 4.5, gable: 'curved', isGableInFront: true, color: COLORS.darkTile },
      }),
      [3.9, 7.4].map((z) =>
        kit.drawRailing(kit.moveView(origin, { x: 9, y: -2.4, z }), { length: 7, spacing: 0.4 }),
      ),
      kit.drawFace(
        origin,
        kit.parsePoints('10,-4,2.9 15,-4,2.9 15,-1.5,3.8 10,-1.5,3.8'),
        COLORS.red,
      ),
    ];
    return [
      kit.drawSky(scene, '190,250,90 880,200,110'),
      kit.drawHills(scene, { y: 600 }),
      kit.drawForest(scene, { y: 612, right: 900, size: 180, haze: 0.2 }),
      kit.drawMeadow(scene, { y: 606 }),
      drawHotel(view),
      kit.drawPool(scene, {
        y: 660,
        outline: 'M0 690Q600 660 1200 676V900H0Z',
        reflection: drawHotel(kit.mirrorView(view, -1)),
      }),
      [330, 530, 800, 940].map((x) => kit.drawLamp(scene, { x, y: 655, size: 100 })),
      kit.drawPeople(scene, '690,652,-48 714,654,-44'),
      kit.drawTrees(scene, 'lime', '130,670,360'),
      kit.drawReeds(scene, { left: 980, right: 1210 }),
    ];
  },
);
