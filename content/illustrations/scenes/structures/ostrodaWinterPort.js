import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const ostrodaWinterPort = kit.defineScene(
  { palette: 'winter', horizon: 440, sun: [230, 300] },
  (scene) => {
    const view = kit.createView(scene, { x: 560, y: 660, scale: 29, yaw: -26 });
    const yard = kit.createView(scene, { x: 560, y: 505, scale: 16, yaw: -20 });
    const berths = [kit.moveView(view, { x: 3, y: 12 }), view];
    const { random } = scene;
    return [
      kit.drawSky(scene, '520,190,100 1000,220,90'),
      kit.drawForest(scene, { y: 476, size: 140, kinds: ['spruce', 'birch', 'lime'] }),
      kit.drawMeadow(scene, { y: 472 }),
      kit.drawBlock(yard, {
        width: 24,
        depth: 11,
        height: 6,
        windows: { shape: 'round', width: 1.5, spacing: 3.4 },
        roof: { height: 4.5, color: COLORS.white },
      }),
      kit.drawBlock(yard, { x: 18, y: 3, z: 8.5, width: 1.2, depth: 1.2, height: 5 }),
      kit.drawWater(scene, {
        y: 520,
        outline: 'M0 524L1200 556V800Q900 860 600 830T0 800Z',
        reflection: kit.drawShip(kit.mirrorView(view)),
      }),
      berths.map((berth, index) =>
        kit.drawShip(berth, { hasPassengers: false, color: index ? COLORS.blue : COLORS.red }),
      ),
      kit.drawPath(
        'M90 740l90-18l70 16l-50 20ZM900 770l110-22l90 18l-80 26ZM290 780l60-10l40 12l-56 10Z',
        COLORS.white,
        0.85,
      ),
      kit.drawTrees(scene, 'spruce', '1130,560,360 60,530,260'),
      kit.drawSwans(scene, '180,650,44'),
      kit.mapRange(170, () =>
        kit.drawCircle(random(0, 1200), random(0, 900), random(1.5, 4), COLORS.white, 0.8),
      ),
    ];
  },
);
