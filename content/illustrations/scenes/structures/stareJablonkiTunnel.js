import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const stareJablonkiTunnel = kit.defineScene(
  { palette: 'golden', horizon: 590, sun: [1010, 150] },
  (scene) => {
    const view = kit.createView(scene, { x: 380, y: 690, scale: 34 });
    const arches = [{ x: 6.5, width: 6.4, height: 6 }];
    const drawPortal = (origin) =>
      kit.drawArcade(origin, {
        width: 13,
        height: 8,
        depth: 26,
        color: COLORS.brick,
        bands: [7.7],
        arches,
      });
    const beyond = kit.drawForest(scene, { y: 620, left: 480, right: 720, size: 50, haze: 0.5 });
    return [
      kit.drawSky(scene, '330,140,80'),
      kit.drawLake(scene, 620, beyond, drawPortal(kit.mirrorView(view))),
      kit.drawForest(scene, { y: 380, size: 190, haze: 0.35, kinds: ['pine', 'spruce'] }),
      kit.drawRailcar(kit.createView(scene, { x: 290, y: 366, scale: 22 })),
      kit.drawMeadow(scene, {
        outline: 'M0 360H1200V760Q980 740 820 692V430H382V692Q220 740 0 760Z',
        shade: 0.1,
      }),
      kit.drawRect(0, 356, 1200, 12, kit.applyLight(scene, COLORS.stone)),
      drawPortal(view),
      kit.drawTrees(scene, 'bush', '320,700,80 890,704,86 220,560,50 960,520,44'),
      kit.drawTrees(scene, 'birch', '100,740,430 1110,740,400'),
      kit.drawKayak(scene, { x: 480, y: 780, size: 100 }),
      kit.drawLilies(scene, { x: 820, y: 830 }),
    ];
  },
);
