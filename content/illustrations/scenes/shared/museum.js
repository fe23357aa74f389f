import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const museum = kit.defineScene(
  { palette: 'day', horizon: 600, sun: [300, -90] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 660, scale: 24 });
    const columns = [-6, -3.6, -1.2, 1.2, 3.6, 6];
    const banners = [-10.4, 8.6].map((x) => [
      kit.drawPanel(
        view,
        `${x},0,9 ${x + 1.8},0,9 ${x + 1.8},0,3 ${x + 0.9},0,3.7 ${x},0,3`,
        x < 0 ? COLORS.blue : COLORS.red,
      ),
      kit.drawPanel(view, kit.createArc(x + 0.9, 7, 0.55), COLORS.yellow),
    ]);
    return [
      kit.drawSky(scene, '220,230,120 980,190,90'),
      kit.drawForest(scene, { y: 645, size: 210, haze: 0.2 }),
      kit.drawPaving(scene, 642),
      kit.drawBlock(view, {
        x: -16,
        width: 32,
        depth: 12,
        height: 10.5,
        color: '#eab98a',
        bands: [1.2, 9.9],
        windows: { rows: 2, bottom: 1.4, top: 9.6, spacing: 4, shape: 'round', width: 1.3 },
        openings: [{ ...ROUND_PORTAL, z: 1.2 }],
        roof: { height: 4, hip: 5, color: COLORS.copper },
      }),
      banners,
      kit.drawPanel(view, kit.createUprightRect(-6.6, 0, 13.8, 10), '#2a2440', 0.35),
      kit.mapRange(4, (step) =>
        kit.drawBlock(view, {
          x: -9 + step * 0.5,
          y: -6 + step * 0.7,
          z: step * 0.3,
          width: 18 - step,
          depth: 6 - step * 0.7,
          height: 0.3,
          color: COLORS.concrete,
        }),
      ),
      columns.map((x) =>
        kit.drawTower(view, {
          x,
          y: -3,
          z: 1.2,
          radius: 0.48,
          sides: 10,
          height: 8.2,
          color: COLORS.white,
        }),
      ),
      kit.drawBlock(view, {
        x: -7,
        y: -3.6,
        z: 9.4,
        width: 14,
        depth: 4,
        height: 1.4,
        color: COLORS.plaster,
        roof: { height: 3.4, isGableInFront: true, color: COLORS.copper },
      }),
      kit.drawTrees(scene, 'lime', '90,760,380 1110,760,380'),
      kit.drawBench(scene, { x: 270, y: 770, size: 56 }),
      kit.drawPeople(scene, '520,700,54 700,790,-104 744,794,-68 840,716,-62'),
    ];
  },
);
