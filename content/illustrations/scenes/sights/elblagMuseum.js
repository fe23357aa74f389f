import * as kit from '../../kit/index.js';

const { COLORS, LANCET_WINDOWS, ROUND_PORTAL } = kit;

export const elblagMuseum = kit.defineScene(
  { palette: 'autumn', horizon: 590, sun: [1000, 170] },
  (scene) => {
    const view = kit.createView(scene, { x: 370, y: 660, scale: 18, yaw: 26 });
    const drawSchool = (origin) => [
      kit.drawBlock(origin, {
        width: 32,
        depth: 12,
        height: 13,
        color: '#f0d3a0',
        bands: [4.3, 12.5],
        windows: { rows: 3, spacing: 2.9 },
        openings: [ROUND_PORTAL],
        roof: { height: 6.5, hip: 4, dormerCount: 5 },
      }),
      [10, 20.2].map((x) =>
        kit.drawPanel(
          origin,
          `${x},-0.2,12 ${x + 1.8},-0.2,12 ${x + 1.8},-0.2,5 ${x},-0.2,5`,
          COLORS.red,
        ),
      ),
    ];
    return [
      kit.drawSky(scene, '220,230,120 700,160,60'),
      kit.drawForest(scene, { y: 630, size: 150 }),
      kit.drawMeadow(scene, { y: 624 }),
      kit.drawBlock(view, {
        x: 36,
        width: 20,
        depth: 10,
        height: 7,
        windows: { ...LANCET_WINDOWS, rows: 2 },
        roof: { height: 7, gable: 'stepped' },
      }),
      drawSchool(view),
      kit.drawTrees(scene, 'lime', '130,700,380'),
      kit.drawWater(scene, { y: 720, reflection: drawSchool(kit.mirrorView(view, -2)) }),
      kit.drawQuay(kit.createView(scene, { x: 0, y: 750, scale: 26 }), {
        x: 0,
        width: 47,
        height: 1.2,
      }),
      kit.drawPeople(scene, '520,700,56 548,702,40 820,698,-54'),
      kit.drawSwans(scene, '380,830,50'),
    ];
  },
);
