import * as kit from '../../kit/index.js';

const { COLORS, LANCET_WINDOWS } = kit;

export const elblagChurchPath = kit.defineScene(
  { palette: 'golden', horizon: 610, sun: [640, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 860, scale: 120 });
    const wall = {
      width: 46,
      height: 8,
      color: COLORS.brick,
      windows: { rows: 2, spacing: 4, width: 0.9, height: 1.5, shape: 'round', frame: COLORS.sand },
    };
    const drawBrace = (y) => {
      const brace = kit.moveView(view, { y });
      const span = [
        ...kit.createArc(0, 2.4, 2, 180, 0),
        ...kit.parsePoints('2,0,4.9 0,0,5.5 -2,0,4.9'),
      ];
      return [
        kit.drawPanel(kit.moveView(brace, { y: 0.5 }), span, '#5c2a2a'),
        kit.drawPanel(brace, span, kit.mixColors(COLORS.darkBrick, scene.palette.haze, y / 40)),
        kit.mapRange(23, (index) =>
          kit.drawBeam(
            kit.moveView(brace, { z: 2.4, pitch: 24 + index * 6 }),
            '2.04,0,0 2.2,0,0',
            COLORS.sand,
            0.07,
            0.7,
          ),
        ),
        kit.drawBeam(brace, '-2,0,4.9 0,0,5.5 2,0,4.9', COLORS.tile, 0.2),
      ];
    };
    return [
      kit.drawSky(scene, '600,90,60'),
      kit.drawPaving(scene, 620),
      kit.drawTower(kit.createView(scene, { x: 600, y: 640, scale: 3 }), {
        radius: 6,
        height: 30,
        windows: { ...LANCET_WINDOWS, rows: 3 },
        spire: { height: 22, sides: 8, shape: 'tiered', color: COLORS.copper },
      }),
      kit.drawWall(kit.moveView(view, { x: -2, yaw: 90 }), wall),
      kit.drawWall(kit.moveView(view, { x: 2, y: 46, yaw: -90 }), wall),
      [20, 12, 5.5, 0.2].map(drawBrace),
      [-6, 2].map((x) =>
        kit.drawWall(kit.moveView(view, { x }), {
          width: 4,
          height: 8,
          color: x < 0 ? '#f2c46b' : '#8fb8b0',
          bands: [3.6],
          windows: { rows: 2, spacing: 4, width: 1.1, height: 1.9 },
        }),
      ),
      kit.drawPerson(scene, { ...kit.projectSprite(view, [0.4, 9, 0], 1.75), color: COLORS.white }),
      kit.drawPerson(scene, kit.projectSprite(view, [-0.3, 9, 0], 1.2)),
      kit.drawTrees(scene, 'bush', '170,890,120 1040,890,110'),
    ];
  },
);
