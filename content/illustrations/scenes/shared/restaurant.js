import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const restaurant = kit.defineScene(
  { palette: 'golden', horizon: 540, sun: [1050, 420] },
  (scene) => {
    const view = kit.createView(scene, { x: 250, y: 640, scale: 40, yaw: 12 });
    const awning = kit.mapRange(16, (index) => {
      const [left, right] = [index * 0.9, (index + 1) * 0.9];
      return kit.drawPanel(
        view,
        `${left},0,4.2 ${right},0,4.2 ${right},-2,3.3 ${right},-2,3 ${left},-2,3 ${left},-2,3.3`,
        index % 2 ? COLORS.plaster : '#2a7f6e',
      );
    });
    return [
      kit.drawSky(scene, '180,180,80 960,220,100'),
      kit.drawLake(scene, 560, kit.drawForest(scene, { y: 562, size: 60, haze: 0.45 })),
      kit.drawPaving(scene, 625),
      kit.drawTrees(scene, 'oak', '130,640,420'),
      kit.drawBlock(view, {
        width: 14.4,
        depth: 8,
        height: 4,
        windows: { spacing: 2.8, width: 1.8, height: 2, top: 3.4 },
        openings: [{ ...ROUND_PORTAL, width: 1.9, height: 2.9 }],
      }),
      kit.drawBlock(view, {
        z: 4,
        width: 14.4,
        depth: 8,
        height: 2.6,
        color: COLORS.plaster,
        hasTimberFrame: true,
        windows: { spacing: 3.6, width: 0.9 },
        roof: { height: 3.8, hip: 2, dormerCount: 3 },
      }),
      awning,
      kit.drawLamp(scene, { x: 1130, y: 720, size: 330 }),
      kit.drawGarland(scene, [790, 390], [1130, 440]),
      kit.drawCafeTable(scene, { x: 900, y: 730, size: 220, color: COLORS.yellow }),
      kit.drawPeople(scene, '560,720,130 740,700,-116'),
      kit.drawCafeTable(scene, { x: 350, y: 810, size: 290 }),
      kit.drawTrees(scene, 'bush', '30,920,120 1170,930,110'),
    ];
  },
);
