import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const palace = kit.defineScene(
  { palette: 'autumn', horizon: 530, sun: [900, -80] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 600, scale: 17 });
    const wing = {
      color: '#f7dfae',
      height: 9,
      depth: 11,
      bands: [4.4, 8.6],
      windows: { rows: 2, spacing: 2.8 },
    };
    return [
      kit.drawSky(scene),
      kit.drawForest(scene, { y: 585, size: 220, haze: 0.22 }),
      kit.drawMeadow(scene, { y: 580 }),
      kit.drawGround(
        scene,
        'M230 596H970L1000 622L660 634Q880 690 860 760Q840 830 760 900H440Q360 830 340 760Q320 690 540 634L200 622Z',
      ),
      kit.drawBlock(view, {
        ...wing,
        x: -18,
        width: 36,
        roof: { height: 5.5, hip: 4, color: COLORS.slate, dormerCount: 6 },
      }),
      kit.drawBlock(view, {
        ...wing,
        x: -5,
        y: -2,
        width: 10,
        height: 10.5,
        color: COLORS.plaster,
        openings: [ROUND_PORTAL],
        roof: { height: 3, isGableInFront: true, color: COLORS.slate },
      }),
      [-4.6, -1.7, 1.7, 4.6].map((x) =>
        kit.drawTower(view, {
          x,
          y: -3,
          radius: 0.36,
          sides: 8,
          height: 10.3,
          color: COLORS.white,
        }),
      ),
      [-22, 14].map((x) =>
        kit.drawBlock(view, {
          ...wing,
          x,
          y: -5,
          width: 8,
          roof: { height: 4.5, hip: 3.6, color: COLORS.slate },
        }),
      ),
      kit.drawFountain(scene, { x: 600, y: 760, size: 140 }),
      kit.drawPeople(scene, '440,690,66 468,694,60'),
      kit.drawTrees(scene, 'spruce', '300,680,90 900,680,90 230,780,140 970,780,140'),
      kit.drawTrees(scene, 'oak', '20,760,440 1190,750,420'),
      kit.drawFlowers(scene, { right: 360 }),
      kit.drawFlowers(scene, { left: 840 }),
    ];
  },
);
