import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const kamieniecPalace = kit.defineScene(
  { palette: 'autumn', horizon: 570, sun: [930, 240] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 634, scale: 19 });
    const opening = { spacing: 2.9, width: 1.3, height: 3, frame: '#8a6a58' };
    // The roof is gone, so the sky shows through the upper floor.
    const emptyWindows = [
      { ...opening, top: 5.4, color: '#43363c' },
      { ...opening, bottom: 5.4, color: '#cfe8e0' },
    ];
    const walls = {
      color: '#dcbf9c',
      height: 11,
      depth: 10,
      bands: [5.3, 10.6],
      windows: emptyWindows,
    };
    const exposedBrick = [
      '-12,0,11 -6,0,11 -7,0,9.8 -9,0,10 -10,0,9.4',
      '6,0,0 12,0,0 12,0,1 9,0,0.7 7,0,1.2',
      '-21,-8,11 -16,-8,11 -18,-8,9.8 -21,-8,9.4',
      '15,-8,5 21,-8,4.6 21,-8,6.4 18,-8,6',
    ];
    return [
      kit.drawSky(scene, '270,220,120 640,170,60'),
      kit.drawForest(scene, { y: 618, size: 200, haze: 0.45 }),
      kit.drawMeadow(scene, { y: 612 }),
      kit
        .parsePoints('-15,16 -9,17.5 8,17 14,15')
        .map(([x, height]) => kit.drawBlock(view, { x, y: 4, width: 1.5, depth: 1.5, height })),
      kit.drawTrees(scene, 'birch', '380,450,110 810,450,90'),
      kit.drawBlock(view, { ...walls, x: -14, width: 28 }),
      kit.drawBlock(view, {
        ...walls,
        x: -4.5,
        y: -1,
        width: 9,
        height: 12,
        openings: [{ ...ROUND_PORTAL, height: 4.4, color: COLORS.steel }],
      }),
      kit.drawPanel(view, '-5,-1,12 5,-1,12 2.4,-1,13.8 1.6,-1,13.2 0,-1,15.2', '#cfae88'),
      [-21, 12].map((x) => kit.drawBlock(view, { ...walls, x, y: -8, width: 9, depth: 18 })),
      exposedBrick.map((patch) => kit.drawPanel(view, patch, COLORS.brick, 0.85)),
      kit.drawGround(scene, 'M570 632H630L760 900H440Z'),
      kit.drawTrees(scene, 'bush', '190,656,60 430,646,34 940,654,52'),
      kit.drawMist(scene, { y: 640, height: 80, opacity: 0.3 }),
      [390, 810].map((x) =>
        kit.drawTower(kit.createView(scene, { x, y: 830, scale: 44 }), {
          radius: 0.6,
          height: 3.4,
          color: walls.color,
          bands: [3],
          spire: { height: 0.6, shape: 'dome', color: COLORS.stone },
        }),
      ),
      [-10, 836].map((x) =>
        kit.drawRailing(kit.createView(scene, { x, y: 830, scale: 44 }), {
          length: 8.5,
          height: 2.2,
          spacing: 0.35,
        }),
      ),
      kit.drawFlock(scene, { x: 690, y: 280 }),
      kit.drawFlowers(scene, { right: 420, colors: [COLORS.red, COLORS.white] }),
      kit.drawFlowers(scene, { left: 780, colors: [COLORS.red, COLORS.white] }),
    ];
  },
);
