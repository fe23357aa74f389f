import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const station = kit.defineScene(
  { palette: 'day', horizon: 530, sun: [1000, 160] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 720, scale: 42, yaw: 32 });
    const hall = kit.createView(scene, { x: 290, y: 610, scale: 22, yaw: 32 });
    const windows = { rows: 2, shape: 'round', spacing: 3, frame: COLORS.sand };
    return [
      kit.drawSky(scene, '200,200,100 760,230,80'),
      kit.drawForest(scene, { y: 570, size: 130 }),
      kit.drawMeadow(scene, { y: 566 }),
      kit.drawBlock(hall, {
        width: 28,
        depth: 9,
        height: 8,
        bands: [4],
        windows,
        roof: { height: 4, hip: 3, color: COLORS.slate },
      }),
      kit.drawBlock(hall, {
        x: 9,
        y: -1.5,
        width: 9,
        depth: 3,
        height: 12,
        windows: { ...windows, top: 8 },
        openings: [ROUND_PORTAL],
        roof: { height: 4, isGableInFront: true, color: COLORS.slate },
      }),
      kit.drawClock(kit.moveView(hall, { y: -1.5 }), { x: 13.5, z: 10, radius: 1.3 }),
      kit.drawBlock(view, {
        x: -24,
        y: 1.8,
        width: 90,
        depth: 9,
        height: 0.7,
        color: COLORS.concrete,
      }),
      kit.drawGround(
        scene,
        kit.projectOutline(view, '-20,-2.6,0 66,-2.6,0 66,1.8,0 -20,1.8,0'),
        COLORS.stone,
      ),
      kit.mapRange(80, (index) =>
        kit.drawBeam(view, `${index - 18},-1.4,0 ${index - 18},1.4,0`, COLORS.timber, 0.14),
      ),
      [-0.9, 0.9].map((y) =>
        kit.drawPanel(view, `-20,${y},0 66,${y},0 66,${y},0.14 -20,${y},0.14`, COLORS.steel),
      ),
      kit.drawLamp(scene, kit.projectSprite(view, [-9, 5, 0.7], 5)),
      [-6, -4.8, -1.5].map((x) =>
        kit.drawPerson(scene, {
          ...kit.projectSprite(view, [x, 3.5, 0.7], 1.75),
          hasBackpack: true,
        }),
      ),
      kit.drawRailcar(view),
      kit.drawFlowers(scene, { left: 600 }),
    ];
  },
);
