import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const zagadkaGuardGate = kit.defineScene(
  { palette: 'morning', horizon: 390, sun: [480, 170] },
  (scene) => {
    const view = kit.createView(scene, { x: 590, y: 630, scale: 58, yaw: 94 });
    const bridge = kit.moveView(view, { x: 22, y: 10, yaw: -90 });
    return [
      kit.drawSky(scene, '740,200,70'),
      kit.drawMeadow(scene, { shade: 0.08 }),
      kit.drawGuardGate(view),
      kit.drawForest(scene, { y: 406, size: 110, haze: 0.6, kinds: ['spruce', 'pine'] }),
      [13, -13].map((y) =>
        kit.drawAvenue(view, {
          start: 30,
          end: 130,
          y,
          z: 1.3,
          height: 16,
          kinds: ['spruce', 'pine'],
        }),
      ),
      kit.drawMist(scene, { y: 430 }),
      [1, 6, 14, 19].map((x) =>
        kit.drawBeam(
          bridge,
          `${x},0,0.2 ${x},0,4.4 ${x - 1.4},0,4.4 ${x},0,2.6 ${x + 1.4},0,4.4`,
          COLORS.timber,
          0.3,
        ),
      ),
      kit.drawBlock(bridge, {
        x: -6,
        z: 4.4,
        width: 32,
        depth: 3,
        height: 0.45,
        color: COLORS.plank,
      }),
      kit.drawRailing(kit.moveView(bridge, { x: -6, z: 4.8 }), {
        length: 32,
        color: COLORS.timber,
        thickness: 0.14,
      }),
      kit.drawPerson(scene, kit.projectSprite(bridge, [11, 0.5, 4.85], 1.8)),
      kit.drawTrees(scene, 'lime', '70,570,480 1110,570,500'),
      kit.drawWader(scene, { x: 300, y: 660, size: 130 }),
      kit.drawLilies(scene, { x: 700, y: 840, count: 18, spread: 200 }),
    ];
  },
);
