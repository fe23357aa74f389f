import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const karnityEmbankment = kit.defineScene(
  { palette: 'day', horizon: 230, sun: [980, -40] },
  (scene) => {
    const view = kit.createView(scene, { x: 560, y: 620, scale: 30, yaw: 72 });
    const canal = kit.moveView(view, { z: 2 });
    const shipView = kit.moveView(canal, { yaw: 180 });
    const getStrip = (halfWidth, z) =>
      kit.projectOutline(
        view,
        `-40,${halfWidth},${z} 500,${halfWidth},${z} 500,${-halfWidth},${z} -40,${-halfWidth},${z}`,
      );
    return [
      kit.drawSky(scene, '240,120,80 820,100,60'),
      kit.drawLake(scene, 276, [
        kit.drawHills(scene, { y: 270 }),
        kit.drawForest(scene, { y: 278, size: 70, haze: 0.4 }),
      ]),
      kit.drawSailboat(scene, { x: 150, y: 420, size: 90, color: COLORS.red }),
      kit.drawPath(getStrip(13.5, 0), COLORS.sand),
      kit.drawMeadow(scene, { outline: getStrip(13, 0), shade: 0.3 }),
      kit.drawMeadow(scene, { outline: getStrip(8.5, 2.4) }),
      kit.drawGround(
        scene,
        kit.projectOutline(view, '-40,-6,2.4 500,-6,2.4 500,-7.4,2.4 -40,-7.4,2.4'),
      ),
      kit.drawPerson(scene, kit.projectSprite(view, [-9, -6.7, 2.4], 1.8)),
      kit.drawPath(getStrip(4.7, 2.2), COLORS.sand),
      kit.drawWater(scene, {
        outline: getStrip(4.3, 2),
        reflection: kit.drawShip(kit.mirrorView(shipView, 2)),
      }),
      kit.drawAvenue(view, {
        start: 4,
        end: 400,
        y: 10,
        z: 1.5,
        spacing: 22,
        height: 8,
        kinds: ['lime', 'birch', 'oak'],
      }),
      kit.drawAvenue(view, {
        start: 20,
        end: 400,
        y: -11,
        z: 1,
        spacing: 26,
        height: 6,
        kinds: ['lime', 'oak'],
      }),
      kit.drawWake(shipView),
      kit.drawShip(shipView),
      kit.drawKayak(scene, { x: 1110, y: 640, size: 56, color: COLORS.yellow }),
      kit.drawFlock(scene, { x: 60, y: 520, color: COLORS.white }),
    ];
  },
);
