import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const village = kit.defineScene(
  { palette: 'day', horizon: 520, sun: [960, 170] },
  (scene) => {
    const view = kit.createView(scene, { x: 420, y: 630, scale: 25, yaw: 28 });
    const distance = kit.createView(scene, { x: 900, y: 560, scale: 9, yaw: 30 });
    return [
      kit.drawSky(scene, '230,230,130 680,170,70'),
      kit.drawHills(scene, { y: 540 }),
      kit.drawForest(scene, { y: 552, size: 90, haze: 0.4 }),
      kit.drawMeadow(scene, { y: 548 }),
      kit.drawTower(distance, {
        x: 14,
        y: 10,
        radius: 2.6,
        height: 14,
        windows: { bottom: 9, shape: 'round' },
        spire: { height: 9 },
      }),
      kit.drawCottage(distance, { x: 12, color: COLORS.brick }),
      kit.drawCottage(distance, { roofColor: COLORS.thatch }),
      kit.drawTrees(scene, 'oak', '190,620,320'),
      kit.drawShadow(view, { width: 19, depth: 9, height: 4 }),
      kit.drawArcadedHouse(view),
      kit.drawStroke('M850 650V420', COLORS.timber, 7),
      kit.drawWader(scene, { kind: 'stork', x: 850, y: 416, size: 84, isFlipped: true }),
      kit.drawPath('M812 408H888Q880 434 850 434T812 408Z', COLORS.timber),
      kit.drawGround(scene, 'M0 800Q600 740 1200 640V680Q700 800 300 900H0Z'),
      kit.drawRailing(kit.createView(scene, { x: 0, y: 740, scale: 48, yaw: 24 }), {
        length: 11,
        color: COLORS.white,
        spacing: 0.4,
        thickness: 0.12,
      }),
      kit.drawCyclist(scene, { x: 700, y: 760, size: 110 }),
      kit.drawFlowers(scene, { left: 560, count: 80 }),
    ];
  },
);
