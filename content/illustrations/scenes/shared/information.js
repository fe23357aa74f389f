import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const information = kit.defineScene(
  { palette: 'morning', horizon: 540, sun: [960, 220] },
  (scene) => {
    const view = kit.createView(scene, { x: 620, y: 650, scale: 48, yaw: 24 });
    return [
      kit.drawSky(scene, '260,220,110 640,140,60'),
      kit.drawTownHouses(kit.createView(scene, { x: -30, y: 590, scale: 11 }), {
        count: 17,
        seed: 2,
      }),
      kit.drawMist(scene, { y: 520, height: 300, opacity: 0.6 }),
      kit.drawPaving(scene, 590),
      kit.drawTrees(scene, 'lime', '1030,660,400 110,700,440'),
      kit.drawShadow(view, { width: 6, depth: 4, height: 2 }),
      kit.drawBlock(view, {
        width: 6,
        depth: 4,
        height: 3.3,
        color: COLORS.plank,
        windows: { spacing: 2.6, width: 1.9, height: 1.4, bottom: 0.5 },
        roof: { height: 1.6, hip: 2, color: COLORS.slate },
      }),
      kit.drawStroke('M560 690V400', COLORS.steel, 9),
      kit.drawCircle(560, 350, 80, COLORS.white),
      kit.drawCircle(560, 350, 71, COLORS.blue),
      kit.drawCircle(560, 312, 12, COLORS.white),
      kit.drawPath('M540 336H571V386H582V398H538V386H549V348H540Z', COLORS.white),
      kit.drawBoard(scene, { x: 370, y: 710, size: 230 }),
      kit.drawPeople(scene, '520,770,-190 610,780,-124', 'point'),
      kit.drawSignpost(scene, { x: 950, y: 760, size: 250 }),
    ];
  },
);
