import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const malaRusLock = kit.defineScene(
  { palette: 'autumn', horizon: 210, sun: [150, -40] },
  (scene) => {
    const view = kit.createView(scene, { x: 590, y: 480, scale: 42, yaw: 94 });
    return [
      kit.drawSky(scene, '520,100,60'),
      kit.drawMeadow(scene, {}),
      kit.drawLock(view, {
        height: 2.2,
        wallColor: COLORS.brick,
        gateColor: COLORS.plank,
        isFull: true,
      }),
      kit.drawForest(scene, { y: 228, size: 80, haze: 0.5 }),
      [12, -12].map((y) =>
        kit.drawAvenue(view, {
          start: 4,
          end: 130,
          y,
          z: 2.2,
          spacing: 11,
          height: 11,
          kinds: ['birch', 'spruce', 'lime'],
        }),
      ),
      kit.drawPerson(scene, {
        ...kit.projectSprite(view, [-12.6, -5.8, 2.2], 1.8),
        pose: 'walk',
        isFlipped: true,
      }),
      kit.drawKayak(scene, { x: 660, y: 810, size: 125, color: COLORS.blue }),
    ];
  },
);
