import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const zielonaLock = kit.defineScene(
  { palette: 'morning', horizon: 270, sun: [680, 100] },
  (scene) => {
    const view = kit.createView(scene, { x: 620, y: 510, scale: 37, yaw: 86 });
    return [
      kit.drawSky(scene, '440,110,60'),
      kit.drawMeadow(scene, { shade: 0.06 }),
      kit.drawLock(view, { height: 2, gateColor: '#3f7a5a', isFull: true }),
      kit.drawForest(scene, { y: 290, size: 90, haze: 0.5 }),
      [13, -13].map((y) =>
        kit.drawAvenue(view, { start: 6, end: 150, y, z: 2, spacing: 12, height: 11 }),
      ),
      kit.drawCottage(kit.createView(scene, { x: 110, y: 480, scale: 25, yaw: 14 }), {
        color: COLORS.brick,
      }),
      kit.drawWader(scene, { x: 900, y: 560, size: 100, isFlipped: true }),
      kit.drawSunbeams(scene),
      kit.drawKayak(scene, { x: 560, y: 730, size: 115, color: COLORS.yellow }),
      kit.drawLilies(scene, { x: 340, y: 840 }),
    ];
  },
);
