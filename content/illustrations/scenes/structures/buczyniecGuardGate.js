import * as kit from '../../kit/index.js';

export const buczyniecGuardGate = kit.defineScene(
  { palette: 'day', horizon: 340, sun: [200, -40] },
  (scene) => {
    const view = kit.createView(scene, { x: 620, y: 600, scale: 56, yaw: 85 });
    const shipView = kit.moveView(view, { x: 10, yaw: 180 });
    return [
      kit.drawSky(scene, '860,150,90'),
      kit.drawMeadow(scene, {}),

      kit.drawForest(scene, { y: 356, size: 90, haze: 0.45 }),
      [12, -12].map((y) =>
        kit.drawAvenue(view, {
          start: 14,
          end: 140,
          y,
          z: 1.3,
          spacing: 12,
          height: 11,
          kinds: ['lime', 'oak'],
        }),
      ),
      kit.drawGuardGate(view, {
        contents: kit.drawShip(shipView),
        reflection: kit.drawShip(kit.mirrorView(shipView)),
      }),
      kit.drawPeople(scene, '190,580,110'),
      kit.drawLilies(scene, { x: 360, y: 840 }),
    ];
  },
);
